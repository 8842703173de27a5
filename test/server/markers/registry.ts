import { accountMarkers } from './accounts';
import { buildingMarkers } from './buildings';
import type { MarkerSource } from './marker-source';
import { notificationMarkers } from './notifications';

export const markerSources: MarkerSource[] = [accountMarkers, buildingMarkers, notificationMarkers];
