import type { Resource } from '@lintel/core/contract/resources';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateResource } from '../../services/resources';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function ResourceActivationButton({
  resource,
  onDone,
}: {
  resource: Resource;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id: resourceId, buildingId, name, active } = resource;
  const [isConfirming, setIsConfirming] = useState(false);
  const toggle = useAction(async () => {
    await updateResource({ buildingId, resourceId, active: !active });
    showToast(t(active ? 'resources.deactivate.done' : 'resources.reactivate.done', { name }));
    setIsConfirming(false);
    onDone();
  });

  if (!active)
    return (
      <Button
        variant="soft"
        label={t('resources.reactivate.label')}
        isBusy={toggle.isPending}
        onPress={toggle.run}
      />
    );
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
          message={t('resources.deactivate.message')}
          confirmLabel={t('resources.deactivate.label')}
          isBusy={toggle.isPending}
          onConfirm={toggle.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
