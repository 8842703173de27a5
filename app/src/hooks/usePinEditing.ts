import type { FloorPlan, PinChange, PlanPoint } from '@lintel/core/contract/floor-plans';
import { notifyManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { savePinChange } from '../services/floor-plans';
import { showErrorToast } from '../stores/toast';
import { applyPinChange, indexPins } from '../utils/plan-pins';

interface PinEditing {
  /** Includes the changes that are still being saved. */
  pointByResourceId: Map<string, PlanPoint>;
  /** A null `point` deletes the pin. */
  setPin(resourceId: string, point: PlanPoint | null): void;
}

/** Shows each change at once, saves the changes in order, and reverts one that fails. */
export function usePinEditing(plan: FloorPlan): PinEditing {
  const [pendingChanges, setPendingChanges] = useState<PinChange[]>([]);
  const { mutate } = useMutation({
    scope: { id: plan.id },
    mutationFn: savePinChange,
    onError: showErrorToast,
    // Queued behind the cache's own notification, or the pin would jump back for one render.
    onSettled: (_result, _error, settledChange) =>
      notifyManager.schedule(() =>
        setPendingChanges((changes) => changes.filter((change) => change !== settledChange)),
      ),
  });

  function setPin(resourceId: string, point: PlanPoint | null): void {
    const change = { buildingId: plan.buildingId, planId: plan.id, resourceId, point };
    setPendingChanges((changes) => [...changes, change]);
    mutate(change);
  }

  return { pointByResourceId: indexPins(pendingChanges.reduce(applyPinChange, plan)), setPin };
}
