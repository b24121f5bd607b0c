import { writeFileSync } from 'node:fs';
import { renderOpenApiJson } from '../src/http/openapi.ts';
import { listRoutes } from '../src/routes.ts';

writeFileSync(new URL('../openapi.json', import.meta.url), renderOpenApiJson(listRoutes()));
