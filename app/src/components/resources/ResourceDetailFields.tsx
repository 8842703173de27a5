import {
  resourceFieldsSchema,
  type Resource,
  type ResourceType,
} from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { Controller, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';
import { EquipmentField, listEquipment, type EquipmentValue } from './EquipmentField';

const { floor, capacity, equipment } = resourceFieldsSchema.shape;

export const resourceDetailsSchema = z.object({
  floor,
  capacity: z.string().min(1).transform(Number).pipe(capacity),
  equipment: z.custom<EquipmentValue>().transform(listEquipment).pipe(equipment),
});
type ResourceDetails = z.input<typeof resourceDetailsSchema>;

const DEFAULT_CAPACITY: Record<ResourceType, number> = { room: 6, office: 1, parking: 1 };

export function getDefaultDetails(type: ResourceType, resource?: Resource): ResourceDetails {
  return {
    floor: resource?.floor ?? '',
    capacity: String(resource?.capacity ?? DEFAULT_CAPACITY[type]),
    equipment: { items: resource?.equipment ?? [], draft: '' },
  };
}

/** The fields of a form whose schema extends `resourceDetailsSchema`. */
export function ResourceDetailFields<Values extends ResourceDetails, Output>({
  form,
  type,
}: {
  form: SchemaForm<Values, Output>;
  type: ResourceType;
}): ReactNode {
  const { t } = useTranslation();
  // TypeScript cannot resolve `Path` of a type parameter.
  const getPath = (name: keyof ResourceDetails): Path<Values> => name as Path<Values>;
  return (
    <>
      <Row align="flex-start">
        <Column fills>
          <FormTextField form={form} name={getPath('floor')} label={t('resources.floor')} />
        </Column>
        {type !== 'parking' && (
          <Column fills>
            <FormTextField
              form={form}
              name={getPath('capacity')}
              label={t('resources.seats')}
              inputMode="numeric"
            />
          </Column>
        )}
      </Row>
      <Controller
        control={form.control}
        name={getPath('equipment')}
        render={({ field, fieldState }) => (
          <EquipmentField
            type={type}
            value={field.value as EquipmentValue}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
    </>
  );
}
