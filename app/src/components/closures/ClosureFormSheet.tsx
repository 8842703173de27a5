import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosureForm, type ClosurePrefill } from '../../hooks/useClosureForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AffectedBookings } from './AffectedBookings';
import { ClosureIcon } from './ClosureIcon';
import { PeriodFields } from './PeriodFields';
import { ReasonFields } from './ReasonFields';
import { ScopeFields } from './ScopeFields';

const BOOKING_ACTIONS = ['keep', 'cancel'] as const;

interface ClosureFormSheetProps {
  prefill?: ClosurePrefill;
  onClose(): void;
}

export function ClosureFormSheet({ prefill = {}, onClose }: ClosureFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useClosureForm(prefill, onClose);
  const { impactQuery, cancelCount } = form;
  const { period, reason, bookingAction } = form.values;
  const isHold = reason === 'member';
  const hasUpcomingBookings = Boolean(impactQuery?.data?.upcomingCount);
  const isImpactShown = !impactQuery || (impactQuery.isSuccess && !impactQuery.isPlaceholderData);

  return (
    <Sheet
      leading={<ClosureIcon reason={reason} />}
      title={t(isHold ? 'closures.form.holdTitle' : 'closures.add')}
      subtitle={t(isHold ? 'closures.form.holdSubtitle' : 'closures.form.subtitle')}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <Column gap="sm">
        <ScopeFields form={form} />
        <PeriodFields
          period={period}
          onChange={(nextPeriod) => form.setValue('period', nextPeriod, { shouldDirty: true })}
        />
      </Column>
      <ReasonFields form={form} />
      {impactQuery && <AffectedBookings query={impactQuery} />}
      {hasUpcomingBookings && (
        <Column gap="sm">
          <SegmentedControl
            label={t('closures.impact.choice')}
            options={BOOKING_ACTIONS.map((value) => ({
              value,
              label: t(`closures.impact.${value}`),
            }))}
            value={bookingAction}
            onChange={(value) => form.setValue('bookingAction', value)}
          />
          <Text variant="detail">{t(`closures.impact.${bookingAction}Hint`)}</Text>
        </Column>
      )}
      <Banner tone="danger" text={form.errorMessage} />
      <Button
        variant={cancelCount > 0 ? 'danger' : 'primary'}
        label={
          cancelCount > 0
            ? t('closures.form.closeAndCancel', { count: cancelCount })
            : t(isHold ? 'closures.form.hold' : 'closures.add')
        }
        // Nothing is cancelled before the manager has seen how many bookings that is.
        disabled={bookingAction === 'cancel' && !isImpactShown}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
