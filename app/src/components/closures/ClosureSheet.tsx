import type { Closure } from '@lintel/core/contract/closures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { cancelClosureBookings, endClosure, useClosureImpact } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { getClosureState } from '../../utils/closure-period';
import {
  formatClosurePeriod,
  formatClosureReason,
  formatClosureScope,
} from '../../utils/closure-text';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AffectedBookings } from './AffectedBookings';
import { ClosureIcon } from './ClosureIcon';

interface ClosureSheetProps {
  closure: Closure;
  onClose(): void;
}

/** A manager's view of a closure: the bookings that still overlap it, and the way to end it. */
export function ClosureSheet({ closure, onClose }: ClosureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [question, setQuestion] = useState<'end' | 'cancelBookings'>();
  const { buildingId, resourceId, floor, start, end, heldFor } = closure;
  const target = { buildingId, resourceId, floor, start, end, heldForUserId: heldFor?.id };
  const impactQuery = useClosureImpact(buildingId, target);
  const count = impactQuery.data?.upcomingCount ?? 0;
  const state = getClosureState(closure, now);

  const ending = useAction(async () => {
    await endClosure(closure);
    showToast(t(`closures.end.${state}.done`));
    onClose();
  });
  const cancellation = useAction(async () => {
    showToast(t('closures.impact.cancelled', { count: await cancelClosureBookings(closure) }));
    setQuestion(undefined);
  });

  return (
    <Sheet
      leading={<ClosureIcon reason={closure.reason} />}
      title={formatClosureScope(closure)}
      subtitle={formatClosurePeriod(closure, now, timezone)}
      onClose={onClose}
    >
      <Text>{formatClosureReason(closure)}</Text>
      {new Date(end) > now && (
        <>
          <AffectedBookings query={impactQuery} />
          <Column gap="sm">
            {count > 0 && (
              <Button
                variant="dangerOutline"
                label={t('closures.impact.cancelCount', { count })}
                onPress={() => setQuestion('cancelBookings')}
              />
            )}
            <Button
              variant="outline"
              label={t(`closures.end.${state}.label`)}
              onPress={() => setQuestion('end')}
            />
          </Column>
        </>
      )}
      {question === 'cancelBookings' && (
        <ConfirmSheet
          title={t('closures.impact.cancelTitle', { count })}
          message={t('closures.impact.cancelHint')}
          confirmLabel={t('closures.impact.cancelCount', { count })}
          cancelLabel={t('closures.impact.keep')}
          isBusy={cancellation.isPending}
          onConfirm={cancellation.run}
          onClose={() => setQuestion(undefined)}
        />
      )}
      {question === 'end' && (
        <ConfirmSheet
          title={t(`closures.end.${state}.title`)}
          message={t('closures.end.message')}
          confirmLabel={t(`closures.end.${state}.label`)}
          cancelLabel={t('closures.end.keep')}
          isBusy={ending.isPending}
          onConfirm={ending.run}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Sheet>
  );
}
