import type { PropsWithChildren, ReactNode } from 'react';

export const STACK_PRESENTATION = 'card';

/** The native navigators hide unfocused screens themselves. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  return children;
}
