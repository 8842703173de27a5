import { normalizeSearchText } from '@lintel/core/rules/search-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useResources } from '../../services/resources';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { formatLocation } from '../../utils/resource-text';
import { ChipGroup } from '../ui/ChipGroup';

const MAX_SUGGESTION_COUNT = 4;

interface LocationSuggestionsProps {
  text: string;
  onSelect(location: string): void;
}

/** The zones and resources that match `text`. */
export function LocationSuggestions({ text, onSelect }: LocationSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { data: zones = [] } = useZones(building.id);
  const { data: resources = [] } = useResources(building.id);
  const searchText = normalizeSearchText(text);
  const locations = new Set(
    [...zones, ...resources].filter(({ active }) => active).map(formatLocation),
  );
  const suggestions = [...locations]
    .filter((location) => normalizeSearchText(location).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0 || locations.has(text)) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <ChipGroup
        label={t('help.form.suggestions')}
        options={suggestions.map((location) => ({ value: location, label: location }))}
        value={text}
        onChange={onSelect}
      />
    </ScrollView>
  );
}
