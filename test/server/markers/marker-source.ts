import type { TestBuilding, TestUser } from '../../support/factories';
import type { TestServer } from '../../support/test-server';

/**
 * What deletion does to a value.
 * - `hidden`: no other member sees it from the request on, and erasure removes it.
 * - `erased`: erasure removes it.
 * - `message`: it stays, unless the person chose to erase the text of their messages.
 * - `kept`: it stays.
 */
export type Retention = 'hidden' | 'erased' | 'message' | 'kept';

export interface MarkerScenario {
  server: TestServer;
  /** `building.manager` is another person, who stays. */
  building: TestBuilding;
  /** The owner of the marked data: an active manager of `building`. */
  person: TestUser;
  /** An employee of `building`, who stays. */
  colleague: TestUser;
  /** Returns a unique text of 12 letters and digits to store in `field`. */
  createMarker(field: string, retention: Retention): string;
  /** Tracks a value that the server chose, such as the id in a file's URL and name. */
  trackMarker(field: string, retention: Retention, value: string): void;
}

/** One domain's part of the marker test. Each scenario has its own building and people. */
export interface MarkerSource {
  /** Fills every field and file that the domain stores about `person`, through the API. */
  fillFields(scenario: MarkerScenario): Promise<void>;
  /** Returns the API responses in which other members could see that data. */
  readAsOthers?(scenario: MarkerScenario): Promise<unknown>;
}
