import { TAB_NAMES, type StaticScreenName } from '../../services/navigation';
import type { MenuItem } from '../route';
import { routeNames, routes } from '../route-table';

export interface MenuEntry extends Required<MenuItem> {
  name: StaticScreenName;
}

const menuEntries: MenuEntry[] = routeNames.flatMap((name) => {
  const { menuItem } = routes[name];
  return menuItem
    ? { useBadgeCount: () => undefined, ...menuItem, name: name as StaticScreenName }
    : [];
});

export const tabEntries = TAB_NAMES.flatMap((tabName) =>
  menuEntries.filter(({ name }) => name === tabName),
);

export const adminEntries = menuEntries.filter(({ name }) => routes[name].access === 'manager');
