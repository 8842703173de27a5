import type { Building } from '@lintel/core/contract/buildings';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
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

/** Returns to the screen if it is already in the stack, so that no copies pile up. */
export function navigateTo(...destination: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(...resolveStackRoute(destination), { pop: true }));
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
