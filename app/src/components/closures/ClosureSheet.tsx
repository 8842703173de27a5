import type { Closure } from '@lintel/core/contract/closures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { cancelClosureBookings, endClosure, useClosureImpact } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { getClosureState } from '../../utils/closure-period';
import {
  formatClosurePeriod,
  formatClosureReason,
  formatClosureScope,
  getClosureKind,
} from '../../utils/closure-text';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AffectedBookings } from './AffectedBookings';
import { ClosureFormSheet } from './ClosureFormSheet';
import { ClosureIcon } from './ClosureIcon';

interface ClosureSheetProps {
  closure: Closure;
  onClose(): void;
}

/** A manager's view of a closure: the bookings that still overlap it, and ways to edit or end it. */
export function ClosureSheet({ closure, onClose }: ClosureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { buildingId, resourceId, floor, start, end, heldFor } = closure;
  const target = { buildingId, resourceId, floor, start, end, heldForUserId: heldFor?.id };
  const impactQuery = useClosureImpact(buildingId, target);
  const count = impactQuery.data?.upcomingCount ?? 0;
  const state = getClosureState(closure, now);
  const kind = getClosureKind(closure);

  async function confirmEnd(): Promise<void> {
    await endClosure(closure);
    showToast(t(`closures.actions.${kind}.${state}.done`));
    onClose();
  }

  async function cancelBookings(): Promise<void> {
    showToast(t('closures.impact.cancelled', { count: await cancelClosureBookings(closure) }));
  }

  if (isEditing) return <ClosureFormSheet closure={closure} onClose={onClose} />;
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
            <Button label={t(`closures.actions.${kind}.edit`)} onPress={() => setIsEditing(true)} />
            {count > 0 && (
              <ConfirmButton
                variant="dangerOutline"
                label={t('closures.impact.cancelCount', { count })}
                confirmation={{
                  title: t('closures.impact.cancelTitle', { count }),
                  message: t('closures.impact.cancelHint'),
                  confirmLabel: t('closures.impact.cancelCount', { count }),
                  cancelLabel: t('closures.impact.keep'),
                }}
                onConfirm={cancelBookings}
              />
            )}
            <ConfirmButton
              variant="outline"
              label={t(`closures.actions.${kind}.${state}.label`)}
              confirmation={{
                title: t(`closures.actions.${kind}.${state}.title`),
                message: t('closures.actions.endMessage'),
                confirmLabel: t(`closures.actions.${kind}.${state}.label`),
                cancelLabel: t(`closures.actions.${kind}.keep`),
              }}
              onConfirm={confirmEnd}
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}
