import { hasStarted } from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { getBusyRanges, isFree } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnySpace } from '../../hooks/useAnySpace';
import { useBookingForm } from '../../hooks/useBookingForm';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBuilding } from '../../stores/building';
import { getDraftType, listRequestedSchedules, type BookingDraft } from '../../utils/booking-draft';
import { ConnectionError, describeError } from '../../utils/errors';
import { formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ClosedBanner } from '../closures/ClosedBanner';
import { PlateField } from '../parking/PlateField';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ConflictOptions, getConflictCode } from './ConflictOptions';
import { RecurrenceFields, RepeatField } from './RecurrenceFields';
import { SeriesPreview } from './SeriesPreview';
import { SlotCard } from './SlotCard';
import { TitleField } from './TitleField';

interface ConfirmBookingSheetProps {
  initialDraft: BookingDraft;
  onClose(): void;
}

/** Every "Book" button opens this. Confirm stays enabled after a live change: the server decides. */
export function ConfirmBookingSheet({
  initialDraft,
  onClose,
}: ConfirmBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const form = useBookingForm(initialDraft, onClose);
  const { draft, updateDraft, seriesRequest, error } = form;
  const { resource, slot, feature = null, title = '' } = draft;
  const type = getDraftType(draft);
  const { data: schedules } = useSchedules(
    building,
    type,
    getLocalDate(slot.start, building.timezone),
  );
  const anySpace = useAnySpace(resource ? undefined : schedules, { ...slot, feature });
  const requestedSchedules = listRequestedSchedules(schedules ?? [], draft);
  const featureLabel = feature && t(`resources.equipmentSuggestions.${feature}`);
  const sheetProps = { onClose, hasUnsavedChanges: title.trim() !== (initialDraft.title ?? '') };

  // Once the request is sent, the booking that occupies the slot can be this one.
  const isUnsent = !form.isSubmitting && !error;
  const isTaken = isUnsent && requestedSchedules.some((schedule) => !isFree(schedule, slot));

  const cancellationHint = hasStarted(slot, now) ? 'cannotCancel' : 'canCancel';
  const hint = error instanceof ConnectionError ? 'canRetry' : cancellationHint;

  const conflictCode = getConflictCode(error);
  if (conflictCode) {
    return (
      <Sheet
        {...sheetProps}
        leading={<IconTile icon="time-outline" tone="warning" />}
        title={describeError(error)}
        subtitle={t(`bookings.conflict.${conflictCode}`, {
          name: resource?.name ?? t('resources.types.parking'),
          maxDays: building.maxParkingDaysPerWeek,
        })}
      >
        <ConflictOptions form={form} schedules={schedules ?? []} onClose={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      leading={<ResourceIcon type={type} />}
      title={resource?.name ?? t('parking.anySpace')}
      subtitle={
        resource ? formatResourceDetails(resource) : joinDetails(featureLabel, anySpace.description)
      }
    >
      <Column gap="sm">
        <SlotCard
          slot={slot}
          busyRanges={getBusyRanges(schedules ?? [], (resource ?? anySpace.space)?.id)}
          onChange={(nextSlot) => updateDraft({ slot: nextSlot })}
          onExpand={draft.isEditingTime ? undefined : () => updateDraft({ isEditingTime: true })}
        />
        <FieldRow>
          {type === 'parking' ? (
            <PlateField />
          ) : (
            <TitleField
              value={title}
              onChange={(text) => updateDraft({ title: text })}
              onSubmit={form.submit}
            />
          )}
          <RepeatField form={form} />
        </FieldRow>
        <RecurrenceFields form={form} />
      </Column>
      {seriesRequest ? (
        <SeriesPreview request={seriesRequest} resourceName={resource?.name} />
      ) : (
        <ClosedBanner
          schedules={requestedSchedules}
          slot={slot}
          fallback={
            resource &&
            isTaken && <Banner text={t('bookings.change.unavailable', { name: resource.name })} />
          }
        />
      )}
      <Banner tone="danger" text={form.errorText} />
      <Button label={t('common.confirm')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Text variant="detail" isCentered>
        {t(`bookings.confirm.${hint}`)}
      </Text>
    </Sheet>
  );
}
