import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../services/client/session';
import { downloadPersonalData, expediteErasure, keepAccount } from '../../services/deletion';
import { showToast } from '../../stores/toast';
import { ScreenActions } from '../layout/StandaloneScreen';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Stack';

export function PendingDeletionActions(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingErasure, setIsConfirmingErasure] = useState(false);
  const download = useAction(downloadPersonalData);
  const erase = useAction(expediteErasure);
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
        <Button
          fills
          variant="dangerOutline"
          label={t('deletion.eraseNow.label')}
          disabled={download.isPending}
          onPress={() => setIsConfirmingErasure(true)}
        />
      </Row>
      <Button variant="plain" label={t('accounts.signOut.label')} onPress={() => void signOut()} />
      {isConfirmingErasure && (
        <ConfirmSheet
          title={t('deletion.eraseNow.title')}
          message={t('deletion.eraseNow.message')}
          confirmLabel={t('deletion.eraseNow.submit')}
          isBusy={erase.isPending}
          onConfirm={erase.run}
          onClose={() => setIsConfirmingErasure(false)}
        />
      )}
    </ScreenActions>
  );
}
