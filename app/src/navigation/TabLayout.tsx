import type { ReactNode } from 'react';
import type { TabLayoutProps } from './tab-layout-props';

/** On phones, the navigator's own view shows the tabs. */
export function TabLayout({ children }: TabLayoutProps): ReactNode {
  return children;
}
