import type { GestureResponderEvent } from 'react-native';

/**
 * The `onTouchEnd` of a view with a tap gesture. A browser follows a tap with a click, which would
 * press whatever the tap has put under the finger, such as a new pin or a sheet's Confirm button.
 */
export function suppressClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}
