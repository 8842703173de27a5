import type { HelpCategory, HelpRequestFields } from '@lintel/core/contract/help';
import { t } from 'i18next';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import type { ItemSummaryProps } from '../ui/ItemSummary';
import { subjectIcons } from '../ui/subject-icons';

export const CATEGORY_ICONS: Record<HelpCategory, IconName> = {
  it: 'laptop-outline',
  maintenance: 'construct-outline',
  cleaning: 'sparkles-outline',
  other: 'help-circle-outline',
};

/** What every list shows of a stored or queued request. */
export function createHelpSummary({
  category,
  location,
  description,
}: HelpRequestFields): ItemSummaryProps {
  return {
    leading: <IconTile icon={CATEGORY_ICONS[category]} tone={subjectIcons.help.tone} />,
    title: description || t('help.erasedText'),
    detail: location,
  };
}
