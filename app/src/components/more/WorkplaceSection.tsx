import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo, type StaticScreenName } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { subjectIcons } from '../ui/subject-icons';

interface WorkplaceLink extends Pick<IconTileProps, 'icon' | 'tone'> {
  screen: StaticScreenName;
  titleKey: ParseKeys;
  detailKey: ParseKeys;
  isManagerOnly?: boolean;
}

const WORKPLACE_LINKS: WorkplaceLink[] = [
  {
    screen: 'Admin',
    icon: 'shield-checkmark-outline',
    tone: 'neutral',
    titleKey: 'admin.title',
    detailKey: 'more.adminDetail',
    isManagerOnly: true,
  },
  {
    screen: 'MyBookings',
    ...subjectIcons.bookings,
    titleKey: 'bookings.mine.title',
    detailKey: 'more.bookingsDetail',
  },
  {
    screen: 'NewsList',
    ...subjectIcons.news,
    titleKey: 'news.title',
    detailKey: 'news.moreDetail',
  },
  {
    screen: 'HelpRequests',
    ...subjectIcons.help,
    titleKey: 'help.title',
    detailKey: 'help.moreDetail',
  },
  {
    screen: 'Feedback',
    ...subjectIcons.feedback,
    titleKey: 'feedback.title',
    detailKey: 'feedback.moreDetail',
  },
  {
    screen: 'MyServiceRequests',
    ...subjectIcons.serviceRequests,
    titleKey: 'serviceRequests.mine.title',
    detailKey: 'serviceRequests.mine.moreDetail',
  },
  {
    screen: 'Documents',
    ...subjectIcons.documents,
    titleKey: 'documents.title',
    detailKey: 'documents.summary',
  },
];

/** Links to the building's features that have no tab. */
export function WorkplaceSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  const links = WORKPLACE_LINKS.filter((link) => !link.isManagerOnly || role === 'manager');

  return (
    <Section title={t('more.workplace')}>
      <RowGroup>
        {links.map(({ screen, icon, tone, titleKey, detailKey }) => (
          <GroupRow
            key={screen}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(titleKey)}
            detail={t(detailKey)}
            onPress={() => navigateTo(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
