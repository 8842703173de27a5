import type { Building } from '@lintel/core/contract/buildings';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { getPorts } from '../ports';
import { selectBuilding, useBuildingStore } from '../stores/building';

// Each file in navigation/routes adds its screens to the global `ScreenParams` interface.

export type ScreenName = keyof ScreenParams;

/** The screens that can be opened without parameters. */
export type StaticScreenName = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
  navigation: { setParams(params: Partial<ScreenParams[Name]>): void };
}

export type Destination =
  | {
      [Name in ScreenName]: undefined extends ScreenParams[Name]
        ? [name: Name, params?: ScreenParams[Name]]
        : [name: Name, params: ScreenParams[Name]];
    }[ScreenName]
  | [name: StaticScreenName];

/** The first segment of every screen's URL. */
export const BASE_PATH = 'app';

/** In the order of the tab bar. These are nested in the `Tabs` route; all others are above it. */
export const TAB_NAMES: readonly string[] = ['Home', 'Book', 'Services', 'Chat', 'More'];

export const navigationRef = createNavigationContainerRef<ParamListBase>();

function resolveStackRoute([name, params]: Destination): [string, object | undefined] {
  return TAB_NAMES.includes(name)
    ? ['Tabs', { screen: name, params, merge: true }]
    : [name, params];
}

function isTabFocused(): boolean {
  return TAB_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

function countScreensAboveTabs(): number {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const tabsIndex = routes.findIndex(({ name }) => name === 'Tabs');
  return tabsIndex === -1 ? 0 : routes.length - 1 - tabsIndex;
}

/** Returns false if there were none, or if a form with unsaved changes prevented it. */
function closeScreensAboveTabs(): boolean {
  const screenCount = countScreensAboveTabs();
  if (screenCount === 0) return false;
  navigationRef.dispatch(StackActions.pop(screenCount));
  return countScreensAboveTabs() === 0;
}

/** Returns to the screen if it is already in the stack, so that no copies pile up. */
export function navigateTo(...destination: Destination): void {
  const [name, screenParams] = destination;
  // Sent to the stack, a switch between two tabs would render both navigators twice.
  if (TAB_NAMES.includes(name) && isTabFocused()) {
    navigationRef.dispatch(CommonActions.navigate(name, screenParams, { merge: true }));
    return;
  }

  const [routeName, params] = resolveStackRoute(destination);
  const action = CommonActions.navigate(routeName, params, { pop: true });

  // One action that both pops and switches tab would overwrite the previous tab's entry in the
  // browser's history, so the switch waits until the pop has been recorded.
  if (Platform.OS === 'web' && routeName === 'Tabs' && closeScreensAboveTabs()) {
    const unsubscribe = navigationRef.addListener('state', () => {
      unsubscribe();
      setTimeout(() => navigationRef.dispatch(action));
    });
  } else {
    navigationRef.dispatch(action);
  }
}

/** Like `navigateTo`, but Back does not return to the current screen. */
export function replaceScreen(...destination: Destination): void {
  navigationRef.dispatch(StackActions.popTo(...resolveStackRoute(destination)));
}

/** `parent` is the target when there is no earlier screen, as after a reload or a link. */
export function goBack(parent: StaticScreenName): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else replaceScreen(parent);
}

export function openBuilding(building: Building): void {
  const selected = useBuildingStore.getState().building;
  const isAlreadyOpen = selected?.id === building.id && selected.status === building.status;
  // Selecting another building resets the navigator by itself.
  if (isAlreadyOpen) replaceScreen(building.status === 'active' ? 'Home' : 'Waiting');
  else selectBuilding(building);
}

/** The URL at which other people open `path`. */
export function buildAppLink(path: string): string {
  return `${getPorts().webOrigin}/${BASE_PATH}/${path}`;
}
