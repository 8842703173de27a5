import { ERASURE_DELAY_DAYS } from '@lintel/core/contract/deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenActions, StandaloneScreen } from '../../components/layout/StandaloneScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile, type IconTileProps } from '../../components/ui/IconTile';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Text } from '../../components/ui/Text';
import { useAccountScreenName } from '../../hooks/useAccountScreenName';
import { navigateTo } from '../../services/navigation';

const STORED_TOPICS = [
  { name: 'profile', icon: 'person-outline', tone: 'accent' },
  { name: 'bookings', ...subjectIcons.bookings },
  { name: 'messages', ...subjectIcons.chat },
  { name: 'requests', ...subjectIcons.help },
  { name: 'feedback', ...subjectIcons.feedback },
  { name: 'photos', icon: 'image-outline', tone: 'warning' },
  { name: 'devices', icon: 'phone-portrait-outline', tone: 'neutral' },
] as const;

const DELETION_TOPICS = [
  { name: 'request', icon: 'eye-off-outline', tone: 'warning' },
  { name: 'erasure', icon: 'trash-outline', tone: 'danger' },
  { name: 'kept', icon: 'archive-outline', tone: 'neutral' },
] as const;

function Topic({
  title,
  text,
  icon,
  tone,
}: IconTileProps & { title: string; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="xxs" fills>
        <Text variant="strong" headingLevel={3}>
          {title}
        </Text>
        <Text color="secondary">{text}</Text>
      </Column>
    </Row>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const parent = useAccountScreenName();
  return (
    <StandaloneScreen isWide>
      <ScreenHeader
        title={t('privacy.title')}
        subtitle={t('privacy.subtitle')}
        offlineMessage={t('common.offline')}
        parent={parent}
      />
      <Text variant="prose">{t('privacy.introduction')}</Text>
      <Section title={t('privacy.storedTitle')}>
        <Card>
          <Column gap="lg">
            {STORED_TOPICS.map(({ name, ...tile }) => (
              <Topic
                key={name}
                {...tile}
                title={t(`privacy.stored.${name}.title`)}
                text={t(`privacy.stored.${name}.text`)}
              />
            ))}
          </Column>
        </Card>
      </Section>
      <Section title={t('privacy.deletionTitle')}>
        <Card>
          <Column gap="lg">
            {DELETION_TOPICS.map(({ name, ...tile }) => (
              <Topic
                key={name}
                {...tile}
                title={t(`privacy.deletion.${name}.title`, { dayCount: ERASURE_DELAY_DAYS })}
                text={t(`privacy.deletion.${name}.text`)}
              />
            ))}
          </Column>
        </Card>
      </Section>
      <ScreenActions>
        <Button
          variant="dangerOutline"
          label={t('deletion.title')}
          onPress={() => navigateTo('RequestDeletion')}
        />
      </ScreenActions>
    </StandaloneScreen>
  );
}
