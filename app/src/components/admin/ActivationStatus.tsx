import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { ListColumn } from '../layout/ListScreen';
import { Chevron } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

function ActivationPill({ isActive }: { isActive: boolean }): ReactNode {
  return isActive ? (
    <Pill tone="success" label={t('resources.active')} />
  ) : (
    <Pill label={t('resources.inactive')} />
  );
}

/** The end of a card that opens a resource, service or zone. */
export function ActivationStatus({ isActive }: { isActive: boolean }): ReactNode {
  return isActive ? <Chevron /> : <ActivationPill isActive={false} />;
}

export function createActivationColumn(): ListColumn<{ active: boolean }> {
  return {
    title: t('resources.status'),
    weight: 2.5,
    renderCell: ({ active }) => (
      <Row>
        <ActivationPill isActive={active} />
      </Row>
    ),
  };
}
