import {
  resourceFieldsSchema,
  type Resource,
  type ResourceType,
} from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createResource, updateResource } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { ActivationButton } from '../admin/ActivationButton';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import {
  getDefaultDetails,
  ResourceDetailFields,
  resourceDetailsSchema,
} from './ResourceDetailFields';
import { ResourceIcon } from './ResourceIcon';

const resourceFormSchema = resourceDetailsSchema.extend({ name: resourceFieldsSchema.shape.name });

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
    defaultValues: { name: resource?.name ?? '', ...getDefaultDetails(type, resource) },
    fieldErrors: { duplicate_resource: { field: 'name' } },
    onSubmit: async (values) => {
      if (resource) await updateResource({ ...values, buildingId, resourceId: resource.id });
      else await createResource({ ...values, buildingId, type });
      showToast(t(resource ? 'admin.saved' : 'admin.added', { name: values.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      leading={<ResourceIcon type={type} />}
      title={t(`resources.${resource ? 'edit' : 'add'}.${type}`)}
      form={form}
      secondaryButton={
        resource && (
          <ActivationButton
            subject="resources"
            record={resource}
            saveActive={(active) => updateResource({ buildingId, resourceId: resource.id, active })}
            onSaved={form.isDirty ? undefined : onClose}
          />
        )
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('resources.name')}
        placeholder={t(`resources.nameExample.${type}`)}
      />
      <ResourceDetailFields form={form} type={type} />
    </FormSheet>
  );
}
