import {
  equipmentItemSchema,
  MAX_EQUIPMENT_ITEMS,
  type ResourceType,
} from '@lintel/core/contract/resources';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../utils/toggle-item';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const SUGGESTIONS = {
  room: ['screen', 'whiteboard', 'videoCall'],
  office: ['monitor', 'standingDesk', 'dock'],
  parking: ['evCharger', 'accessible', 'motorbike'],
} as const;

export interface EquipmentValue {
  items: string[];
  /** Typed but not yet added; saving the form adds it. */
  draft: string;
}

/** The items, including the draft unless it is empty or already among them. */
export function listEquipment({ items, draft }: EquipmentValue): string[] {
  const isKnown = items.map(normalizeSearchText).includes(normalizeSearchText(draft));
  return isKnown || !draft.trim() ? items : [...items, draft.trim()];
}

interface EquipmentFieldProps {
  type: ResourceType;
  value: EquipmentValue;
  onChange(value: EquipmentValue): void;
  isInvalid: boolean;
}

export function EquipmentField({
  type,
  value,
  onChange,
  isInvalid,
}: EquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { items, draft } = value;
  const choices = new Set([
    ...SUGGESTIONS[type].map((key) => t(`resources.equipmentSuggestions.${key}`)),
    ...items,
  ]);

  function addDraft(): void {
    onChange({ items: listEquipment(value), draft: '' });
  }

  return (
    <Column gap="xs" role="group" aria-label={t('resources.equipment')}>
      <Text variant="label" aria-hidden>
        {t('resources.equipment')}
      </Text>
      <ChipRow>
        {[...choices].map((item) => (
          <Chip
            key={item}
            label={item}
            isSelected={items.includes(item)}
            onPress={() => onChange({ draft, items: toggleItem(items, item) })}
          />
        ))}
      </ChipRow>
      <TextField
        label={t('resources.otherEquipment')}
        placeholder={t('resources.otherEquipment')}
        hidesLabel
        value={draft}
        maxLength={equipmentItemSchema.maxLength ?? undefined}
        error={
          isInvalid ? t('resources.tooMuchEquipment', { limit: MAX_EQUIPMENT_ITEMS }) : undefined
        }
        onChangeText={(text) => onChange({ items, draft: text })}
        onSubmitEditing={addDraft}
        submitBehavior="submit"
        trailing={
          draft !== '' && (
            <IconButton
              isPlain
              icon="add-circle-outline"
              label={t('resources.addEquipment')}
              onPress={addDraft}
            />
          )
        }
      />
    </Column>
  );
}
