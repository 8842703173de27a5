import { hasErrorCode } from '@lintel/core/contract/errors';
import { listNearestSlots, listSimilarResources } from '@lintel/core/rules/alternatives';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useExistingBookingLink } from '../../hooks/useExistingBookingLink';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBookingPreferences } from '../../stores/booking-preferences';
import { useBuilding } from '../../stores/building';
import { getDraftType, listRequestedSchedules } from '../../utils/booking-draft';
import { WaitlistForm } from '../parking/WaitlistForm';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { Alternatives } from './Alternatives';

const CONFLICT_CODES = [
  'overlap',
  'resource_inactive',
  'resource_closed',
  'outside_opening_hours',
  'parking_limit',
  'weekly_parking_limit',
  'parking_full',
] as const;

export function getConflictCode(error: unknown): (typeof CONFLICT_CODES)[number] | undefined {
  return CONFLICT_CODES.find((code) => hasErrorCode(error, code));
}

interface ConflictOptionsProps {
  form: BookingForm;
  schedules: ResourceSchedule[];
  onClose(): void;
}

function DraftAlternatives({ form, schedules, onClose }: ConflictOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const { resource, slot, feature = null } = form.draft;
  const type = getDraftType(form.draft);
  const { minCapacity } = useBookingPreferences(type).filters;

  const requestedSchedules = listRequestedSchedules(schedules, form.draft);
  const canWait = type === 'parking' && !hasErrorCode(form.error, 'outside_opening_hours');
  const similarResources = resource
    ? listSimilarResources(schedules, resource, slot).filter(
        ({ id, capacity }) =>
          id !== resource.id && capacity >= Math.min(minCapacity, resource.capacity),
      )
    : [];

  return (
    <>
      {canWait && similarResources.length === 0 && (
        <WaitlistForm request={{ ...slot, feature }} onDone={onClose} />
      )}
      <Alternatives
        slot={slot}
        similarResources={similarResources}
        nearestSlots={listNearestSlots(requestedSchedules, slot, now, timezone)}
        sameResourceTitle={resource ? t(`bookings.alternatives.same.${type}`) : undefined}
        onPick={form.updateDraft}
      />
    </>
  );
}

/** What a user can do after the server has rejected a draft. Each option keeps what was entered. */
export function ConflictOptions(props: ConflictOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { form, onClose } = props;
  const existingBookingLink = useExistingBookingLink(form.error, onClose);
  const type = getDraftType(form.draft);
  const isOverLimit =
    existingBookingLink !== undefined || hasErrorCode(form.error, 'weekly_parking_limit');
  return (
    <>
      {!isOverLimit && <DraftAlternatives {...props} />}
      <Column gap="sm">
        {existingBookingLink && <Button {...existingBookingLink} />}
        <Button
          variant="outline"
          label={t(`bookings.conflict.back.${type}`)}
          onPress={() => {
            onClose();
            navigateTo('Book', { type });
          }}
        />
        <Button
          variant="plain"
          isSmall
          label={t('bookings.conflict.editTime')}
          onPress={() => form.updateDraft({ isEditingTime: true })}
        />
      </Column>
    </>
  );
}
