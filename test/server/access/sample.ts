import type { EndpointName, RequestInput, SocketCommandName } from '@lintel/core/contract/api';
import type { ErrorCode } from '@lintel/core/contract/errors';
import type { AxiosRequestConfig } from 'axios';
import type { TestBuilding, TestUser } from '../../support/factories';
import type { TestServer } from '../../support/test-server';
import type { CallerName } from './callers';

export type ProcedureName = EndpointName | SocketCommandName;

/** Stated apart from the contract's `access`, so that a mistake in either fails the test. */
export type AllowedCallers =
  'anyone' | 'signed_in_or_awaiting_deletion' | 'signed_in' | 'members' | 'managers';

export type Refusals = Partial<Record<CallerName, ErrorCode>>;

/** A new building for each sample. */
export interface SampleContext extends TestBuilding {
  server: TestServer;
  /**
   * A new user with the least access that `allowed` admits: no membership, an employee or a
   * manager. Their call must succeed, which proves that the input is valid.
   */
  caller: TestUser;
}

export interface AccessSample<Name extends ProcedureName = ProcedureName> {
  allowed: AllowedCallers;
  /** Creates the records that the call needs, and returns valid input. */
  createInput(context: SampleContext): RequestInput<Name> | Promise<RequestInput<Name>>;
  /** For a call that cannot succeed while the refused callers are members. */
  preparePermittedCall?(context: SampleContext): Promise<unknown>;
  /** For a body that is not JSON. It is called once per request. */
  createRequestConfig?(): AxiosRequestConfig | Promise<AxiosRequestConfig>;
  /** Refusals beyond those that follow from `allowed`, as for a record that only its owner sees. */
  refusals?: Refusals;
  /** The call skips ids of another building, as a filter or a batch does, instead of failing. */
  ignoresForeignIds?: true;
}

export type AccessSamples = { [Name in ProcedureName]?: AccessSample<Name> };
