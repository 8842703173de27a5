import type { RequestInput } from '@lintel/core/contract/api';
import {
  serviceRequestEndpoints,
  type ServiceRequest,
} from '@lintel/core/contract/service-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { closeServiceRequest } from '../../services/service-requests';
import { showToast } from '../../stores/toast';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';
import { InsetPanel } from './InsetPanel';

const replySchema = serviceRequestEndpoints.closeServiceRequest.input.pick({ reply: true });

export interface RequestDecision {
  request: ServiceRequest;
  status: RequestInput<'closeServiceRequest'>['status'];
}

export function CloseRequestSheet({
  request,
  status,
  onClose,
}: RequestDecision & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id: requestId, buildingId } = request;
  const form = useSchemaForm({
    schema: replySchema,
    defaultValues: { reply: '' },
    onSubmit: async ({ reply }) => {
      await closeServiceRequest({ buildingId, requestId, status, reply });
      showToast(t(`serviceRequests.close.${status}.toast`));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(`serviceRequests.close.${status}.title`)}
      form={form}
      submitLabel={t(`serviceRequests.close.${status}.label`)}
      isDestructive={status !== 'done'}
      onClose={onClose}
    >
      <InsetPanel title={request.serviceName}>
        <Text numberOfLines={4}>{request.text}</Text>
      </InsetPanel>
      <FormTextField
        form={form}
        name="reply"
        multiline
        label={t('serviceRequests.optionalReply')}
        hint={t('serviceRequests.replyHint', { name: request.userName })}
      />
    </FormSheet>
  );
}
