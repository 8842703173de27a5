import type { Message } from '@lintel/core/contract/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { describeContent, getSenderName } from '../../utils/chat-text';
import { Announcement } from '../ui/Announcement';

interface IncomingMessageAnnouncementProps {
  lastMessage: Message | null;
}

/** Announces other users' messages that arrive while it is mounted. */
export function IncomingMessageAnnouncement({
  lastMessage,
}: IncomingMessageAnnouncementProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [sequenceAtMount] = useState(lastMessage?.sequence ?? 0);

  const isNew = lastMessage !== null && lastMessage.sequence > sequenceAtMount;
  if (!isNew || lastMessage.deleted || lastMessage.senderId === user.id) return <Announcement />;

  const text = t('chat.preview', {
    name: getSenderName(lastMessage),
    content: describeContent(lastMessage),
  });
  return <Announcement id={lastMessage.id} text={text} />;
}
