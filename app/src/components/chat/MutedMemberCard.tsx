import type { ChatMember } from '@lintel/core/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setMemberMuted } from '../../services/chat/moderation';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { UserAvatar } from '../accounts/UserAvatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';

export function MutedMemberCard({ member }: { member: ChatMember }): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const { userId, displayName: name } = member;
  const unmute = useAction(async () => {
    await setMemberMuted({ buildingId, userId, muted: false });
    showToast(t('moderation.unmute.done', { name }));
  });
  return (
    <Card>
      <ItemSummary
        leading={<UserAvatar user={member} />}
        title={name}
        trailing={
          <Button
            isSmall
            variant="soft"
            label={t('moderation.unmute.label')}
            accessibilityLabel={t('moderation.unmute.labelFor', { name })}
            isBusy={unmute.isPending}
            onPress={unmute.run}
          />
        }
      />
    </Card>
  );
}
