import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { regenerateInviteCode } from '../../services/buildings';
import { copyText } from '../../services/clipboard';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { ConfirmIconButton } from '../layout/ConfirmButton';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { InviteLinkSheet } from './InviteLinkSheet';

export function InviteCodeCard(): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, inviteCode = '' } = useBuilding();
  const [isLinkOpen, setIsLinkOpen] = useState(false);

  async function regenerateCode(): Promise<void> {
    await regenerateInviteCode(buildingId);
    showToast(t('buildings.invite.regenerated'));
  }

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
            onPress={() => setIsLinkOpen(true)}
          />
          <ConfirmIconButton
            icon="refresh-outline"
            label={t('buildings.invite.regenerate')}
            confirmation={{
              title: t('buildings.invite.regenerateTitle'),
              message: t('buildings.invite.regenerateMessage'),
              confirmLabel: t('buildings.invite.regenerate'),
            }}
            onConfirm={regenerateCode}
          />
        </Row>
      </Row>
      {isLinkOpen && <InviteLinkSheet onClose={() => setIsLinkOpen(false)} />}
    </Card>
  );
}
