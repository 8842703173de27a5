import { containsSearchWords, splitSearchWords } from '@lintel/core/rules/search-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from './choice';
import { NoSearchResults } from './EmptyState';
import { OptionRows } from './OptionRows';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_SHOWN_OPTIONS = 30;

export interface SearchableOption extends Option<string> {
  /** Further text that a search matches. */
  keywords?: string;
}

interface OptionSearchProps {
  label: string;
  options: SearchableOption[];
  value: string | null;
  onChange(value: string): void;
}

/** The options that contain every word of `search`, those with whole words first. */
function filterOptions(options: SearchableOption[], search: string): SearchableOption[] {
  const words = splitSearchWords(search);
  return options
    .map((option) => {
      const text = [option.label, option.detail, option.keywords].join(' ');
      const wholeWordCount = splitSearchWords(text).filter((word) => words.includes(word)).length;
      return { option, text, wholeWordCount };
    })
    .filter(({ text }) => containsSearchWords(text, search))
    .sort((a, b) => b.wholeWordCount - a.wholeWordCount)
    .map(({ option }) => option);
}

/** One choice among too many options to scroll through. */
export function OptionSearch({ label, options, value, onChange }: OptionSearchProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const selectedFirst = [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
  const matches = filterOptions(selectedFirst, search);
  const hiddenCount = matches.length - MAX_SHOWN_OPTIONS;

  return (
    <>
      <SearchField label={label} value={search} onChange={setSearch} />
      {matches.length === 0 ? (
        <NoSearchResults />
      ) : (
        <OptionRows
          options={matches.slice(0, MAX_SHOWN_OPTIONS)}
          value={value}
          onChange={onChange}
        />
      )}
      {hiddenCount > 0 && (
        <Text variant="detail" isCentered>
          {t('pickers.moreMatches', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
