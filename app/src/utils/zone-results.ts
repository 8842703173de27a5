import type { TopicSummary } from '@lintel/core/contract/feedback';
import type { Zone } from '@lintel/core/contract/zones';

export interface ZoneResult {
  zone: Zone;
  summaries: TopicSummary[];
  /** Infinity while no topic has an average. */
  lowestAverage: number;
}

/** Lowest average first. A deactivated zone is listed only while it has ratings. */
export function rankZones(zones: Zone[], allSummaries: TopicSummary[]): ZoneResult[] {
  return zones
    .map((zone) => {
      const summaries = allSummaries.filter(({ zoneId }) => zoneId === zone.id);
      const averages = summaries.flatMap(({ average }) => average ?? []);
      return { zone, summaries, lowestAverage: Math.min(...averages) };
    })
    .filter(({ zone, summaries }) => zone.active || summaries.length > 0)
    .sort((a, b) => a.lowestAverage - b.lowestAverage);
}
