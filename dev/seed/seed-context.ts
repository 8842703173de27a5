import { Readable } from 'node:stream';
import {
  endpoints,
  type EndpointName,
  type HandlerResult,
  type RequestInput,
} from '@lintel/core/contract/api';
import { parseInput } from '@lintel/core/contract/errors';
import {
  SerializedOutput,
  type MemberCaller,
  type UserCaller,
} from '@lintel/core/contract/handlers';
import type { MediaPurpose } from '@lintel/core/contract/media';
import type { Resource } from '@lintel/core/contract/resources';
import { addLocalDays, getLocalDate, resolveWallClock } from '@lintel/core/rules/building-time';
import type { ServerContext } from '@lintel/server/context';
import { endpointHandlers } from '@lintel/server/handlers';
import sharp from 'sharp';
import type { AdjustableClock } from '../server/adjustable-clock';
import type { TEST_LOGINS } from './logins';

export interface SeededBuilding {
  buildingId: string;
  timezone: string;
  logins: Record<keyof typeof TEST_LOGINS, MemberCaller>;
  /** Active employees who have no password. */
  colleagues: MemberCaller[];
}

export interface SeedContext extends SeededBuilding {
  server: ServerContext;
  /** Set it to a past instant to create history under the product's own rules. */
  clock: AdjustableClock;
  /** The real time at which seeding began. */
  now: Date;
}

/** Calls an endpoint's handler with validated input, as a request from `caller` would. */
export async function callHandler<Name extends EndpointName>(
  server: ServerContext,
  caller: UserCaller,
  name: Name,
  input: RequestInput<Name>,
): Promise<HandlerResult<Name>> {
  const handler = endpointHandlers[name] as (...args: unknown[]) => Promise<HandlerResult<Name>>;
  const output = await handler(server, caller, parseInput(endpoints[name].input, input));
  return output instanceof SerializedOutput
    ? (JSON.parse(output.json) as HandlerResult<Name>)
    : output;
}

/** The instant of `hour` (9.5 is 09:30) in the building, `dayOffset` days from today. */
export function getSeedInstant(
  { now, timezone }: SeedContext,
  dayOffset: number,
  hour: number,
): Date {
  return resolveWallClock(
    addLocalDays(getLocalDate(now, timezone), dayOffset),
    hour * 60,
    timezone,
  );
}

export function getSeedRange(
  seed: SeedContext,
  dayOffset: number,
  [startHour, endHour]: [number, number],
): { start: string; end: string } {
  return {
    start: getSeedInstant(seed, dayOffset, startHour).toISOString(),
    end: getSeedInstant(seed, dayOffset, endHour).toISOString(),
  };
}

/** Returns the file's URL. */
export async function uploadFile(
  server: ServerContext,
  owner: UserCaller,
  purpose: MediaPurpose,
  content: Buffer,
): Promise<string> {
  const file = Readable.from([content]);
  const { url } = await callHandler(server, owner, 'uploadMedia', { purpose, file });
  return url;
}

export function renderSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

export async function listSeedResources({
  server,
  logins,
  buildingId,
}: SeedContext): Promise<Resource[]> {
  return (await callHandler(server, logins.tomas, 'listResources', { buildingId })).items;
}

export function getResourceId(resources: Resource[], name: string): string {
  const resource = resources.find((candidate) => candidate.name === name);
  if (!resource) throw new Error(`The seed has no resource with the name "${name}"`);
  return resource.id;
}

/** Returns `items[index]`, wrapping around at the end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('getCyclicItem was called with no items');
  return item;
}
