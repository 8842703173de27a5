import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../services/client/session';
import { downloadPersonalData, expediteErasure, keepAccount } from '../../services/deletion';
import { showToast } from '../../stores/toast';
import { ConfirmButton } from '../layout/ConfirmButton';
import { ScreenActions } from '../layout/StandaloneScreen';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

export function PendingDeletionActions(): ReactNode {
  const { t } = useTranslation();
  const download = useAction(downloadPersonalData);
  const keep = useAction(async () => {
    await keepAccount();
    showToast(t('deletion.pending.kept'));
  });

  return (
    <ScreenActions>
      <Button label={t('deletion.pending.keep')} isBusy={keep.isPending} onPress={keep.run} />
      <Row gap="sm" align="stretch">
        <Button
          fills
          variant="outline"
          label={t('deletion.download.label')}
          isBusy={download.isPending}
          onPress={download.run}
        />
        <ConfirmButton
          fills
          variant="dangerOutline"
          label={t('deletion.eraseNow.label')}
          disabled={download.isPending}
          confirmation={{
            title: t('deletion.eraseNow.title'),
            message: t('deletion.eraseNow.message'),
            confirmLabel: t('deletion.eraseNow.submit'),
          }}
          onConfirm={expediteErasure}
        />
      </Row>
      <Button variant="plain" label={t('accounts.signOut.label')} onPress={() => void signOut()} />
    </ScreenActions>
  );
}
