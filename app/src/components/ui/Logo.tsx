import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import logo from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />;
}
