import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

export interface TabLayoutProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
  /** The navigator's own view. */
  children: ReactNode;
}
