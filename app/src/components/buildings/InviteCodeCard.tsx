import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { regenerateInviteCode } from '../../services/buildings';
import { copyText } from '../../services/clipboard';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { InviteLinkSheet } from './InviteLinkSheet';

export function InviteCodeCard(): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, inviteCode = '' } = useBuilding();
  const [openSheet, setOpenSheet] = useState<'link' | 'regenerate' | null>(null);
  const regenerate = useAction(async () => {
    await regenerateInviteCode(buildingId);
    setOpenSheet(null);
    showToast(t('buildings.invite.regenerated'));
  });

  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text variant="code" selectable>
          {inviteCode}
        </Text>
        <Row gap="sm">
          <IconButton
            icon="copy-outline"
            label={t('buildings.invite.copyCode')}
            onPress={() => void copyText(inviteCode)}
          />
          <IconButton
            icon="qr-code-outline"
            label={t('buildings.invite.showLink')}
            onPress={() => setOpenSheet('link')}
          />
          <IconButton
            icon="refresh-outline"
            label={t('buildings.invite.regenerate')}
            onPress={() => setOpenSheet('regenerate')}
          />
        </Row>
      </Row>
      {openSheet === 'link' && <InviteLinkSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'regenerate' && (
        <ConfirmSheet
          title={t('buildings.invite.regenerateTitle')}
          message={t('buildings.invite.regenerateMessage')}
          confirmLabel={t('buildings.invite.regenerate')}
          isBusy={regenerate.isPending}
          onConfirm={regenerate.run}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
