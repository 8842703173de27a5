import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAction } from '../../hooks/useAction';
import { copyText } from '../../services/clipboard';
import { buildAppLink } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const QR_CODE_SIZE = 220;

export function InviteLinkSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { name, inviteCode } = useBuilding();
  const link = buildAppLink(`join/${inviteCode}`);
  const invitation = t('buildings.invite.message', { name, link, inviteCode });
  const share = useAction(() => Share.share({ message: invitation }));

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
      <SheetActions>
        {Platform.OS === 'web' ? (
          <Button
            icon="copy-outline"
            label={t('buildings.invite.copyMessage')}
            onPress={() => void copyText(invitation)}
          />
        ) : (
          <Button icon="share-outline" label={t('buildings.invite.share')} onPress={share.run} />
        )}
        <Button
          variant="outline"
          icon="link-outline"
          label={t('common.copyLink')}
          onPress={() => void copyText(link)}
        />
      </SheetActions>
    </Sheet>
  );
}
