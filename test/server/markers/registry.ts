import { accountMarkers } from './accounts';
import { buildingMarkers } from './buildings';
import type { MarkerSource } from './marker-source';

export const markerSources: MarkerSource[] = [accountMarkers, buildingMarkers];
