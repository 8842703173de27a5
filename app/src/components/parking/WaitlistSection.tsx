import type { WaitlistEntry } from '@lintel/core/contract/parking';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useOwnParking } from '../../hooks/useOwnParking';
import { leaveWaitlist } from '../../services/parking';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDate, formatDateAndTime, formatTimeRange } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { WaitlistIcon } from './WaitlistForm';

/** The user's waitlist entries with their positions. Renders nothing if there are none. */
export function WaitlistSection(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const entries = [...useOwnParking().waitlistEntryByDate.values()];
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const leave = useAction(async (entry: WaitlistEntry) => {
    await leaveWaitlist(entry);
    showToast(t('waitlist.left'));
    setSelectedId(undefined);
  });

  function formatTitle({ date, position }: WaitlistEntry): string {
    return joinDetails(
      formatDate(date, 'shortDate'),
      t('waitlist.position', { count: position, ordinal: true }),
    );
  }

  if (entries.length === 0) return null;
  return (
    <Section title={t('waitlist.title')}>
      <RowGroup>
        {entries.map((entry) => (
          <GroupRow
            key={entry.id}
            leading={<WaitlistIcon />}
            title={formatTitle(entry)}
            detail={t('waitlist.promise')}
            onPress={() => setSelectedId(entry.id)}
          />
        ))}
      </RowGroup>
      {selectedEntry && (
        <ConfirmSheet
          title={formatTitle(selectedEntry)}
          message={t('waitlist.entryDetail', {
            space: t(`waitlist.space.${selectedEntry.feature ?? 'any'}`),
            hours: formatTimeRange(parseIsoRange(selectedEntry), timezone),
            expiry: formatDateAndTime(new Date(selectedEntry.expiresAt), timezone),
          })}
          confirmLabel={t('waitlist.leave')}
          cancelLabel={t('waitlist.stay')}
          isBusy={leave.isPending}
          onConfirm={() => leave.run(selectedEntry)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Section>
  );
}
