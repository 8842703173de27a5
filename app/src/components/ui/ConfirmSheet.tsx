import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Overlay } from './overlay/Overlay';
import { SheetActions } from './SheetActions';
import { Text } from './Text';

export interface ConfirmationTexts {
  title: string;
  /** The consequences of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmSheetProps extends ConfirmationTexts {
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Options of the action, shown above `message`. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay title={title} onClose={onClose}>
      {children}
      <Text color="secondary">{message}</Text>
      <SheetActions>
        <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </SheetActions>
    </Overlay>
  );
}
