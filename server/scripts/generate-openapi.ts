import { writeFileSync } from 'node:fs';
import { renderOpenApiDocument } from './openapi';

writeFileSync(new URL('../../docs/openapi.json', import.meta.url), renderOpenApiDocument());
