import type { HelpCategory, HelpRequestFields } from '@lintel/core/contract/help';
import { t } from 'i18next';
import { subjectTones } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import type { ItemSummaryProps } from '../ui/ItemSummary';

export const HELP_ICON = { icon: 'help-buoy-outline', tone: subjectTones.help } as const;

export const CATEGORY_ICONS: Record<HelpCategory, IconName> = {
  it: 'laptop-outline',
  maintenance: 'construct-outline',
  cleaning: 'sparkles-outline',
  other: 'help-circle-outline',
};

/** What every list shows of a stored or queued request. */
export function getHelpSummary({
  category,
  location,
  description,
}: HelpRequestFields): ItemSummaryProps {
  return {
    leading: <IconTile icon={CATEGORY_ICONS[category]} tone={subjectTones.help} />,
    title: description || t('help.erasedText'),
    detail: location,
  };
}
