import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button, type ButtonProps } from '../ui/Button';
import { ConfirmSheet, type ConfirmationTexts } from '../ui/ConfirmSheet';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

interface ConfirmationProps {
  confirmation: ConfirmationTexts;
  /** The sheet closes when this succeeds. After a failure it stays open, and a toast says why. */
  onConfirm(): Promise<void> | void;
}

function Confirmation({
  confirmation,
  onConfirm,
  children,
}: ConfirmationProps & { children(openSheet: () => void): ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <ConfirmSheet
          {...confirmation}
          isBusy={action.isPending}
          onConfirm={action.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A button that asks before it calls `onConfirm`. */
export function ConfirmButton({
  confirmation,
  onConfirm,
  ...button
}: ConfirmationProps & Omit<ButtonProps, 'onPress'>): ReactNode {
  return (
    <Confirmation confirmation={confirmation} onConfirm={onConfirm}>
      {(openSheet) => <Button {...button} onPress={openSheet} />}
    </Confirmation>
  );
}

export function ConfirmIconButton({
  confirmation,
  onConfirm,
  ...button
}: ConfirmationProps & Omit<IconButtonProps, 'onPress'>): ReactNode {
  return (
    <Confirmation confirmation={confirmation} onConfirm={onConfirm}>
      {(openSheet) => <IconButton {...button} onPress={openSheet} />}
    </Confirmation>
  );
}
