import {
  assigneeFilterSchema,
  HELP_CATEGORIES,
  MAX_CLOSED_COUNT,
} from '@lintel/core/contract/help';
import { HELP_STATUSES, type HelpStatus } from '@lintel/core/rules/help-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHelpRequestCounts, type HelpQueueFilter } from '../../services/help';
import { useBuilding } from '../../stores/building';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldCell, FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { Column } from '../ui/Stack';

export interface HelpQueueFilterProps {
  filter: HelpQueueFilter;
  onChange(changes: Partial<HelpQueueFilter>): void;
}

const CATEGORY_VALUES = ['all', ...HELP_CATEGORIES] as const;
const ASSIGNEE_VALUES = ['all', ...assigneeFilterSchema.options] as const;

export function HelpQueueFilters({ filter, onChange }: HelpQueueFilterProps): ReactNode {
  const { t } = useTranslation();
  const { category, assignee } = filter;
  const counts = useHelpRequestCounts(useBuilding(), { category, assignee }).data;

  function getStatusLabel(status: HelpStatus): string {
    const label = t(`help.statuses.${status}`);
    const count = counts?.[status];
    if (!count) return label;
    const isCapped = status === 'closed' && count === MAX_CLOSED_COUNT;
    return t(isCapped ? 'help.queue.statusWithMinCount' : 'help.queue.statusWithCount', {
      status: label,
      count,
    });
  }

  return (
    <Column gap="sm">
      <ChipGroup
        label={t('help.queue.status')}
        options={HELP_STATUSES.map((value) => ({ value, label: getStatusLabel(value) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FieldRow>
        <FieldCell>
          <SelectField
            showsChevron
            label={t('help.form.category')}
            options={CATEGORY_VALUES.map((value) => ({
              value,
              label: t(`help.categories.${value}`),
            }))}
            value={category ?? 'all'}
            onChange={(value) => onChange({ category: value === 'all' ? undefined : value })}
          />
        </FieldCell>
        <FieldCell>
          <SelectField
            showsChevron
            label={t('help.queue.assignee')}
            options={ASSIGNEE_VALUES.map((value) => ({
              value,
              label: t(`help.queue.assignees.${value}`),
            }))}
            value={assignee ?? 'all'}
            onChange={(value) => onChange({ assignee: value === 'all' ? undefined : value })}
          />
        </FieldCell>
      </FieldRow>
    </Column>
  );
}
