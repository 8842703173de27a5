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
import { useLocationStore } from '../stores/location';
import { useSessionStore } from '../stores/session';
import type { RouteAccess } from './route';
import { routeNames, routes } from './route-table';
import { listAccessLevels } from './useRouteAccess';

type RootParams = { Tabs: NavigatorScreenParams<ParamListBase> };
type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** A link that was opened before signing in or choosing a building. */
let deferredLink: { state: LinkState; access: RouteAccess } | undefined;

function mapNamesToPaths(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, routes[name].path]));
}

const screens = {
  Tabs: { screens: mapNamesToPaths(routeNames.filter((name) => TAB_NAMES.includes(name))) },
  ...mapNamesToPaths(routeNames.filter((name) => !TAB_NAMES.includes(name))),
};

function deferIfInaccessible(state: LinkState): void {
  const { access } = routes[findFocusedRoute(state)?.name as ScreenName];
  const levels = listAccessLevels(
    useSessionStore.getState().user,
    useBuildingStore.getState().building,
  );
  const needsSignIn = ['user', 'member', 'manager'].includes(access);
  if (needsSignIn && !levels.includes(access) && !levels.includes('member'))
    deferredLink = { state, access };
}

export function openDeferredLink(levels: RouteAccess[]): void {
  if (!deferredLink) return;
  const isAccessible = levels.includes(deferredLink.access);
  if (isAccessible) navigationRef.resetRoot(deferredLink.state);
  if (isAccessible || levels.includes('member')) deferredLink = undefined;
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
    config: { path: BASE_PATH, screens },
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      if (state) deferIfInaccessible(state);
      return state;
    },
  };
}
