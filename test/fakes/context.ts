import type { SocketEventName, SocketEvents } from '@lintel/core/contract/api';
import type { ProcedureTable, ScopeField } from '@lintel/core/contract/endpoint';
import type { Handlers } from '@lintel/core/contract/handlers';

/** Given users, or the active members who have subscribed to a building. */
export type Audience = { userIds: string[] } | { buildingId: string; managersOnly?: boolean };

export interface FakeContext {
  clock: { now(): Date };
  states: Map<unknown, unknown>;
  publishEvent<Name extends SocketEventName>(
    audience: Audience,
    name: Name,
    payload: SocketEvents[Name],
  ): void;
  /** The body of an HTTP request that is not JSON, such as an upload. */
  rawBody?: unknown;
}

export interface FakeSocketContext extends FakeContext {
  subscribedBuildingIds: Set<string>;
}

/** Partial, because the fake covers only what the app's tests call. */
export type FakeHandlers<Table extends ProcedureTable> = Partial<Handlers<FakeContext, Table>>;

export type FakeCommandHandlers<Table extends ProcedureTable> = Partial<
  Handlers<FakeSocketContext, Table>
>;

/** Each returns the id of the building that holds the record `id`. */
export type ScopeResolvers = Partial<
  Record<ScopeField, (context: FakeContext, id: string) => string | undefined>
>;

/** Declares a domain's in-memory state and returns its getter. Each backend has its own copy. */
export function defineState<State>(createInitialState: () => State) {
  return ({ states }: Pick<FakeContext, 'states'>) => {
    if (!states.has(createInitialState)) states.set(createInitialState, createInitialState());
    return states.get(createInitialState) as State;
  };
}
