import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface ActivationButtonProps {
  name: string;
  isActive: boolean;
  /** What deactivating does; shown before the manager confirms it. */
  consequence: string;
  onChange(isActive: boolean): Promise<void>;
}

/** Deactivates a record after asking, or reactivates it. */
export function ActivationButton({
  name,
  isActive,
  consequence,
  onChange,
}: ActivationButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const toggle = useAction(async () => {
    await onChange(!isActive);
    setIsConfirming(false);
  });

  if (!isActive) {
    return (
      <Button
        variant="soft"
        label={t('resources.reactivate.label')}
        isBusy={toggle.isPending}
        onPress={toggle.run}
      />
    );
  }
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('resources.deactivate.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('resources.deactivate.title', { name })}
          message={consequence}
          confirmLabel={t('resources.deactivate.label')}
          isBusy={toggle.isPending}
          onConfirm={toggle.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
