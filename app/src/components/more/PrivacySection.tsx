import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('more.privacy')}>
      <RowGroup>
        <GroupRow
          leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          title={t('privacy.title')}
          onPress={() => navigateTo('Privacy')}
        />
        <GroupRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title={t('deletion.title')}
          titleColor="danger"
          detail={t('more.deletionDetail')}
          onPress={() => navigateTo('RequestDeletion')}
        />
      </RowGroup>
    </Section>
  );
}
