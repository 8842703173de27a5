import type { Building } from '@lintel/core/contract/buildings';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../components/ui/Icon';
import type { ScreenName, ScreenProps } from '../services/navigation';

/** The state of the account and membership in which a route exists; see `useRouteAccess`. */
export type RouteAccess =
  | 'public'
  | 'signedOut'
  | 'deletionPending'
  | 'unnamed'
  | 'user'
  | 'pending'
  | 'member'
  | 'manager';

export interface RouteLabel {
  labelKey: ParseKeys;
  icon: IconName;
}

export interface MenuItem extends RouteLabel {
  activeIcon: IconName;
  useBadgeCount?(building: Building): number | undefined;
}

export interface RouteDefinition<Props = object> {
  /** The URL below the base path, with `:name` for parameters. */
  path: string;
  component: ComponentType<Props>;
  access: RouteAccess;
  /** The label of a tab, or of a route that `adminEntries` lists in the sidebar. */
  menuItem?: MenuItem;
  /** Lists a route that has no `menuItem` in the search palette. It must need no parameters. */
  paletteItem?: RouteLabel;
  /** The route under which this one is highlighted. Without one, there is no tab bar or sidebar. */
  parent?: ScreenName;
  /** For a screen that has its own control at the bottom edge. */
  hidesTabBar?: boolean;
}

export type RouteTable = { [Name in ScreenName]?: RouteDefinition<ScreenProps<Name>> };
