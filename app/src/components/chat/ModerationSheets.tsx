import type { Message } from '@lintel/core/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteMessage } from '../../services/chat/messages';
import { setMemberMuted } from '../../services/chat/moderation';
import { showToast } from '../../stores/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export interface MessageSheetProps {
  message: Message;
  onClose(): void;
}

export function DeleteMessageSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    await deleteMessage(message);
    showToast(t('chat.delete.done'));
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('chat.delete.title')}
      message={t('chat.delete.message')}
      confirmLabel={t('chat.delete.label')}
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}

export function MuteSenderSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { buildingId, senderId, senderName: name } = message;
  const mute = useAction(async (userId: string) => {
    await setMemberMuted({ buildingId, userId, muted: true });
    showToast(t('moderation.mute.done', { name }));
    onClose();
  });
  if (!senderId) return null;
  return (
    <ConfirmSheet
      title={t('moderation.mute.title', { name })}
      message={t('moderation.mute.message')}
      confirmLabel={t('moderation.mute.confirm')}
      isBusy={mute.isPending}
      onConfirm={() => mute.run(senderId)}
      onClose={onClose}
    />
  );
}
