import { endpoints, socketCommands, type EndpointName } from '@lintel/core/contract/api';
import { hasRequestBody, type Endpoint } from '@lintel/core/contract/endpoint';
import { MAX_PAGE_SIZE } from '@lintel/core/contract/schemas';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { insertTestBuilding } from '../../support/deletion';
import type { TestBuilding } from '../../support/factories';
import { createJpeg, uploadFile } from '../../support/media';
import { getOutcome } from '../../support/outcomes';
import { setUpServer } from '../../support/set-up-server';
import { connectSocket } from '../../support/socket-client';
import { procedures } from './input-fields';

const SEED = 20270608;

const server = setUpServer();
let building: TestBuilding;
beforeAll(async () => {
  building = await insertTestBuilding(server);
});

function listBodyFieldNames(name: string) {
  const fieldNames = Object.keys(procedures[name].input.shape);
  return fieldNames.filter((fieldName) => !endpoints[name]?.path.includes(`:${fieldName}`));
}

const jsonEndpointNames = Object.entries<Endpoint>(endpoints)
  .filter(
    ([name, endpoint]) =>
      hasRequestBody(endpoint) && !endpoint.bodyType && listBodyFieldNames(name).length > 0,
  )
  .map(([name]) => name as EndpointName);

/** JSON text in which every field of the call is an array nested `depth` times. */
function createNestedJson(name: string, depth: number) {
  const nestedArray = '['.repeat(depth) + ']'.repeat(depth);
  return `{${listBodyFieldNames(name).map((field) => `"${field}":${nestedArray}`)}}`;
}

test.each([
  ['truncated JSON', 400, () => '{"name":'],
  ['an array', 400, () => '[]'],
  ['a number', 400, () => '1'],
  ['a __proto__ key', 400, () => '{"__proto__":{"role":"manager"}}'],
  ['deeply nested fields', 400, (name: string) => createNestedJson(name, 6000)],
  ['a body over 128 KiB', 413, () => `{"name":"${'x'.repeat(2 ** 17)}"}`],
])('every JSON endpoint answers %s with %i', async (_description, expectedStatus, createBody) => {
  for (const name of jsonEndpointNames) {
    const { statusCode } = await server.http.inject({
      method: endpoints[name].method,
      url: endpoints[name].path.replace(':buildingId', building.buildingId),
      headers: {
        authorization: `Bearer ${building.manager.tokens.accessToken}`,
        'content-type': 'application/json',
      },
      payload: createBody(name),
    });
    expect(statusCode, name).toBe(expectedStatus);
  }
});

test.each(Object.keys(socketCommands))(
  '%s rejects a payload that is not an object',
  async (name) => {
    const { socket } = await connectSocket(server, building.manager);

    for (const payloads of [[], [null], [1], ['text'], [[]], [Buffer.alloc(8)], [1, 2]]) {
      expect(await socket.emitWithAck(name, ...payloads)).toMatchObject({ code: 'invalid_input' });
    }
  },
);

test.each(Object.keys(socketCommands))('%s rejects deeply nested fields', async (name) => {
  const { socket } = await connectSocket(server, building.manager);
  const reply = new Promise((resolve) => socket.io.engine.once('message', resolve));

  // A raw event packet with acknowledgement id 1: the client's encoder would overflow its stack.
  socket.io.engine.send(`21["${name}",${createNestedJson(name, 7000)}]`);

  expect(await reply).toContain('invalid_input');
});

test.each([
  ['application/json', 'createResource'],
  ['text/csv', 'importResources'],
] as const)('an oversized %s body leaves the connection open', async (contentType, name) => {
  const { statusCode, headers } = await server.http.inject({
    method: 'POST',
    url: endpoints[name].path.replace(':buildingId', building.buildingId),
    headers: { 'content-type': contentType },
    payload: 'x'.repeat(3_000_000),
  });

  expect(statusCode).toBe(413);
  expect(headers.connection).not.toBe('close');
});

test('a URL over 16 KiB is answered with too_large', async () => {
  const call = building.manager.call('listBuildings', { cursor: 'x'.repeat(2 ** 14) });

  expect(await getOutcome(call)).toBe('too_large');
});

test('a list with 8,000 wrong items is answered with invalid_input', async () => {
  const call = building.manager.call('requestDeletion', { successors: Array(8000).fill(0) });

  expect(await getOutcome(call)).toBe('invalid_input');
});

test('a body that parses into 30,000 objects is rejected, although its fields are valid', async () => {
  const input = { displayName: 'Ada', unknownField: Array(30_000).fill({}) };

  expect(await getOutcome(building.manager.call('updateProfile', input))).toBe('invalid_input');
});

test('the largest valid body passes the parser and reaches authentication', async () => {
  const successor = { buildingId: building.buildingId, userId: building.manager.id };

  const { statusCode } = await server.http.inject({
    method: 'POST',
    url: endpoints.requestDeletion.path,
    payload: { successors: Array(MAX_PAGE_SIZE).fill(successor) },
  });

  expect(statusCode).toBe(401);
});

test('a socket message over 64 kB closes the connection', async () => {
  const { socket } = await connectSocket(server, building.manager);

  socket.emit('message:send', { text: 'x'.repeat(64_000) });

  await expect.poll(() => socket.connected).toBe(false);
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'a corrupted %s causes no server error',
  async (format) => {
    const image = await sharp(await createJpeg())
      .toFormat(format)
      .toBuffer();

    for (const offset of fc.sample(fc.nat(image.length - 4), {
      seed: SEED,
      numRuns: 8,
      unbiased: true,
    })) {
      const truncatedImage = image.subarray(0, offset);
      const overwrittenImage = Buffer.from(image).fill(0xff, offset, offset + 4);
      for (const content of [truncatedImage, overwrittenImage]) {
        const outcome = await getOutcome(uploadFile(building.manager, 'photo', content));
        expect(outcome).toBeOneOf(['success', 'invalid_input', 'unsupported_type', 'too_large']);
      }
    }
  },
);
