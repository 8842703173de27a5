import {
  resourceFieldsSchema,
  type Resource,
  type ResourceType,
} from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createResource, updateResource } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { EquipmentField, listEquipment, type EquipmentValue } from './EquipmentField';
import { ResourceActivationButton } from './ResourceActivationButton';
import { ResourceIcon } from './ResourceIcon';

const { name, floor, capacity, equipment } = resourceFieldsSchema.shape;

const resourceFormSchema = z.object({
  name,
  floor,
  capacity: z.string().min(1).transform(Number).pipe(capacity),
  equipment: z.custom<EquipmentValue>().transform(listEquipment).pipe(equipment),
});

const DEFAULT_CAPACITY: Record<ResourceType, number> = { room: 6, office: 1, parking: 1 };

interface ResourceFormSheetProps {
  type: ResourceType;
  /** The resource to edit; without it, the form adds one. */
  resource?: Resource;
  onClose(): void;
}

export function ResourceFormSheet({ type, resource, onClose }: ResourceFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const form = useSchemaForm({
    schema: resourceFormSchema,
    defaultValues: {
      name: resource?.name ?? '',
      floor: resource?.floor ?? '',
      capacity: String(resource?.capacity ?? DEFAULT_CAPACITY[type]),
      equipment: { items: resource?.equipment ?? [], draft: '' },
    },
    fieldErrors: { duplicate_resource: { field: 'name' } },
    onSubmit: async (values) => {
      if (resource) await updateResource({ ...values, buildingId, resourceId: resource.id });
      else await createResource({ ...values, buildingId, type });
      showToast(t(resource ? 'resources.saved' : 'resources.added', { name: values.name }));
      onClose();
    },
  });

  function closeUnlessEdited(): void {
    if (!form.isDirty) onClose();
  }

  return (
    <Sheet
      leading={<ResourceIcon type={type} />}
      title={t(`resources.${resource ? 'edit' : 'add'}.${type}`)}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('resources.name')}
        placeholder={t(`resources.nameExample.${type}`)}
      />
      <Row align="flex-start">
        <Column fills>
          <FormTextField form={form} name="floor" label={t('resources.floor')} />
        </Column>
        {type !== 'parking' && (
          <Column fills>
            <FormTextField
              form={form}
              name="capacity"
              label={t('resources.seats')}
              inputMode="numeric"
            />
          </Column>
        )}
      </Row>
      <Controller
        control={form.control}
        name="equipment"
        render={({ field, fieldState }) => (
          <EquipmentField
            type={type}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <Banner tone="danger" text={form.errorMessage} />
      <Column gap="sm">
        <Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />
        {resource && <ResourceActivationButton resource={resource} onDone={closeUnlessEdited} />}
      </Column>
    </Sheet>
  );
}
