import { feedbackFieldsSchema } from '@lintel/core/contract/feedback';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createFeedback } from '../services/feedback';
import { useBuilding } from '../stores/building';
import { showToast } from '../stores/toast';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

type FeedbackFields = z.infer<typeof feedbackFieldsSchema>;
export type FeedbackFormState = SchemaForm<FeedbackFields, FeedbackFields>;

/** No tile has the rating 0, and the schema rejects it. */
const UNRATED = { rating: 0, comment: '' };

/** Keeps the zone and topic after sending, since people often rate several topics of one zone. */
export function useFeedbackForm(): FeedbackFormState {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const form: FeedbackFormState = useSchemaForm({
    schema: feedbackFieldsSchema,
    defaultValues: { zoneId: '', topic: undefined, ...UNRATED },
    onSubmit: async (values) => {
      await createFeedback({ ...values, buildingId });
      showToast(t('feedback.form.sent'));
      form.reset({ ...values, ...UNRATED });
    },
  });
  return form;
}
