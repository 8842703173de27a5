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

function listMenuEntries(names: readonly string[]): MenuEntry[] {
  return names.flatMap((name) => menuEntries.filter((entry) => entry.name === name));
}

export const tabEntries = listMenuEntries(TAB_NAMES);

/** Daily work first, then set-up and reports. The Admin hub links to the remaining screens. */
export const adminEntries = listMenuEntries([
  'Admin',
  'ManagerBoard',
  'HelpQueue',
  'ServiceQueue',
  'Members',
  'Resources',
  'Usage',
] satisfies StaticScreenName[]);

export const sidebarScreenNames = [...tabEntries, ...adminEntries].map<string>(({ name }) => name);
