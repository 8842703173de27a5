import type { RequestInput } from '@lintel/core/contract/api';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSeries } from '../services/booking-series';
import { createBooking, type BookingRequest } from '../services/bookings';
import { navigateTo } from '../services/navigation';
import { useBuilding } from '../stores/building';
import { showToast } from '../stores/toast';
import { resolveRecurrence, type BookingDraft } from '../utils/booking-draft';
import { formatDate, formatDateAndTimeRange } from '../utils/format-time';
import { joinDetails } from '../utils/text';
import { useNow } from './useNow';
import { useSubmission, type Submission } from './useSubmission';

export interface BookingForm extends Submission {
  draft: BookingDraft;
  /** Set while the draft has a recurrence. */
  seriesRequest: RequestInput<'previewSeries'> | undefined;
  /** Also clears `error`. */
  updateDraft(changes: Partial<BookingDraft>): void;
}

/** Edits a draft and books it, as one booking or as a series. A rejection keeps the draft. */
export function useBookingForm(initialDraft: BookingDraft, onBooked: () => void): BookingForm {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const [draft, setDraft] = useState(initialDraft);
  const { resource, feature, slot, title } = draft;
  const recurrence = resolveRecurrence(draft, useNow(), timezone);
  const request: BookingRequest = {
    buildingId,
    resourceId: resource?.id,
    feature,
    ...formatIsoRange(slot),
  };
  const seriesRequest = recurrence && { ...request, ...recurrence };

  async function submitBooking(): Promise<void> {
    const booking = await createBooking({ ...request, title });
    const values = { name: booking.resource.name, slot: formatDateAndTimeRange(slot, timezone) };
    showToast(t('bookings.confirm.done', values), {
      onPress: () => navigateTo('Booking', { bookingId: booking.id }),
    });
  }

  async function submitSeries(input: RequestInput<'previewSeries'>): Promise<void> {
    const occurrences = await createSeries({ ...input, title });
    const count = occurrences.filter(({ status }) => status === 'booked').length;
    // These can differ from the preview, so they are named.
    const skippedDates = occurrences
      .filter(({ status }) => status === 'skipped')
      .map(({ date }) => formatDate(date, 'dayAndMonth'))
      .join(', ');
    const skippedText = skippedDates && t('series.leftOut', { dates: skippedDates });
    showToast(joinDetails(t('series.done', { count }), skippedText), {
      onPress: () => navigateTo('MyBookings'),
    });
  }

  const submission = useSubmission(async () => {
    await (seriesRequest ? submitSeries(seriesRequest) : submitBooking());
    void notificationAsync(NotificationFeedbackType.Success);
    onBooked();
  });

  function updateDraft(changes: Partial<BookingDraft>): void {
    submission.clearError();
    setDraft((current) => ({ ...current, ...changes }));
  }

  return { ...submission, draft, seriesRequest, updateDraft };
}
