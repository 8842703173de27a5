import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getPorts } from '../ports';
import { BASE_PATH, navigationRef, TAB_NAMES, type ScreenName } from '../services/navigation';
import { useBuildingStore } from '../stores/building';
import { useSessionStore } from '../stores/session';
import type { RouteAccess } from './route';
import { routeNames, routes } from './route-table';
import { listAccessLevels } from './useRouteAccess';

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** A link that was opened before signing in or choosing a building. */
let deferredLink: { state: LinkState; access: RouteAccess } | undefined;

function mapNamesToPaths(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, routes[name].path]));
}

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

export function createLinkingOptions(): LinkingOptions<{
  Tabs: NavigatorScreenParams<ParamListBase>;
}> {
  const screens = {
    Tabs: { screens: mapNamesToPaths(routeNames.filter((name) => TAB_NAMES.includes(name))) },
    ...mapNamesToPaths(routeNames.filter((name) => !TAB_NAMES.includes(name))),
  };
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
