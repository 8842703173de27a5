import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({ text }: { text: string }): ReactNode {
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" text={text} />;
}
