import { CLOSURE_REASONS } from '@lintel/core/rules/closures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClosureForm } from '../../hooks/useClosureForm';
import { useBuilding } from '../../stores/building';
import { MemberPicker } from '../members/MemberPicker';
import { ChipGroup } from '../ui/ChipGroup';
import { FormChoiceField } from '../ui/FormChoiceField';
import { SheetField } from '../ui/SheetField';
import { Text } from '../ui/Text';

interface ReasonFieldsProps {
  form: ClosureForm;
  /** Whether the closure can become a hold for a member. */
  allowsMember: boolean;
}

export function ReasonFields({ form, allowsMember }: ReasonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const { scope, reason } = form.values;
  const reasonOptions = CLOSURE_REASONS.filter(
    (value) => value !== 'member' || (allowsMember && scope === 'resource'),
  ).map((value) => ({ value, label: t(`closures.form.reasons.${value}`) }));

  return (
    <>
      <FormChoiceField
        form={form}
        name="reason"
        label={t('closures.form.reason')}
        requiredMessage={t('closures.form.reasonRequired')}
      >
        {(control) => <ChipGroup {...control} options={reasonOptions} />}
      </FormChoiceField>
      {reason === 'member' && (
        <FormChoiceField
          form={form}
          name="heldFor"
          label={t('closures.form.member')}
          hidesLabel
          requiredMessage={t('closures.form.memberRequired')}
        >
          {({ label, value, onChange }) => (
            <>
              <SheetField label={label} valueLabel={value?.displayName}>
                {(closeSheet) => (
                  <MemberPicker
                    buildingId={buildingId}
                    searchLabel={t('board.book.search')}
                    onPick={({ userId, displayName }) => {
                      onChange({ id: userId, displayName });
                      closeSheet();
                    }}
                  />
                )}
              </SheetField>
              <Text variant="detail">{t('closures.form.memberHint')}</Text>
            </>
          )}
        </FormChoiceField>
      )}
    </>
  );
}
