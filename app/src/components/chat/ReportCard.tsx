import type { MessageReport } from '@lintel/core/contract/chat-moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useTimestamp } from '../../hooks/useTimestamp';
import { dismissMessageReports, useMutedMembers } from '../../services/chat/moderation';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { describeContent, getSenderName } from '../../utils/chat-text';
import { joinDetails } from '../../utils/text';
import { PhotoGallery } from '../media/PhotoGallery';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SenderAvatar } from './ChatAvatars';
import { MessagePhoto } from './MessagePhoto';
import { DeleteMessageSheet, MuteSenderSheet } from './ModerationSheets';

export function ReportCard({ report }: { report: MessageReport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const building = useBuilding();
  const { message } = report;
  const timestamp = useTimestamp(message.sentAt);
  const isMuted = useMutedMembers(building).data?.some(({ userId }) => userId === message.senderId);
  const [overlay, setOverlay] = useState<'photo' | 'mute' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const dismissal = useAction(async () => {
    await dismissMessageReports(message);
    showToast(t('moderation.dismissed'));
  });

  return (
    <Card fills>
      <ItemSummary
        leading={<SenderAvatar message={message} />}
        title={getSenderName(message)}
        detail={joinDetails(timestamp, isMuted && t('moderation.muted'))}
        trailing={<Pill tone="warning" label={t(`chat.report.reasons.${report.reason}`)} />}
      />
      <Column gap="sm" style={styles.quote}>
        {message.photoUrl !== null && (
          <MessagePhoto
            source={message.photoUrl}
            senderName={getSenderName(message)}
            onPress={() => setOverlay('photo')}
          />
        )}
        <Text variant="prose" color={message.text ? 'text' : 'secondary'}>
          {describeContent(message)}
        </Text>
      </Column>
      <Text variant="detail">
        {joinDetails(
          t(`moderation.source.${report.conversationType}`),
          t('moderation.reportedBy', { name: report.reporterName }),
        )}
      </Text>
      <Row gap="sm" wraps justify="flex-end">
        {!message.deleted && (
          <Button
            isSmall
            variant="dangerOutline"
            label={t('chat.delete.label')}
            onPress={() => setOverlay('delete')}
          />
        )}
        {message.senderId !== null && !isMuted && (
          <Button
            isSmall
            variant="outline"
            label={t('moderation.mute.confirm')}
            accessibilityLabel={t('moderation.mute.label')}
            onPress={() => setOverlay('mute')}
          />
        )}
        <Button
          isSmall
          variant="soft"
          label={t('common.dismiss')}
          isBusy={dismissal.isPending}
          onPress={dismissal.run}
        />
      </Row>
      {overlay === 'photo' && message.photoUrl !== null && (
        <PhotoGallery sources={[message.photoUrl]} onClose={closeOverlay} />
      )}
      {overlay === 'mute' && <MuteSenderSheet message={message} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteMessageSheet message={message} onClose={closeOverlay} />}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  quote: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.inset },
}));
