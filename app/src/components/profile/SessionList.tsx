import type { Session } from '@lintel/core/contract/account-security';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endOtherSessions } from '../../services/account-security';
import { showToast } from '../../stores/toast';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { ConfirmButton } from '../layout/ConfirmButton';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SplitColumns } from '../ui/SplitColumns';
import { SessionRow } from './SessionRow';

function SignOutOthersButton(): ReactNode {
  const { t } = useTranslation();

  async function signOutOthers(): Promise<void> {
    await endOtherSessions();
    showToast(t('devices.signOutOthers.done'));
  }

  return (
    <ConfirmButton
      variant="dangerOutline"
      icon="log-out-outline"
      label={t('devices.signOutOthers.label')}
      confirmation={{
        title: t('devices.signOutOthers.title'),
        message: t('devices.signOutOthers.message'),
        confirmLabel: t('accounts.signOut.label'),
      }}
      onConfirm={signOutOthers}
    />
  );
}

export function SessionList({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const currentSession = sessions.find((session) => session.isCurrent);
  const otherSessions = sessions
    .filter((session) => !session.isCurrent)
    .sort((a, b) => b.refreshedAt.localeCompare(a.refreshedAt));

  return (
    <SplitColumns>
      <Section title={t('devices.current')}>
        <RowGroup>{currentSession && <SessionRow session={currentSession} />}</RowGroup>
      </Section>
      <Section title={t('devices.others')}>
        <RowGroup>
          {otherSessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {otherSessions.length === 0 && (
            <GroupRow
              leading={<IconTile icon="checkmark-circle-outline" tone="neutral" />}
              title={t('devices.noOthers.title')}
              detail={t('devices.noOthers.message')}
            />
          )}
        </RowGroup>
        <TimeZoneNote instants={sessions.map((session) => new Date(session.refreshedAt))} />
        {otherSessions.length > 0 && <SignOutOthersButton />}
      </Section>
    </SplitColumns>
  );
}
