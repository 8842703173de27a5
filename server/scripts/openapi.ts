import { endpoints } from '@lintel/core/contract/api';
import { hasRequestBody, type Access, type Endpoint } from '@lintel/core/contract/endpoint';
import { ApiError, type ErrorCode } from '@lintel/core/contract/errors';
import { fileResponseSchema, fileUploadSchema } from '@lintel/core/contract/schemas';
import { z } from 'zod';
import serverPackage from '../package.json' with { type: 'json' };

type JsonSchema = z.core.JSONSchema.JSONSchema;

const JSON_TYPE = 'application/json';

const USER_ERROR_CODES: ErrorCode[] = ['signed_out', 'deletion_pending'];
const MEMBER_ERROR_CODES: ErrorCode[] = [...USER_ERROR_CODES, 'membership_pending', 'not_member'];

const ACCESS_ERROR_CODES: Record<Access, ErrorCode[]> = {
  public: [],
  session: ['signed_out'],
  user: USER_ERROR_CODES,
  member: MEMBER_ERROR_CODES,
  manager: [...MEMBER_ERROR_CODES, 'manager_only'],
};

const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Describes the JSON on the wire, which is every contract schema's input side. */
function convertSchema(schema: z.ZodType): JsonSchema {
  const jsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema: node }) => {
      if (Object.is(zodSchema, fileUploadSchema)) {
        Object.assign(node, { type: 'string', format: 'binary' });
      }
      // zod spells each format out again as a long pattern.
      if (node.format) delete node.pattern;
    },
  });
  return { ...jsonSchema, $schema: undefined };
}

function describeInput(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = convertSchema(endpoint.input);
  const pathSegments = endpoint.path.split(/[/.]/);
  const parameters: object[] = [];
  const bodyProperties: typeof properties = {};
  for (const [name, schema] of Object.entries(properties)) {
    if (pathSegments.includes(`:${name}`)) {
      parameters.push({ name, in: 'path', required: true, schema });
    } else if (endpoint.bodyType === 'text/csv' ? name === 'csv' : hasRequestBody(endpoint)) {
      bodyProperties[name] = schema;
    } else parameters.push({ name, in: 'query', required: required.includes(name), schema });
  }
  if (Object.keys(bodyProperties).length === 0) return { parameters };

  const requiredFields = required.filter((name) => name in bodyProperties);
  const schema =
    endpoint.bodyType === 'text/csv'
      ? bodyProperties.csv
      : { type: 'object', properties: bodyProperties, required: requiredFields };
  const content = { [endpoint.bodyType ?? JSON_TYPE]: { schema } };
  return { parameters, requestBody: { required: requiredFields.length > 0, content } };
}

function listErrorCodes(endpoint: Endpoint): Set<ErrorCode> {
  const codes = new Set<ErrorCode>(['invalid_input', ...ACCESS_ERROR_CODES[endpoint.access]]);
  if (endpoint.scopeField) codes.add('not_found');
  if (endpoint.carriesRefreshToken) codes.add('forbidden_origin');
  for (const code of endpoint.errors ?? []) codes.add(code as ErrorCode);
  return codes;
}

function describeResponses(endpoint: Endpoint): object {
  const content =
    endpoint.output === fileResponseSchema
      ? { '*/*': {} }
      : { [JSON_TYPE]: { schema: convertSchema(endpoint.output) } };
  const responses: Record<number, object> = {
    [endpoint.status ?? 200]: { description: 'Success', content },
  };

  const errors = [...listErrorCodes(endpoint)].map((code) => new ApiError(code, code));
  for (const { status } of errors) {
    const codes = errors.filter((error) => error.status === status).map(({ code }) => code);
    responses[status] = {
      description: codes.join(', '),
      content: { [JSON_TYPE]: { schema: { $ref: '#/components/schemas/Error' } } },
    };
  }
  return responses;
}

/** The text of docs/openapi.json. */
export function renderOpenApiDocument(): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] ??= {};
    paths[path][endpoint.method.toLowerCase()] = {
      operationId,
      summary: endpoint.summary,
      'x-access': endpoint.access,
      security: endpoint.access === 'public' ? [] : undefined,
      ...describeInput(endpoint),
      responses: describeResponses(endpoint),
    };
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Lintel API', version: serverPackage.version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: convertSchema(errorSchema) },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
