import type { Resource } from '@lintel/core/contract/resources';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationStatus, createActivationColumn } from '../../components/admin/ActivationStatus';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { NoResources } from '../../components/bookings/NoResources';
import { ExportSheet } from '../../components/csv-export/ExportSheet';
import { SecondaryActions, type HeaderAction } from '../../components/layout/HeaderActions';
import type { ListColumn } from '../../components/layout/ListScreen';
import { NumberedRunSheet } from '../../components/resources/NumberedRunSheet';
import { ResourceFormSheet } from '../../components/resources/ResourceFormSheet';
import { ResourceIcon } from '../../components/resources/ResourceIcon';
import { ResourceTypeSwitch } from '../../components/resources/ResourceTypeSwitch';
import { NoSearchResults } from '../../components/ui/EmptyState';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { Toolbar } from '../../components/ui/Toolbar';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { parseTypeParameter } from '../../utils/resource-filters';
import { formatFloor, formatResourceDetails } from '../../utils/resource-text';

function matchesSearch(resource: Resource, search: string): boolean {
  return normalizeSearchText(`${resource.name} ${formatResourceDetails(resource)}`).includes(
    normalizeSearchText(search),
  );
}

export function ResourcesScreen({ route, navigation }: ScreenProps<'Resources'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useResources(building.id);
  const type = parseTypeParameter(route.params?.type);
  const [search, setSearch] = useState('');
  const [formSheet, setFormSheet] = useState<{ resourceId?: string }>();
  const [bulkSheet, setBulkSheet] = useState<'numberedRun' | 'export'>();

  const bulkActions: HeaderAction[] = [
    {
      label: t('numberedRun.label'),
      icon: 'copy-outline',
      onPress: () => setBulkSheet('numberedRun'),
    },
    {
      label: t('resourceImport.label'),
      icon: 'cloud-upload-outline',
      onPress: () => navigateTo('ResourceImport'),
    },
    {
      label: t('csvExport.label'),
      icon: 'download-outline',
      onPress: () => setBulkSheet('export'),
    },
  ];

  const seatColumn: ListColumn<Resource> = {
    title: t('resources.seats'),
    weight: 2,
    renderCell: ({ capacity }) => <Text>{t('resources.seatCount', { count: capacity })}</Text>,
  };
  const tableColumns: ListColumn<Resource>[] = [
    {
      title: t('resources.name'),
      weight: 4,
      renderCell: ({ name, active }) => (
        <ItemSummary leading={<ResourceIcon type={type} isMuted={!active} />} title={name} />
      ),
    },
    {
      title: t('resources.floor'),
      weight: 2,
      renderCell: (resource) => <Text>{formatFloor(resource)}</Text>,
    },
    ...(type === 'parking' ? [] : [seatColumn]),
    {
      title: t('resources.equipment'),
      weight: 3.5,
      renderCell: ({ equipment }) => (
        <Text color="secondary" numberOfLines={2}>
          {equipment.join(', ')}
        </Text>
      ),
    },
    createActivationColumn(),
  ];

  return (
    <>
      <AdminListScreen
        title={t('resources.title')}

        actions={<SecondaryActions actions={bulkActions} />}
        addLabel={t(`resources.add.${type}`)}
        onAdd={() => setFormSheet({})}
        controls={
          <Toolbar>
            <ResourceTypeSwitch
              value={type}
              onChange={(nextType) => navigation.setParams({ type: nextType })}
            />
            <SearchField label={t('resources.search')} value={search} onChange={setSearch} />
          </Toolbar>
        }
        query={query}
        items={query.data?.filter(
          (resource) => resource.type === type && matchesSearch(resource, search),
        )}
        getOpenLabel={({ name }) => t('common.editItem', { name })}
        onOpen={({ id }) => setFormSheet({ resourceId: id })}
        tableColumns={tableColumns}
        renderCardContent={(resource) => (
          <ItemSummary
            leading={<ResourceIcon type={type} isMuted={!resource.active} />}
            title={resource.name}
            detail={formatResourceDetails(resource)}
            trailing={<ActivationStatus isActive={resource.active} />}
          />
        )}
        emptyState={
          search ? <NoSearchResults /> : <NoResources type={type} onAdd={() => setFormSheet({})} />
        }
      />
      {bulkSheet === 'numberedRun' && (
        <NumberedRunSheet
          type={type}
          resources={query.data ?? []}
          onClose={() => setBulkSheet(undefined)}
        />
      )}
      {bulkSheet === 'export' && <ExportSheet onClose={() => setBulkSheet(undefined)} />}
      {formSheet && (
        <ResourceFormSheet
          type={type}
          resource={query.data?.find(({ id }) => id === formSheet.resourceId)}
          onClose={() => setFormSheet(undefined)}
        />
      )}
    </>
  );
}
