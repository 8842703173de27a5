import type { Member } from '@lintel/core/contract/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../accounts/UserAvatar';
import { EmailAddress } from '../ui/EmailAddress';
import { ItemSummary } from '../ui/ItemSummary';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

export function MemberSummary({
  member,
  trailing,
}: {
  member: Member;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isPending = member.status === 'pending';
  return (
    <ItemSummary
      leading={<UserAvatar user={member} />}
      title={member.displayName || t('members.unnamed')}
      detail={isPending ? undefined : member.email}
      fullDetail={isPending && member.email && <EmailAddress email={member.email} />}
      trailing={trailing}
    />
  );
}

export function MemberPills({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wraps>
      {member.status === 'active' && (
        <Pill
          tone={member.role === 'manager' ? 'accent' : 'neutral'}
          label={t(`members.roles.${member.role}`)}
        />
      )}
      {member.status === 'pending' &&
        (member.emailConfirmed ? (
          <Pill tone="success" label={t('members.emailConfirmed')} />
        ) : (
          <Pill tone="warning" label={t('members.emailNotConfirmed')} />
        ))}
    </Row>
  );
}
