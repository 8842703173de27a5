import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosureForm, type ClosureFormOptions } from '../../hooks/useClosureForm';
import { formatClosureScope, getClosureKind } from '../../utils/closure-text';
import { joinDetails } from '../../utils/text';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { AffectedBookings } from './AffectedBookings';
import { ClosureIcon } from './ClosureIcon';
import { PeriodFields } from './PeriodFields';
import { ReasonFields } from './ReasonFields';
import { ScopeFields } from './ScopeFields';

const BOOKING_ACTIONS = ['keep', 'cancel'] as const;

interface ClosureFormSheetProps extends ClosureFormOptions {
  onClose(): void;
}

export function ClosureFormSheet({ closure, prefill, onClose }: ClosureFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useClosureForm({ closure, prefill }, onClose);
  const { impactQuery, cancelCount } = form;
  const { period, reason, bookingAction } = form.values;
  const isHold = reason === 'member';
  const hasFixedMember = Boolean((closure ?? prefill)?.heldFor);
  const hasUpcomingBookings = Boolean(impactQuery?.data?.upcomingCount);
  const isImpactShown = !impactQuery || (impactQuery.isSuccess && !impactQuery.isPlaceholderData);
  const texts = closure
    ? {
        title: t(`closures.actions.${getClosureKind(closure)}.edit`),
        subtitle: joinDetails(formatClosureScope(closure), closure.heldFor?.displayName),
        submit: t('closures.form.save'),
        submitAndCancel: t('closures.form.saveAndCancel', { count: cancelCount }),
      }
    : {
        title: prefill?.heldFor
          ? t('closures.form.holdFor', { name: prefill.heldFor.displayName })
          : t(isHold ? 'closures.form.holdTitle' : 'closures.add'),
        subtitle: t(isHold ? 'closures.form.holdSubtitle' : 'closures.form.subtitle'),
        submit: t(isHold ? 'closures.form.hold' : 'closures.add'),
        submitAndCancel: t(
          isHold ? 'closures.form.holdAndCancel' : 'closures.form.closeAndCancel',
          {
            count: cancelCount,
          },
        ),
      };

  return (
    <Sheet
      leading={<ClosureIcon reason={reason} />}
      title={texts.title}
      subtitle={texts.subtitle}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <Column gap="sm">
        {!closure && <ScopeFields form={form} isResourceOnly={hasFixedMember} />}
        <PeriodFields
          period={period}
          onChange={(nextPeriod) => form.setValue('period', nextPeriod, { shouldDirty: true })}
        />
      </Column>
      {!hasFixedMember && <ReasonFields form={form} allowsMember={!closure} />}
      <FormTextField
        form={form}
        name="note"
        label={t('closures.form.note')}
        hint={t('closures.form.noteHint')}
      />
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
          <Text variant="detail">
            {isHold && bookingAction === 'keep'
              ? t('closures.impact.blocksHoldHint')
              : t(`closures.impact.${bookingAction}Hint`)}
          </Text>
        </Column>
      )}
      <SubmitButton
        form={form}
        variant={cancelCount > 0 ? 'danger' : 'primary'}
        label={cancelCount > 0 ? texts.submitAndCancel : texts.submit}
        // Nothing is cancelled before the manager has seen how many bookings that is.
        disabled={bookingAction === 'cancel' && !isImpactShown}
      />
    </Sheet>
  );
}
