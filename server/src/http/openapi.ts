import { OpenAPIRegistry, OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getSuccessStatus, type Route } from './route.ts';
import { errorSchema } from './schemas.ts';

const PATH_PARAMETER = /:(\w+)/g;
const binarySchema = z.string().meta({ format: 'binary' });

function describeRequest(route: Route): RouteConfig['request'] {
  const parameterNames = [...route.path.matchAll(PATH_PARAMETER)].map((match) => match[1]);
  const request = {
    params: z.object(Object.fromEntries(parameterNames.map((name) => [name, z.string()]))),
    query: route.query,
  };
  if (route.hasUpload) {
    const textFields = route.body instanceof z.ZodObject ? route.body.shape : {};
    const schema = z.object({ ...textFields, file: binarySchema });
    return { ...request, body: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  return {
    ...request,
    body: route.body && { required: true, content: { 'application/json': { schema: route.body } } },
  };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.kind === 'download') {
    return {
      200: { description: 'File content', content: { 'application/octet-stream': { schema: binarySchema } } },
    };
  }
  const content = route.response && { 'application/json': { schema: route.response } };
  return { [getSuccessStatus(route)]: { description: 'Success', content } };
}

export function buildOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path.replace(PATH_PARAMETER, '{$1}'),
      description: `Permission: ${[route.permission].flat().join(' or ')}`,
      security: route.permission === 'public' ? [] : [{ session: [] }],
      request: describeRequest(route),
      responses: {
        ...describeSuccess(route),
        '4XX': { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tailstead API', version: '1.0.0' },
    servers: [{ url: '/api' }],
  });
}
