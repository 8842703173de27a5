import { helpNoteSchema, type HelpRequest } from '@lintel/core/contract/help';
import { REOPEN_WINDOW_DAYS, type HelpStatus } from '@lintel/core/rules/help-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateHelpRequest } from '../../services/help';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { createHelpSummary } from './help-summary';

const noteFormSchema = z.object({ note: helpNoteSchema });

interface StatusChangeSheetProps {
  request: HelpRequest;
  status: HelpStatus;
  onClose(): void;
}

export function StatusChangeSheet({ request, status, onClose }: StatusChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { leading, detail } = createHelpSummary(request);
  const form = useSchemaForm({
    schema: noteFormSchema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      const startsUnassignedRequest = status === 'in_progress' && request.assigneeId === null;
      await updateHelpRequest({
        buildingId: request.buildingId,
        requestId: request.id,
        status,
        note,
        assigneeId: startsUnassignedRequest ? user.id : undefined,
      });
      showToast(t(`help.change.${status}.done`));
      onClose();
    },
  });

  return (
    <FormSheet
      leading={leading}
      title={t(`help.change.${status}.action`)}
      subtitle={detail}
      form={form}
      submitLabel={t('common.confirm')}
      onClose={onClose}
    >
      {status === 'closed' && (
        <Banner text={t('help.change.closeWarning', { count: REOPEN_WINDOW_DAYS })} />
      )}
      <FormTextField
        multiline
        form={form}
        name="note"
        label={t('help.change.note')}
        placeholder={t(`help.change.${status}.noteExample`)}
        hint={t('help.change.noteHint')}
      />
    </FormSheet>
  );
}
