import { inspect, isDeepStrictEqual } from 'node:util';
import { endpoints, socketCommands } from '@lintel/core/contract/api';
import { hasRequestBody, MAX_CSV_BYTES } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import { beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { insertTestBuilding } from '../../support/deletion';
import { uploadPhoto } from '../../support/media';
import { setUpServer } from '../../support/set-up-server';
import { connectSocket } from '../../support/socket-client';
import { createPermittedCaller } from '../access/callers';
import { accessSamples } from '../access/registry';
import { listInputFields, procedures, replaceField, type InputField } from './input-fields';
import { generateMutations, type Mutation } from './mutations';

const server = setUpServer();

let foreignIds: string[];
beforeAll(async () => {
  const { buildingId, manager, addRoom } = await insertTestBuilding(server);
  foreignIds = [buildingId, manager.id, (await addRoom()).id, await uploadPhoto(manager)];
});

/** A URL holds only text, and cannot encode an unpaired surrogate. */
function convertToUrlText(value: unknown) {
  if (Array.isArray(value)) return value.map(convertToUrlText);
  return typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value);
}

async function sendRequest(caller: ApiClient, name, input: object) {
  const endpoint = endpoints[name];
  const entries = Object.entries(input).map(([key, value]) => {
    const isJsonField =
      hasRequestBody(endpoint) && !endpoint.bodyType && !endpoint.path.includes(`:${key}`);
    return [key, isJsonField ? value : convertToUrlText(value)];
  });
  const config = await accessSamples[name].createRequestConfig?.();
  const response = await caller.send(name, Object.fromEntries(entries), {
    ...config,
    paramsSerializer: { indexes: null },
  });
  return response.status;
}

/** Creates the records of the call's access sample. `sendMutation` returns the status. */
async function prepareCall(name: string) {
  const { allowed, createInput } = accessSamples[name];
  const building = await insertTestBuilding(server);
  const caller = await createPermittedCaller(server, building.buildingId, allowed);
  const input = await createInput({ ...building, server, caller });
  const connection = name in socketCommands && (await connectSocket(server, caller));

  async function sendMutation({ path, value }: Mutation) {
    const mutatedInput = replaceField(input, path, value);
    if (!connection) return sendRequest(caller, name, mutatedInput);
    const { code, message } = await connection.socket.emitWithAck(name, mutatedInput);
    return code ? new ApiError(code, message).status : 200;
  }
  return { input, sendMutation };
}

const OVERSIZED_TEXT = 'x'.repeat(MAX_CSV_BYTES + 1);

function hasSizeLimit(name: string, { path, schema }: InputField) {
  if (schema.type === 'array') return 'maxItems' in schema;
  const { error } = procedures[name].input.safeParse(replaceField({}, path, OVERSIZED_TEXT));
  return error?.issues.some((issue) => isDeepStrictEqual(issue.path, path));
}

const namesWithInput = Object.keys(procedures).filter((name) => listInputFields(name).length > 0);

test('every text and list in an input has a size limit', () => {
  // An upload is limited while its body is read.
  const namesWithoutUpload = namesWithInput.filter((name) => !endpoints[name]?.bodyType);
  const unlimitedFields = namesWithoutUpload.flatMap((name) =>
    listInputFields(name)
      .filter((field) => !hasSizeLimit(name, field))
      .map(({ path }) => `${name} ${path.join('.')}`),
  );

  expect(unlimitedFields).toEqual([]);
});

test.each(namesWithInput)('%s answers odd field values without a server error', async (name) => {
  let call = await prepareCall(name);
  let hasChangedRecords = false;
  const failures: string[] = [];

  for (const mutation of generateMutations(name, call.input, foreignIds)) {
    let status = await call.sendMutation(mutation);
    // An earlier success, such as a deletion, can be the cause of this refusal.
    if (hasChangedRecords && [401, 403, 404, 409, 429].includes(status)) {
      call = await prepareCall(name);
      hasChangedRecords = false;
      status = await call.sendMutation(mutation);
    }
    hasChangedRecords ||= status < 300 && endpoints[name]?.method !== 'GET';
    if (status >= 500) {
      failures.push(inspect(mutation, { maxStringLength: 100, breakLength: Infinity }));
    }
  }

  expect(failures).toEqual([]);
});
