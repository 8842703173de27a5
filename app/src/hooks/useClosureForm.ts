import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import {
  closureNoteSchema,
  type Closure,
  type ClosureImpact,
} from '@lintel/core/contract/closures';
import type { Resource } from '@lintel/core/contract/resources';
import { getDayRange } from '@lintel/core/rules/building-time';
import { CLOSURE_REASONS } from '@lintel/core/rules/closures';
import { getDefaultOpenDate } from '@lintel/core/rules/open-slots';
import { formatIsoRange, parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createClosure, updateClosure, useClosureImpact } from '../services/closures';
import { useBuilding } from '../stores/building';
import { showToast } from '../stores/toast';
import { joinDetails } from '../utils/text';
import { useNow } from './useNow';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

export const CLOSURE_SCOPES = ['resource', 'floor', 'building'] as const;

const closureFormSchema = z
  .object({
    scope: z.enum(CLOSURE_SCOPES),
    resourceId: z.string().nullable(),
    floor: z.string().nullable(),
    period: z.object({ start: z.date(), end: z.date() }),
    reason: z.enum(CLOSURE_REASONS),
    heldFor: z.object({ id: z.string(), displayName: z.string() }).nullable(),
    note: closureNoteSchema,
    bookingAction: z.enum(['keep', 'cancel']),
  })
  .refine(({ scope, resourceId }) => scope !== 'resource' || resourceId, { path: ['resourceId'] })
  .refine(({ scope, floor }) => scope !== 'floor' || floor, { path: ['floor'] })
  .refine(({ reason, heldFor }) => reason !== 'member' || heldFor, { path: ['heldFor'] });
type ClosureFormValues = z.infer<typeof closureFormSchema>;

export interface ClosurePrefill {
  resource?: Resource;
  period?: TimeRange;
  heldFor?: Closure['heldFor'];
}

export interface ClosureFormOptions {
  /** The closure to edit. Without it, the form adds one. */
  closure?: Closure;
  prefill?: ClosurePrefill;
}

export interface ClosureForm extends SchemaForm<ClosureFormValues, ClosureFormValues> {
  values: ClosureFormValues;
  /** Undefined until the form says what to close. */
  impactQuery: UseQueryResult<ClosureImpact> | undefined;
  /** The number of bookings that submitting would cancel. */
  cancelCount: number;
}

/** Ignores the fields that the chosen scope and reason hide. */
function buildTarget(
  buildingId: string,
  { scope, resourceId, floor, period, reason, heldFor }: ClosureFormValues,
): RequestInput<'previewClosure'> {
  return {
    buildingId,
    resourceId: scope === 'resource' ? resourceId : null,
    floor: scope === 'floor' ? floor : null,
    heldForUserId: reason === 'member' ? heldFor?.id : null,
    ...formatIsoRange(period),
  };
}

function getScope({ resourceId, floor }: Closure): ClosureFormValues['scope'] {
  if (resourceId !== null) return 'resource';
  return floor === null ? 'building' : 'floor';
}

function getFormValues(closure: Closure): ClosureFormValues {
  const { resourceId, floor, reason, heldFor, note } = closure;
  return {
    scope: getScope(closure),
    resourceId,
    floor,
    period: parseIsoRange(closure),
    reason: heldFor ? 'member' : reason,
    heldFor,
    note,
    bookingAction: 'keep',
  };
}

function saveClosure(
  buildingId: string,
  closureId: string | undefined,
  values: ClosureFormValues,
): Promise<ResponseBody<'createClosure'>> {
  const { period, reason, note, bookingAction } = values;
  const details = { reason, note, cancelBookings: bookingAction === 'cancel' };
  return closureId
    ? updateClosure({ buildingId, closureId, ...formatIsoRange(period), ...details })
    : createClosure({ ...buildTarget(buildingId, values), ...details });
}

export function useClosureForm(
  { closure, prefill = {} }: ClosureFormOptions,
  onSaved: () => void,
): ClosureForm {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();

  const newClosureValues: ClosureFormValues = {
    scope: 'resource',
    resourceId: prefill.resource?.id ?? null,
    floor: null,
    period: prefill.period ?? getDayRange(getDefaultOpenDate(building, now), building.timezone),
    reason: prefill.heldFor ? 'member' : 'repairs',
    heldFor: prefill.heldFor ?? null,
    note: '',
    bookingAction: 'keep',
  };

  const form = useSchemaForm({
    schema: closureFormSchema,
    defaultValues: closure ? getFormValues(closure) : newClosureValues,
    onSubmit: async (values) => {
      const result = await saveClosure(building.id, closure?.id, values);
      const { heldFor, cancelledCount, keptCount } = result;
      const savedText = t(closure ? 'closures.form.updated' : 'closures.form.added');
      showToast(
        joinDetails(
          heldFor ? t('closures.heldFor', { name: heldFor.displayName }) : savedText,
          cancelledCount > 0 && t('closures.impact.cancelled', { count: cancelledCount }),
          keptCount > 0 && t('closures.impact.kept', { count: keptCount }),
        ),
      );
      onSaved();
    },
  });

  const values = useWatch({ control: form.control, compute: (current) => current });
  const target = buildTarget(building.id, values);
  const hasTarget = values.scope === 'building' || Boolean(target.resourceId ?? target.floor);
  const impactQuery = useClosureImpact(building.id, hasTarget ? target : undefined);
  const cancelsBookings = hasTarget && values.bookingAction === 'cancel';

  return {
    ...form,
    values,
    impactQuery: hasTarget ? impactQuery : undefined,
    cancelCount: cancelsBookings ? (impactQuery.data?.upcomingCount ?? 0) : 0,
  };
}
