import type { RequestInput } from '@lintel/core/contract/api';
import type { Member } from '@lintel/core/contract/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateMember } from '../../services/members';
import { showToast } from '../../stores/toast';
import { joinDetails } from '../../utils/text';
import { UserAvatar } from '../accounts/UserAvatar';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Text } from '../ui/Text';

const CHANGES = {
  promote: { role: 'manager' },
  demote: { role: 'employee' },
  remove: { status: 'removed' },
} satisfies Record<string, Partial<RequestInput<'updateMember'>>>;

/** A manager's actions on an active member. */
export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { buildingId, userId, displayName: name } = member;

  async function applyChange(action: keyof typeof CHANGES): Promise<void> {
    await updateMember({ buildingId, userId, ...CHANGES[action] });
    showToast(t(`members.${action}.done`, { name }));
    onClose();
  }

  function renderConfirmButton(action: 'demote' | 'remove'): ReactNode {
    const label = t(`members.${action}.label`);
    return (
      <ConfirmButton
        variant={action === 'remove' ? 'dangerOutline' : 'outline'}
        label={label}
        confirmation={{
          title: t(`members.${action}.title`, { name }),
          message: t(`members.${action}.message`),
          confirmLabel: label,
        }}
        onConfirm={() => applyChange(action)}
      />
    );
  }

  const promotion = useAction(() => applyChange('promote'));

  return (
    <Sheet
      leading={<UserAvatar user={member} />}
      title={name}
      subtitle={joinDetails(t(`members.roles.${member.role}`), member.email)}
      onClose={onClose}
    >
      <Text color="secondary">{t('members.managerRights')}</Text>
      <SheetActions>
        {member.role === 'manager' ? (
          renderConfirmButton('demote')
        ) : (
          <Button
            variant="soft"
            label={t('members.promote.label')}
            isBusy={promotion.isPending}
            onPress={promotion.run}
          />
        )}
        {renderConfirmButton('remove')}
      </SheetActions>
    </Sheet>
  );
}
