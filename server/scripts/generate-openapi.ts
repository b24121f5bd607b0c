import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../src/http/openapi.ts';
import { listRoutes } from '../src/routes.ts';

const document = buildOpenApiDocument(listRoutes());
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
