import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { expect, test } from 'vitest';
import { renderOpenApiDocument } from '../../server/scripts/openapi';

const documentText = renderOpenApiDocument();
const { paths } = JSON.parse(documentText);

test('docs/openapi.json is current', () => {
  const committedText = readFileSync(resolveProjectPath('docs/openapi.json'), 'utf8');

  expect(committedText === documentText, 'Run `npm run openapi`').toBe(true);
});

test('declares every path parameter', () => {
  for (const [path, operations] of Object.entries<object>(paths)) {
    const expected = new Set(path.match(/(?<={)\w+/g));
    for (const { parameters } of Object.values(operations)) {
      const pathParameters = parameters.filter((parameter) => parameter.in === 'path');
      expect(new Set(pathParameters.map(({ name }) => name)), path).toEqual(expected);
    }
  }
});

test('describes an instant as the string on the wire', () => {
  const { schema } = paths['/bookings'].post.requestBody.content['application/json'];

  expect(schema.properties.start).toMatchObject({ type: 'string', format: 'date-time' });
});

test('describes a query parameter that has a default as optional', () => {
  expect(paths['/buildings/{buildingId}/availability'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'minCapacity', in: 'query', required: false }),
  );
});

test('lists error codes under their status', () => {
  const { responses } = paths['/bookings'].post;

  expect(responses[409].description).toContain('parking_limit');
  expect(responses[403].description).toContain('not_member');
});
