import type { Conversation } from '@lintel/core/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setPeerBlocked } from '../../services/chat/conversations';
import {
  updateNotificationSetting,
  useNotificationSettings,
} from '../../services/notification-settings';
import { showToast } from '../../stores/toast';
import { ConfirmIconButton } from '../layout/ConfirmButton';
import { IconButton } from '../ui/IconButton';

function ChannelAlertButton(): ReactNode {
  const { t } = useTranslation();
  const hasAlerts = useNotificationSettings().data?.channelMessages.alert ?? false;
  const change = useAction(async (isEnabled: boolean) => {
    await updateNotificationSetting({ category: 'channelMessages', method: 'alert', isEnabled });
    showToast(t(isEnabled ? 'chat.alerts.turnedOn' : 'chat.alerts.turnedOff'));
  });
  return (
    <IconButton
      icon={hasAlerts ? 'notifications' : 'notifications-off-outline'}
      label={t(hasAlerts ? 'chat.alerts.turnOff' : 'chat.alerts.turnOn')}
      onPress={() => change.run(!hasAlerts)}
    />
  );
}

function BlockButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  if (!conversation.peer || conversation.sendRestriction === 'recipient_blocked') return null;

  const name = conversation.peer.displayName;
  return (
    <ConfirmIconButton
      icon="ban-outline"
      label={t('chat.block.label', { name })}
      confirmation={{
        title: t('chat.block.title', { name }),
        message: t('chat.block.message'),
        confirmLabel: t('chat.block.confirm'),
      }}
      onConfirm={() => setPeerBlocked(conversation, true)}
    />
  );
}

/** The button in a conversation's header. */
export function ConversationAction({ conversation }: { conversation: Conversation }): ReactNode {
  if (conversation.type === 'building') return <ChannelAlertButton />;
  return <BlockButton conversation={conversation} />;
}
