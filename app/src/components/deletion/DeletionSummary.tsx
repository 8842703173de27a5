import type { DeletionPreview } from '@lintel/core/contract/deletion';
import { groupDataCounts, type CategoryCount } from '@lintel/core/rules/deletion-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDeviceDate } from '../../utils/format-device-time';
import { RowGroup, ValueRow } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface DeletionSummaryProps {
  preview: DeletionPreview;
  eraseMessages: boolean;
}

/** Counts what a request ends at once, what erasure removes and what stays. */
export function DeletionSummary({ preview, eraseMessages }: DeletionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { endedAtRequest, erased, kept } = groupDataCounts(preview.counts, eraseMessages);
  const erasedBuildings = preview.successions.filter(({ successor }) => !successor);
  const date = formatDeviceDate(new Date(preview.eraseAt), 'longDate');

  function renderCount({ category, count }: CategoryCount): ReactNode {
    return category === 'devices' ? (
      <ValueRow
        key={category}
        label={t('deletion.signedOut')}
        value={t('deletion.deviceCount', { count })}
      />
    ) : (
      <ValueRow key={category} label={t(`deletion.categories.${category}`)} value={count} />
    );
  }

  return (
    <>
      <Section title={t('deletion.sections.endedAtRequest')}>
        <RowGroup>
          {endedAtRequest.map(renderCount)}
          <ValueRow label={t('deletion.hidden')} />
        </RowGroup>
      </Section>
      <Section title={t('deletion.sections.erased', { date })}>
        <RowGroup>
          <ValueRow label={t('deletion.profile')} />
          {erased.map(renderCount)}
          {erasedBuildings.map(({ buildingId, buildingName }) => (
            <ValueRow
              key={buildingId}
              label={t('deletion.erasedBuilding', { name: buildingName })}
            />
          ))}
        </RowGroup>
      </Section>
      {kept.length > 0 && (
        <Section title={t('deletion.sections.kept')}>
          <RowGroup>{kept.map(renderCount)}</RowGroup>
        </Section>
      )}
    </>
  );
}
