import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { ChipGroup } from '../ui/ChipGroup';

export function FeatureChips({ search }: { search: ResourceSearch }): ReactNode {
  const { t } = useTranslation();
  const { features } = search.filterOptions;
  if (features.length === 0) return null;
  return (
    <ChipGroup
      label={t('parking.feature')}
      options={[
        { value: null, label: t('parking.anyFeature') },
        ...features.map((value) => ({
          value,
          label: t(`resources.equipmentSuggestions.${value}`),
        })),
      ]}
      value={search.filters.feature}
      onChange={(feature) => search.setFilters({ feature })}
    />
  );
}
