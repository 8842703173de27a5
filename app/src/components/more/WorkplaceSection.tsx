import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo, type StaticScreenName } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { FEEDBACK_ICON } from '../feedback/feedback-appearance';
import { HELP_ICON } from '../help/help-summary';
import { NEWS_ICON } from '../news/NewsIcon';
import { subjectTones } from '../../theme/colors';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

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
    icon: 'calendar-outline',
    titleKey: 'bookings.mine.title',
    detailKey: 'more.bookingsDetail',
  },
  { screen: 'NewsList', ...NEWS_ICON, titleKey: 'news.title', detailKey: 'news.moreDetail' },
  { screen: 'HelpRequests', ...HELP_ICON, titleKey: 'help.title', detailKey: 'help.moreDetail' },
  {
    screen: 'Feedback',
    ...FEEDBACK_ICON,
    titleKey: 'feedback.title',
    detailKey: 'feedback.moreDetail',
  },
  {
    screen: 'MyServiceRequests',
    icon: 'cafe-outline',
    tone: 'success',
    titleKey: 'serviceRequests.mine.title',
    detailKey: 'serviceRequests.mine.moreDetail',
  },
  {
    screen: 'Documents',
    icon: 'folder-open-outline',
    tone: subjectTones.documents,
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
