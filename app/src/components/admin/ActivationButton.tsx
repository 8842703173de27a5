import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';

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
  const reactivation = useAction(() => onChange(true));

  if (!isActive) {
    return (
      <Button
        variant="soft"
        label={t('resources.reactivate.label')}
        isBusy={reactivation.isPending}
        onPress={reactivation.run}
      />
    );
  }
  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('resources.deactivate.label')}
      confirmation={{
        title: t('resources.deactivate.title', { name }),
        message: consequence,
        confirmLabel: t('resources.deactivate.label'),
      }}
      onConfirm={() => onChange(false)}
    />
  );
}
