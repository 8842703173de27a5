import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { copyText } from '../../services/clipboard';
import { buildAppLink } from '../../services/navigation';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const QR_CODE_SIZE = 220;

export function InviteLinkSheet({
  inviteCode,
  onClose,
}: {
  inviteCode: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const link = buildAppLink(`join/${inviteCode}`);
  return (
    <Sheet
      title={t('buildings.invite.linkTitle')}
      subtitle={t('buildings.invite.linkSubtitle')}
      onClose={onClose}
    >
      <Column align="center">
        <View accessible role="img" aria-label={t('buildings.invite.qrCode')}>
          <QRCode value={link} size={QR_CODE_SIZE} quietZone={spacing.lg} />
        </View>
        <Text variant="detail" isCentered selectable>
          {link}
        </Text>
      </Column>
      <Button
        icon="link-outline"
        label={t('buildings.invite.copyLink')}
        onPress={() => void copyText(link)}
      />
    </Sheet>
  );
}
