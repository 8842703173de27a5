import type { Closure } from '@lintel/core/contract/closures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ClosureFormSheet } from '../../components/closures/ClosureFormSheet';
import { ClosureIcon } from '../../components/closures/ClosureIcon';
import { ClosureSheet } from '../../components/closures/ClosureSheet';
import type { ListColumn } from '../../components/layout/ListScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useClosures } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { getClosureState } from '../../utils/closure-period';
import {
  formatClosurePeriod,
  formatClosureReason,
  formatClosureScope,
} from '../../utils/closure-text';

function StatePill({ closure }: { closure: Closure }): ReactNode {
  const { t } = useTranslation();
  const state = getClosureState(closure, useNow());
  return (
    <Pill tone={state === 'running' ? 'warning' : 'neutral'} label={t(`closures.state.${state}`)} />
  );
}

export function ClosuresScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const query = useClosures(building.id);
  const [isAdding, setIsAdding] = useState(false);
  const [openClosureId, setOpenClosureId] = useState<string>();
  const closures = (query.data ?? []).filter(({ end }) => new Date(end) > now);
  const openClosure = closures.find(({ id }) => id === openClosureId);

  const tableColumns: ListColumn<Closure>[] = [
    {
      title: t('closures.columns.what'),
      weight: 3.5,
      renderCell: (closure) => (
        <ItemSummary
          leading={<ClosureIcon reason={closure.reason} />}
          title={formatClosureScope(closure)}
        />
      ),
    },
    {
      title: t('closures.columns.when'),
      weight: 3.5,
      renderCell: (closure) => <Text>{formatClosurePeriod(closure, now, building.timezone)}</Text>,
    },
    {
      title: t('closures.columns.why'),
      weight: 4.5,
      renderCell: (closure) => (
        <Text color="secondary" numberOfLines={2}>
          {formatClosureReason(closure)}
        </Text>
      ),
    },
    {
      title: t('closures.columns.state'),
      weight: 2,
      renderCell: (closure) => (
        <Row>
          <StatePill closure={closure} />
        </Row>
      ),
    },
  ];

  return (
    <>
      <AdminListScreen
        title={t('closures.title')}
        addLabel={t('closures.add')}
        onAdd={() => setIsAdding(true)}
        controls={<TimeZoneNote instants={closures.map(({ start }) => new Date(start))} />}
        query={query}
        items={closures}
        getOpenLabel={(closure) => t('closures.openItem', { name: formatClosureScope(closure) })}
        onOpen={({ id }) => setOpenClosureId(id)}
        tableColumns={tableColumns}
        renderCardContent={(closure) => (
          <>
            <ItemSummary
              leading={<ClosureIcon reason={closure.reason} />}
              title={formatClosureScope(closure)}
              detail={formatClosurePeriod(closure, now, building.timezone)}
              trailing={<StatePill closure={closure} />}
            />
            <Text variant="detail">{formatClosureReason(closure)}</Text>
          </>
        )}
        emptyState={
          <EmptyState
            {...subjectIcons.closures}
            title={t('closures.empty.title')}
            message={t('closures.empty.message')}
            action={{ label: t('common.add'), icon: 'add', onPress: () => setIsAdding(true) }}
          />
        }
      />
      {isAdding && <ClosureFormSheet onClose={() => setIsAdding(false)} />}
      {openClosure && (
        <ClosureSheet closure={openClosure} onClose={() => setOpenClosureId(undefined)} />
      )}
    </>
  );
}
