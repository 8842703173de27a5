import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { formatFloor } from '../../utils/resource-text';
import { toggleItem } from '../../utils/toggle-item';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup, ChipRow } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';

/** Opens the floor and equipment filters, which apply as they are chosen. */
export function FilterButton({ search }: { search: ResourceSearch }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { type, filters, filterOptions, setFilters, freeCount, matches } = search;
  const activeCount = filters.equipment.length + (filters.floor === null ? 0 : 1);
  const floorOptions = [
    { value: null, label: t('bookings.filters.anyFloor') },
    ...filterOptions.floors.map((floor) => ({ value: floor, label: formatFloor({ type, floor }) })),
  ];

  return (
    <>
      <IconButton
        icon="options-outline"
        label={
          activeCount > 0
            ? t('bookings.filters.active', { activeCount })
            : t('bookings.filters.title')
        }
        badgeCount={activeCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('bookings.filters.title')}
          subtitle={t(`bookings.book.freeCount.${type}`, { freeCount, count: matches.length })}
          onClose={() => setIsOpen(false)}
        >
          <Section title={t('resources.floor')}>
            <ChipGroup
              label={t('resources.floor')}
              options={floorOptions}
              value={filters.floor}
              onChange={(floor) => setFilters({ floor })}
            />
          </Section>
          {filterOptions.equipment.length > 0 && (
            <Section title={t('resources.equipment')}>
              <ChipRow>
                {filterOptions.equipment.map((item) => (
                  <Chip
                    key={item}
                    label={item}
                    isSelected={filters.equipment.includes(item)}
                    onPress={() => setFilters({ equipment: toggleItem(filters.equipment, item) })}
                  />
                ))}
              </ChipRow>
            </Section>
          )}
          <SheetActions>
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
            <Button
              variant="outline"
              label={t('common.clearFilters')}
              onPress={() => setFilters({ floor: null, equipment: [] })}
            />
          </SheetActions>
        </Sheet>
      )}
    </>
  );
}
