import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getPorts } from '../ports';
import {
  BASE_PATH,
  navigateTo,
  navigationRef,
  replaceScreen,
  TAB_NAMES,
  type Destination,
  type ScreenName,
} from '../services/navigation';
import { useBuildingStore } from '../stores/building';
import { useDeferredLinkStore } from '../stores/deferred-link';
import { useLocationStore } from '../stores/location';
import { useSessionStore } from '../stores/session';
import type { RouteAccess } from './route';
import { routeNames, routes } from './route-table';
import { listAccessLevels } from './useRouteAccess';

type RootParams = { Tabs: NavigatorScreenParams<ParamListBase> };
type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

function mapNamesToPaths(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, routes[name].path]));
}

const screens = {
  Tabs: { screens: mapNamesToPaths(routeNames.filter((name) => TAB_NAMES.includes(name))) },
  ...mapNamesToPaths(routeNames.filter((name) => !TAB_NAMES.includes(name))),
};

const linkConfig = { path: BASE_PATH, screens };

function getLinkAccess(state: LinkState): RouteAccess {
  return routes[findFocusedRoute(state)?.name as ScreenName].access;
}

function deferIfInaccessible(path: string, access: RouteAccess): void {
  const levels = listAccessLevels(
    useSessionStore.getState().user,
    useBuildingStore.getState().building,
  );
  const needsSignIn = ['user', 'member', 'manager'].includes(access);
  if (needsSignIn && !levels.includes(access) && !levels.includes('member')) {
    useDeferredLinkStore.setState({ path });
  }
}

export function openDeferredLink(levels: RouteAccess[]): void {
  const { path } = useDeferredLinkStore.getState();
  const state = path && getStateFromPath<RootParams>(path, linkConfig);
  if (!state) return;
  const isAccessible = levels.includes(getLinkAccess(state));
  if (isAccessible) navigationRef.resetRoot(state);
  if (isAccessible || levels.includes('member')) useDeferredLinkStore.setState({ path: null });
}

/** Falls back to Home if `path` is unknown to this version of the app, or not accessible. */
function resolvePath(path: string, levels: RouteAccess[]): Destination {
  const state = getStateFromPath<RootParams>(path, { screens });
  const route = state && findFocusedRoute(state);
  const isAccessible = route && levels.includes(routes[route.name as ScreenName].access);
  return isAccessible ? ([route.name, route.params] as Destination) : ['Home'];
}

export function openRequestedPath(path: string, levels: RouteAccess[]): void {
  useLocationStore.setState({ requestedPath: null });
  const destination = resolvePath(path, levels);
  // That screen only forwards, so Back must not return to it.
  if (navigationRef.getCurrentRoute()?.name === 'NotificationLink') replaceScreen(...destination);
  else navigateTo(...destination);
}

export function recordCurrentPath(): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const path = getPathFromState<RootParams>(state, { screens });
  useLocationStore.setState({ currentPath: path.slice('/'.length) });
}

export function createLinkingOptions(): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL('/'), getPorts().webOrigin],
    config: linkConfig,
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      if (state) deferIfInaccessible(path, getLinkAccess(state));
      return state;
    },
  };
}
