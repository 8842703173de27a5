import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { isQueued, type ThreadEntry } from '../../services/chat/messages';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { defineStyles } from '../../theme/define-styles';
import { sizes, spacing } from '../../theme/metrics';
import { getSenderName } from '../../utils/chat-text';
import { formatRelativeDate, formatTime } from '../../utils/format-time';
import { getSentDate, isSameGroup } from '../../utils/messages';
import { joinDetails } from '../../utils/text';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SenderAvatar } from './ChatAvatars';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  entry: ThreadEntry;
  previousEntry: ThreadEntry | undefined;
  nextEntry: ThreadEntry | undefined;
  isFirstUnread: boolean;
  onOpenOptions(entryId: string): void;
  onOpenPhoto(entryId: string): void;
}

/** One message, with the day break, name, time and avatar that its neighbors do not show. */
export function MessageRow({
  entry,
  previousEntry,
  nextEntry,
  isFirstUnread,
  onOpenOptions,
  onOpenPhoto,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const { timezone } = useBuilding();
  const today = useToday();

  const date = getSentDate(entry, timezone);
  const time = formatTime(new Date(entry.sentAt), timezone);
  const isOwn = entry.senderId === user.id;
  const senderName = isQueued(entry) ? user.displayName : getSenderName(entry);
  const startsDay = !previousEntry || getSentDate(previousEntry, timezone) < date;
  const startsGroup = isFirstUnread || !isSameGroup(previousEntry, entry, timezone);
  const endsGroup = !nextEntry || isQueued(nextEntry) || !isSameGroup(entry, nextEntry, timezone);

  return (
    <Column testID="message" style={[styles.row, startsGroup && styles.groupStart]}>
      {startsDay && (
        <Text variant="overline" isCentered style={styles.dayBreak}>
          {formatRelativeDate(date, today, 'longDate')}
        </Text>
      )}
      {isFirstUnread && (
        <Row>
          <View style={styles.rule} />
          <Text variant="overline" color="accent">
            {t('chat.newMessages')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <View style={styles.avatarSlot}>
          {!isOwn && !isQueued(entry) && endsGroup && <SenderAvatar message={entry} size="small" />}
        </View>
        <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} fills>
          {!isOwn && startsGroup && <Text variant="caption">{joinDetails(senderName, time)}</Text>}
          <MessageBubble
            entry={entry}
            senderName={senderName}
            isOwn={isOwn}
            onOpenOptions={() => onOpenOptions(entry.id)}
            onOpenPhoto={() => onOpenPhoto(entry.id)}
          />
          {isQueued(entry) ? (
            <OutboxStatus key={entry.id} item={entry.outboxItem} align="flex-end" />
          ) : (
            isOwn && endsGroup && <Text variant="caption">{time}</Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  groupStart: { paddingTop: spacing.md },
  dayBreak: { paddingTop: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.35 },
  avatarSlot: { width: sizes.tileSmall },
}));
