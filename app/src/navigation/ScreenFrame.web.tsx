import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren, ReactNode } from 'react';

/** With any other presentation, the stack gives the screens below the top one `display: none`. */
export const STACK_PRESENTATION = 'transparentModal';

const VISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  // The navigator toggles this inherited property, which would restyle every element.
  pointerEvents: 'auto',
};

const HIDDEN_STYLE: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...VISIBLE_STYLE, contentVisibility: 'hidden' }
  : { ...VISIBLE_STYLE, visibility: 'hidden' };

/**
 * Hides an unfocused screen and keeps its layout. After `display: none`, the browser would have to
 * lay it out again, and FlashList would measure each row as 0 px and mount all of them.
 */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  return <div style={useIsFocused() ? VISIBLE_STYLE : HIDDEN_STYLE}>{children}</div>;
}
