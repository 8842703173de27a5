import { findRoomForNow, getImmediateSlot, type Proposal } from '@lintel/core/rules/alternatives';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { fetchRoomSchedules } from '../../services/availability';
import { navigateTo } from '../../services/navigation';
import { useBookingPreferences } from '../../stores/booking-preferences';
import { useBuilding } from '../../stores/building';
import { ActionTile } from '../ui/ActionTile';
import { subjectIcons } from '../ui/subject-icons';
import { ConfirmBookingSheet } from './ConfirmBookingSheet';

const FALLBACK_DURATION_MINUTES = 30;

/** Proposes the smallest free room that seats the user's last choice of people. */
export function RoomNowTile(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const { minCapacity } = useBookingPreferences('room').filters;
  const [proposal, setProposal] = useState<Proposal>();

  const search = useAction(async () => {
    const schedules = await fetchRoomSchedules(building, getLocalDate(now, building.timezone));
    const fittingSchedules = schedules.filter(({ resource }) => resource.capacity >= minCapacity);
    const freeRoom = findRoomForNow(fittingSchedules, now);
    setProposal(freeRoom);
    // Book offers smaller rooms and the nearest free times.
    if (!freeRoom) {
      const slot = getImmediateSlot(now, FALLBACK_DURATION_MINUTES);
      navigateTo('Book', { type: 'room', ...formatIsoRange(slot) });
    }
  });

  return (
    <>
      <ActionTile
        icon={search.isPending ? 'hourglass-outline' : 'flash-outline'}
        tone={subjectIcons.room.tone}
        label={t('home.roomNow')}
        onPress={search.run}
      />
      {proposal && (
        <ConfirmBookingSheet initialDraft={proposal} onClose={() => setProposal(undefined)} />
      )}
    </>
  );
}
