import type { Booking } from '@lintel/core/contract/bookings';
import { listNearestSlots, listSimilarResources } from '@lintel/core/rules/alternatives';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { excludeBooking, getBusyRanges, listFreeResources } from '@lintel/core/rules/schedules';
import { formatIsoRange, parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { changeBooking } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { describeError } from '../../utils/errors';
import { formatResourceDetails } from '../../utils/resource-text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Alternatives } from './Alternatives';
import { useHeldBookingAction } from './ConflictOptions';
import { SlotCard } from './SlotCard';
import { TitleField } from './TitleField';

interface ChangeBookingSheetProps {
  booking: Booking;
  onClose(): void;
}

export function ChangeBookingSheet({ booking, onClose }: ChangeBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const { type } = booking.resource;
  const [{ resource, slot }, setTarget] = useState({
    resource: booking.resource,
    slot: parseIsoRange(booking),
  });
  const [title, setTitle] = useState(booking.title ?? '');

  const query = useSchedules(building, type, getLocalDate(slot.start, building.timezone));
  const schedules = excludeBooking(query.data ?? [], booking.resourceId, parseIsoRange(booking));
  const selectedSchedules = schedules.filter((schedule) => schedule.resource.id === resource.id);
  const freeResources = listFreeResources(schedules, slot);
  const isAvailable = freeResources.some(({ id }) => id === resource.id);
  const selectableResources = isAvailable ? freeResources : [resource, ...freeResources];

  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      changeBooking(booking, { resourceId: resource.id, ...formatIsoRange(slot), title }),
    onSuccess: () => {
      showToast(t('bookings.change.done'));
      onClose();
    },
  });

  const heldBookingAction = useHeldBookingAction(error, onClose);

  function selectResource(resourceId: string): void {
    setTarget({ slot, resource: freeResources.find(({ id }) => id === resourceId) ?? resource });
  }

  return (
    <Sheet
      leading={<ResourceIcon type={type} />}
      title={t('bookings.change.title')}
      subtitle={t('bookings.change.subtitle')}
      hasUnsavedChanges={title.trim() !== (booking.title ?? '')}
      onClose={onClose}
    >
      <Column gap="sm">
        <SlotCard
          slot={slot}
          busyRanges={getBusyRanges(schedules, resource.id)}
          onChange={(nextSlot) => setTarget({ resource, slot: nextSlot })}
        />
        <Row gap="sm" align="stretch">
          <Column fills>
            <SelectField
              label={t(`resources.types.${type}`)}
              options={selectableResources.map((option) => ({
                value: option.id,
                label: option.name,
                detail: formatResourceDetails(option),
              }))}
              value={resource.id}
              onChange={selectResource}
            />
          </Column>
          <TitleField value={title} onChange={setTitle} onSubmit={mutate} />
        </Row>
      </Column>
      {query.data && !isAvailable && (
        <>
          <Banner text={t('bookings.change.unavailable', { name: resource.name })} />
          <Alternatives
            slot={slot}
            similarResources={listSimilarResources(schedules, resource, slot)}
            nearestSlots={listNearestSlots(selectedSchedules, slot, now, building.timezone)}
            sameResourceTitle={t(`bookings.alternatives.same.${type}`)}
            actionLabel={t('bookings.change.pick')}
            onPick={setTarget}
          />
        </>
      )}
      {error && <Banner tone="danger" text={describeError(error)} action={heldBookingAction} />}
      <Button label={t('common.save')} isBusy={isPending} onPress={mutate} />
    </Sheet>
  );
}
