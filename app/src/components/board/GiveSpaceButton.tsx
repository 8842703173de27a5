import { listSimilarResources } from '@lintel/core/rules/alternatives';
import { getEarliestStart } from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { isHeld } from '@lintel/core/rules/schedules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClosurePrefill } from '../../hooks/useClosureForm';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBuilding } from '../../stores/building';
import type { MemberBooking } from '../../utils/board-rows';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface GiveSpaceButtonProps {
  /** A parking booking that is running. */
  booking: MemberBooking;
  onPress(proposal: Pick<ClosurePrefill, 'resource' | 'period'>): void;
}

/** Proposes the most similar space that is free for the rest of `booking`. */
export function GiveSpaceButton({ booking, onPress }: GiveSpaceButtonProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const query = useSchedules(building, 'parking', getLocalDate(now, building.timezone));
  const period = { start: getEarliestStart(now), end: booking.end };
  // A space that is held for the manager is free only for them.
  const schedules = (query.data ?? []).filter((schedule) => !isHeld(schedule, period));
  const [resource] = listSimilarResources(schedules, booking.resource, period);

  return (
    <Column gap="sm">
      <Button
        variant="outline"
        label={t('board.giveAnotherSpace')}
        isBusy={query.isLoading}
        onPress={() => onPress({ resource, period })}
      />
      {query.isSuccess && !resource && (
        <Text variant="detail" isCentered>
          {t('closures.hold.noSimilarSpace')}
        </Text>
      )}
    </Column>
  );
}
