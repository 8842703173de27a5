import type { RequestInput } from '@lintel/core/contract/api';
import type { Member } from '@lintel/core/contract/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateMember } from '../../services/members';
import { showToast } from '../../stores/toast';
import { joinDetails } from '../../utils/text';
import { UserAvatar } from '../accounts/UserAvatar';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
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
  const [actionToConfirm, setActionToConfirm] = useState<'demote' | 'remove' | null>(null);
  const change = useAction(async (action: keyof typeof CHANGES) => {
    await updateMember({ buildingId, userId, ...CHANGES[action] });
    showToast(t(`members.${action}.done`, { name }));
    onClose();
  });

  return (
    <Sheet
      leading={<UserAvatar user={member} />}
      title={name}
      subtitle={joinDetails(t(`members.roles.${member.role}`), member.email)}
      onClose={onClose}
    >
      <Text color="secondary">{t('members.managerRights')}</Text>
      <Column gap="sm">
        {member.role === 'manager' ? (
          <Button
            variant="outline"
            label={t('members.demote.label')}
            onPress={() => setActionToConfirm('demote')}
          />
        ) : (
          <Button
            variant="soft"
            label={t('members.promote.label')}
            isBusy={change.isPending}
            onPress={() => change.run('promote')}
          />
        )}
        <Button
          variant="dangerOutline"
          label={t('members.remove.label')}
          onPress={() => setActionToConfirm('remove')}
        />
      </Column>
      {actionToConfirm && (
        <ConfirmSheet
          title={t(`members.${actionToConfirm}.title`, { name })}
          message={t(`members.${actionToConfirm}.message`)}
          confirmLabel={t(`members.${actionToConfirm}.label`)}
          isBusy={change.isPending}
          onConfirm={() => change.run(actionToConfirm)}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Sheet>
  );
}
