import {
  resourceFieldsSchema,
  type Resource,
  type ResourceType,
} from '@lintel/core/contract/resources';
import { expandNumberedRun, MAX_RUN_LENGTH } from '@lintel/core/rules/numbered-run';
import { listUnusedNames } from '@lintel/core/rules/resource-key';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createNumberedResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { FieldMessage } from '../ui/FieldMessage';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';
import {
  getDefaultDetails,
  ResourceDetailFields,
  resourceDetailsSchema,
} from './ResourceDetailFields';
import { ResourceIcon } from './ResourceIcon';

const NAME_FIELDS = ['firstName', 'lastName'] as const;
const LEADING_NAME_COUNT = 3;

const runFormSchema = resourceDetailsSchema
  .extend({ firstName: resourceFieldsSchema.shape.name, lastName: resourceFieldsSchema.shape.name })
  .superRefine(({ firstName, lastName }, context) => {
    const { problem } = expandNumberedRun(firstName, lastName);
    if (!problem) return;
    const message = t(`numberedRun.problems.${problem}`, { limit: MAX_RUN_LENGTH });
    context.addIssue({ code: 'custom', path: ['lastName'], message });
  });

function abbreviateNames(names: string[]): string {
  if (names.length <= LEADING_NAME_COUNT + 1) return names.join(', ');
  return `${names.slice(0, LEADING_NAME_COUNT).join(', ')} … ${names.at(-1)}`;
}

/** The floor on which all resources of `type` are, if there is one. */
function getCommonFloor(resources: Resource[], type: ResourceType): string | undefined {
  const floors = resources.filter((resource) => resource.type === type).map(({ floor }) => floor);
  return new Set(floors).size === 1 ? floors[0] : undefined;
}

interface NumberedRunSheetProps {
  type: ResourceType;
  /** The building's resources. */
  resources: Resource[];
  onClose(): void;
}

export function NumberedRunSheet({ type, resources, onClose }: NumberedRunSheetProps): ReactNode {
  const { id: buildingId } = useBuilding();
  const form = useSchemaForm({
    schema: runFormSchema,
    defaultValues: {
      firstName: '',
      lastName: '',
      ...getDefaultDetails(type),
      floor: getCommonFloor(resources, type) ?? '',
    },
    onSubmit: async (values) => {
      const { createdCount } = await createNumberedResources({ ...values, buildingId, type });
      showToast(t(`numberedRun.done.${type}`, { count: createdCount }));
      onClose();
    },
  });
  const [firstName, lastName, floor] = useWatch({
    control: form.control,
    name: ['firstName', 'lastName', 'floor'],
  });
  const { names = [] } = expandNumberedRun(firstName.trim(), lastName.trim());
  const newNames = listUnusedNames(names, { type, floor }, resources);
  const skippedCount = names.length - newNames.length;

  return (
    <FormSheet
      leading={<ResourceIcon type={type} />}
      title={t(`numberedRun.title.${type}`)}
      subtitle={t('numberedRun.subtitle')}
      form={form}
      submitLabel={
        newNames.length > 0 ? t('numberedRun.confirm', { count: newNames.length }) : t('common.add')
      }
      onClose={onClose}
    >
      <Row align="flex-start">
        {NAME_FIELDS.map((name) => (
          <Column key={name} fills>
            <FormTextField
              form={form}
              name={name}
              label={t(`numberedRun.${name}.label`)}
              placeholder={t(`numberedRun.${name}.${type}`)}
              autoCorrect={false}
              // Resources cannot be deleted, so Enter must not submit before the floor is seen.
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus(name === 'firstName' ? 'lastName' : 'floor')}
            />
          </Column>
        ))}
      </Row>
      <ResourceDetailFields form={form} type={type} />
      {newNames.length > 0 && (
        <Banner
          tone="accent"
          icon="list-outline"
          text={t('numberedRun.preview', { names: abbreviateNames(newNames) })}
        />
      )}
      {skippedCount > 0 && (
        <FieldMessage hint={t('numberedRun.skipped', { count: skippedCount })} />
      )}
    </FormSheet>
  );
}
