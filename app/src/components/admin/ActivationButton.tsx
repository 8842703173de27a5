import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/toast';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';

interface ActivationButtonProps {
  /** Selects the texts that say what deactivating and reactivating do. */
  subject: 'resources' | 'services' | 'zones';
  record: { name: string; active: boolean };
  saveActive(active: boolean): Promise<unknown>;
  onSaved?(): void;
}

/** Deactivates a record after asking, or reactivates it. */
export function ActivationButton({
  subject,
  record: { name, active },
  saveActive,
  onSaved,
}: ActivationButtonProps): ReactNode {
  const { t } = useTranslation();

  async function toggleActive(): Promise<void> {
    await saveActive(!active);
    showToast(t(active ? 'admin.deactivate.done' : `${subject}.reactivated`, { name }));
    onSaved?.();
  }

  const reactivation = useAction(toggleActive);

  if (!active) {
    return (
      <Button
        variant="soft"
        label={t('admin.reactivate')}
        isBusy={reactivation.isPending}
        onPress={reactivation.run}
      />
    );
  }
  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('admin.deactivate.label')}
      confirmation={{
        title: t('admin.deactivate.title', { name }),
        message: t(`${subject}.deactivationMessage`),
        confirmLabel: t('admin.deactivate.label'),
      }}
      onConfirm={toggleActive}
    />
  );
}
