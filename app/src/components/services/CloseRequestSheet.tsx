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
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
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
    <Sheet
      title={t(`serviceRequests.close.${status}.title`)}
      hasUnsavedChanges={form.isDirty}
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
      <Banner tone="danger" text={form.errorMessage} />
      <Button
        variant={status === 'done' ? 'primary' : 'danger'}
        label={t(`serviceRequests.close.${status}.label`)}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
