import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useUser } from '../../stores/session';
import { CalendarFeedRow } from '../calendars/CalendarFeedRow';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { PasswordSheet } from '../profile/PasswordSheet';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const [isEditingPassword, setIsEditingPassword] = useState(false);
  const passwordAction = hasPassword ? 'change' : 'set';

  return (
    <Section title={t('more.account')}>
      <RowGroup>
        <NotificationSettingsRow />
        <CalendarFeedRow />
        <GroupRow
          leading={<IconTile icon="key-outline" />}
          title={t(`profile.password.${passwordAction}`)}
          detail={t(`profile.password.${passwordAction}Detail`)}
          onPress={() => setIsEditingPassword(true)}
        />
        <GroupRow
          leading={<IconTile icon="phone-portrait-outline" tone="success" />}
          title={t('devices.title')}
          detail={t('devices.detail')}
          onPress={() => navigateTo('Devices')}
        />
      </RowGroup>
      {isEditingPassword && <PasswordSheet onClose={() => setIsEditingPassword(false)} />}
    </Section>
  );
}
