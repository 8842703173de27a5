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
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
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
    <FormSheet
      leading={<ServiceIcon kind={service.kind} />}
      title={t('serviceRequests.request')}
      subtitle={service.name}
      form={form}
      submitLabel={t('serviceRequests.send')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="text"
        multiline
        label={t('serviceRequests.text')}
        hint={t('serviceRequests.textHint', { limit: MAX_SERVICE_REQUEST_LENGTH })}
      />
    </FormSheet>
  );
}
