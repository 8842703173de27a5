import type { ReactNode } from 'react';
import { useBuilding } from '../../stores/building';
import { ListScreen, type ListScreenProps } from '../layout/ListScreen';
import { Card } from '../ui/Card';

interface AdminListScreenProps<Item> extends Pick<
  ListScreenProps<Item>,
  'title' | 'actions' | 'controls' | 'query' | 'items' | 'tableColumns' | 'emptyState'
> {
  addLabel: string;
  onAdd(): void;
  getOpenLabel(item: Item): string;
  onOpen(item: Item): void;
  renderCardContent(item: Item): ReactNode;
}

/** A list to which managers add, and whose items open in a sheet. */
export function AdminListScreen<Item extends { id: string }>({
  addLabel,
  onAdd,
  getOpenLabel,
  onOpen,
  renderCardContent,
  ...list
}: AdminListScreenProps<Item>): ReactNode {
  const building = useBuilding();
  return (
    <ListScreen
      {...list}
      subtitle={building.name}
      parent="Admin"
      mainAction={{ label: addLabel, icon: 'add', onPress: onAdd }}
      getKey={({ id }) => id}
      getRowAction={(item) => ({ label: getOpenLabel(item), onPress: () => onOpen(item) })}
      renderCard={(item) => <Card onPress={() => onOpen(item)}>{renderCardContent(item)}</Card>}
    />
  );
}
