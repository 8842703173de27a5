import {
  SERVICE_KINDS,
  serviceFieldsSchema,
  type Service,
  type ServiceKind,
} from '@lintel/core/contract/services';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createService, updateService } from '../../services/services';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { ActivationButton } from '../admin/ActivationButton';
import { Checkbox } from '../ui/Checkbox';
import { ChipGroup } from '../ui/ChipGroup';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { ServiceIcon } from './ServiceIcon';
import { getInfoTitleKey } from './ServiceInfo';

const serviceFormSchema = serviceFieldsSchema.omit({ active: true });

interface ServiceFormSheetProps {
  /** The service to edit; without it, the form adds one. */
  service?: Service;
  onClose(): void;
}

export function ServiceFormSheet({ service, onClose }: ServiceFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const form = useSchemaForm({
    schema: serviceFormSchema,
    defaultValues: service ?? {
      kind: 'canteen',
      name: t('services.kinds.canteen'),
      hours: '',
      description: '',
      info: '',
      acceptsRequests: false,
    },
    onSubmit: async (values) => {
      if (service) await updateService({ ...values, buildingId, serviceId: service.id });
      else await createService({ ...values, buildingId });
      showToast(t(service ? 'admin.saved' : 'admin.added', { name: values.name }));
      onClose();
    },
  });
  const [kind, acceptsRequests] = useWatch({
    control: form.control,
    name: ['kind', 'acceptsRequests'],
  });

  function suggestName(serviceKind: ServiceKind): string {
    return serviceKind === 'other' ? '' : t(`services.kinds.${serviceKind}`);
  }

  /** Also replaces the values that are still the previous kind's defaults. */
  function changeKind(nextKind: ServiceKind): void {
    if (form.getValues('name') === suggestName(kind)) form.setValue('name', suggestName(nextKind));
    if (!service && acceptsRequests === (kind === 'concierge')) {
      form.setValue('acceptsRequests', nextKind === 'concierge');
    }
    form.setValue('kind', nextKind, { shouldDirty: true });
  }

  return (
    <FormSheet
      leading={<ServiceIcon kind={kind} />}
      title={t(service ? 'services.edit' : 'services.add')}
      form={form}
      secondaryButton={
        service && (
          <ActivationButton
            subject="services"
            record={service}
            saveActive={(active) => updateService({ buildingId, serviceId: service.id, active })}
            onSaved={form.isDirty ? undefined : onClose}
          />
        )
      }
      onClose={onClose}
    >
      <ChipGroup
        label={t('services.kind')}
        options={SERVICE_KINDS.map((value) => ({ value, label: t(`services.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField form={form} name="name" label={t('services.name')} />
      <FormTextField
        form={form}
        name="hours"
        label={t('services.hours')}
        placeholder={t('services.hoursExample')}
      />
      <FormTextField
        form={form}
        name="description"
        multiline
        minLineCount={2}
        label={t('services.description')}
      />
      <FormTextField
        form={form}
        name="info"
        multiline
        label={t(getInfoTitleKey(kind))}
        hint={t('services.infoHint')}
      />
      <Checkbox
        label={t('services.acceptsRequests')}
        isChecked={acceptsRequests}
        onChange={(isChecked) => form.setValue('acceptsRequests', isChecked, { shouldDirty: true })}
      />
    </FormSheet>
  );
}
