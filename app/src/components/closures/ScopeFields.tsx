import type { Resource } from '@lintel/core/contract/resources';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { getPrimaryFeature } from '@lintel/core/rules/parking';
import { listFreeResources } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CLOSURE_SCOPES, type ClosureForm } from '../../hooks/useClosureForm';
import { useSchedules } from '../../services/availability';
import { useResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { isHoldReason } from '../../utils/closure-text';
import { listFloors } from '../../utils/floors';
import { formatFloor, formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { QueryContent } from '../layout/QueryContent';
import { ChipGroup } from '../ui/ChipGroup';
import { FormChoiceField } from '../ui/FormChoiceField';
import { OptionSearch, type SearchableOption } from '../ui/OptionSearch';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetField } from '../ui/SheetField';
import { Column } from '../ui/Stack';

interface ResourcePickerProps {
  values: ClosureForm['values'];
  onChange(resourceId: string): void;
}

/** A hold is nearly always for a parking space, so free spaces lead its list, ordinary ones first. */
function ResourcePicker({ values, onChange }: ResourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { resourceId, period, reason } = values;
  const query = useResources(building.id);
  const firstDate = getLocalDate(period.start, building.timezone);
  const { data: parkingSchedules = [] } = useSchedules(building, 'parking', firstDate);
  const freeSpaces = isHoldReason(reason) ? listFreeResources(parkingSchedules, period) : [];
  const freeSpaceIds = new Set(freeSpaces.map(({ id }) => id));

  function createOption(resource: Resource): SearchableOption {
    return {
      value: resource.id,
      label: resource.name,
      detail: joinDetails(
        freeSpaceIds.has(resource.id) && t('closures.form.spaceIsFree'),
        t(`resources.types.${resource.type}`),
        formatResourceDetails(resource),
      ),
    };
  }

  return (
    <QueryContent query={query}>
      {(resources) => (
        <OptionSearch
          label={t('pickers.search')}
          options={[
            ...freeSpaces.filter((space) => !getPrimaryFeature(space)),
            ...freeSpaces.filter((space) => getPrimaryFeature(space)),
            ...resources.filter(({ id, active }) => active && !freeSpaceIds.has(id)),
          ].map(createOption)}
          value={resourceId}
          onChange={onChange}
        />
      )}
    </QueryContent>
  );
}

interface ScopeFieldsProps {
  form: ClosureForm;
  isResourceOnly: boolean;
}

/** Picks what to close: one resource, one floor or the building. */
export function ScopeFields({ form, isResourceOnly }: ScopeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: resources = [] } = useResources(useBuilding().id);
  const { scope, reason } = form.values;
  const floors = listFloors(resources).filter((floor) => floor !== '');
  const scopes = CLOSURE_SCOPES.filter((value) => value !== 'floor' || floors.length > 0);

  function changeScope(nextScope: typeof scope): void {
    // Only one resource can be held for a member.
    if (reason === 'member' && nextScope !== 'resource') form.setValue('reason', 'other');
    form.setValue('scope', nextScope);
  }

  return (
    <Column gap="sm">
      {!isResourceOnly && (
        <SegmentedControl
          label={t('closures.form.scope')}
          options={scopes.map((value) => ({ value, label: t(`closures.form.scopes.${value}`) }))}
          value={scope}
          onChange={changeScope}
        />
      )}
      {scope === 'resource' && (
        <FormChoiceField
          form={form}
          name="resourceId"
          label={t('closures.form.resource')}
          hidesLabel
          requiredMessage={t('closures.form.resourceRequired')}
        >
          {({ label, value, onChange }) => (
            <SheetField label={label} valueLabel={resources.find(({ id }) => id === value)?.name}>
              {(closeSheet) => (
                <ResourcePicker
                  values={form.values}
                  onChange={(resourceId) => {
                    onChange(resourceId);
                    closeSheet();
                  }}
                />
              )}
            </SheetField>
          )}
        </FormChoiceField>
      )}
      {scope === 'floor' && (
        <FormChoiceField
          form={form}
          name="floor"
          label={t('closures.form.floor')}
          hidesLabel
          requiredMessage={t('closures.form.floorRequired')}
        >
          {(control) => (
            <ChipGroup
              {...control}
              options={floors.map((floor) => ({ value: floor, label: formatFloor({ floor }) }))}
            />
          )}
        </FormChoiceField>
      )}
    </Column>
  );
}
