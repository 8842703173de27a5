import { resourceFieldsSchema, type ResourceType } from '@lintel/core/contract/resources';
import { expandNumberedRun, MAX_RUN_LENGTH } from '@lintel/core/rules/numbered-run';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createNumberedResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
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

interface NumberedRunSheetProps {
  type: ResourceType;
  onClose(): void;
}

export function NumberedRunSheet({ type, onClose }: NumberedRunSheetProps): ReactNode {
  const { id: buildingId } = useBuilding();
  const form = useSchemaForm({
    schema: runFormSchema,
    defaultValues: { firstName: '', lastName: '', ...getDefaultDetails(type) },
    onSubmit: async (values) => {
      const input = { ...values, buildingId, type };
      const { createdCount, skippedCount } = await createNumberedResources(input);
      showToast(t('numberedRun.done', { count: createdCount }), {
        detail: skippedCount > 0 ? t('numberedRun.skipped', { count: skippedCount }) : undefined,
      });
      onClose();
    },
  });
  const [firstName, lastName] = useWatch({ control: form.control, name: NAME_FIELDS });
  const { names } = expandNumberedRun(firstName.trim(), lastName.trim());

  return (
    <Sheet
      leading={<ResourceIcon type={type} />}
      title={t(`numberedRun.title.${type}`)}
      subtitle={t('numberedRun.subtitle')}
      hasUnsavedChanges={form.isDirty}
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
            />
          </Column>
        ))}
      </Row>
      {names && (
        <Banner
          tone="accent"
          icon="list-outline"
          text={t('numberedRun.preview', { count: names.length, names: abbreviateNames(names) })}
        />
      )}
      <ResourceDetailFields form={form} type={type} />
      <Banner tone="danger" text={form.errorMessage} />
      <Button
        label={names ? t('numberedRun.confirm', { count: names.length }) : t('common.add')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
