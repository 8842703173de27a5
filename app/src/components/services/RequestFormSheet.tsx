import {
  MAX_SERVICE_REQUEST_LENGTH,
  serviceRequestEndpoints,
} from '@lintel/core/contract/service-requests';
import type { Service } from '@lintel/core/contract/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createServiceRequest } from '../../services/service-requests';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { ServiceIcon } from './ServiceIcon';

const requestFormSchema = serviceRequestEndpoints.createServiceRequest.input.pick({ text: true });

export function RequestFormSheet({
  service,
  onClose,
}: {
  service: Service;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: requestFormSchema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => {
      await createServiceRequest({ buildingId: service.buildingId, serviceId: service.id, text });
      showToast(t('serviceRequests.sent'));
      onClose();
    },
  });

  return (
    <Sheet
      leading={<ServiceIcon kind={service.kind} />}
      title={t('serviceRequests.request')}
      subtitle={service.name}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="text"
        multiline
        label={t('serviceRequests.text')}
        hint={t('serviceRequests.textHint', { limit: MAX_SERVICE_REQUEST_LENGTH })}
      />
      <Banner tone="danger" text={form.errorMessage} />
      <Button label={t('serviceRequests.send')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
