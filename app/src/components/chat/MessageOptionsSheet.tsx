import type { Message } from '@lintel/core/contract/chat';
import { canDeleteMessage, type ConversationType } from '@lintel/core/rules/chat-rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isQueued, type QueuedMessage, type ThreadEntry } from '../../services/chat/messages';
import { copyText } from '../../services/clipboard';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { formatSentTime, getSenderName } from '../../utils/chat-text';
import { DiscardItemSheet } from '../outbox/DiscardItemSheet';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SenderAvatar } from './ChatAvatars';
import { DeleteMessageSheet, MuteSenderSheet } from './ModerationSheets';
import { ReportMessageSheet } from './ReportMessageSheet';

const SHEET_BY_ACTION = {
  report: ReportMessageSheet,
  mute: MuteSenderSheet,
  delete: DeleteMessageSheet,
};

interface OptionsProps<Entry> {
  entry: Entry;
  conversationType: ConversationType;
  onClose(): void;
}

function CopyRow({ text, onCopied }: { text: string | null; onCopied(): void }): ReactNode {
  const { t } = useTranslation();
  if (text === null) return null;
  return (
    <GroupRow
      leading={<IconTile icon="copy-outline" />}
      title={t('chat.message.copy')}
      trailing={null}
      onPress={() => copyText(text).then(onCopied)}
    />
  );
}

function RemoveRow({ title, onPress }: { title: string; onPress(): void }): ReactNode {
  return (
    <GroupRow
      leading={<IconTile icon="trash-outline" tone="danger" />}
      title={title}
      titleColor="danger"
      onPress={onPress}
    />
  );
}

function QueuedMessageOptions({ entry, onClose }: OptionsProps<QueuedMessage>): ReactNode {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet title={t('chat.message.own')} subtitle={t('outbox.notSent')} onClose={onClose}>
      <RowGroup>
        <CopyRow text={entry.text} onCopied={onClose} />
        <RemoveRow title={t('outbox.discard.label')} onPress={() => setIsDiscarding(true)} />
      </RowGroup>
      {isDiscarding && <DiscardItemSheet itemId={entry.id} onClose={onClose} />}
    </Sheet>
  );
}

function StoredMessageOptions({
  entry: message,
  conversationType,
  onClose,
}: OptionsProps<Message>): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { role, timezone } = useBuilding();
  const [action, setAction] = useState<keyof typeof SHEET_BY_ACTION>();
  const ActionSheet = action && SHEET_BY_ACTION[action];
  const isOwn = message.senderId === userId;

  return (
    <Sheet
      leading={<SenderAvatar message={message} />}
      title={isOwn ? t('chat.message.own') : getSenderName(message)}
      subtitle={formatSentTime(message, timezone)}
      onClose={onClose}
    >
      {message.text !== null && (
        <Text color="secondary" numberOfLines={3}>
          {message.text}
        </Text>
      )}
      <RowGroup>
        <CopyRow text={message.text} onCopied={onClose} />
        {!isOwn && (
          <GroupRow
            leading={<IconTile icon="flag-outline" tone="warning" />}
            title={t('chat.report.label')}
            onPress={() => setAction('report')}
          />
        )}
        {!isOwn && role === 'manager' && message.senderId !== null && (
          <GroupRow
            leading={<IconTile icon="volume-mute-outline" tone="neutral" />}
            title={t('moderation.mute.label')}
            onPress={() => setAction('mute')}
          />
        )}
        {canDeleteMessage({ userId, role }, message.senderId, conversationType) && (
          <RemoveRow title={t('chat.delete.label')} onPress={() => setAction('delete')} />
        )}
      </RowGroup>
      {ActionSheet && <ActionSheet message={message} onClose={onClose} />}
    </Sheet>
  );
}

export function MessageOptionsSheet({ entry, ...props }: OptionsProps<ThreadEntry>): ReactNode {
  return isQueued(entry) ? (
    <QueuedMessageOptions entry={entry} {...props} />
  ) : (
    <StoredMessageOptions entry={entry} {...props} />
  );
}
