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

/** Returns the schemas with an `id` that the routes' requests and responses contain at any depth. */
function listNamedSchemas(routes: Route[]): z.ZodType[] {
  const namedSchemas = new Set<z.ZodType>();
  const rootSchemas = routes.flatMap((route) => [
    route.query,
    route.body,
    route.kind === 'json' ? route.response : undefined,
  ]);
  for (const rootSchema of rootSchemas.filter((schema) => schema !== undefined)) {
    z.toJSONSchema(rootSchema, {
      unrepresentable: 'any',
      override({ zodSchema }) {
        if (zodSchema instanceof z.ZodType && zodSchema.meta()?.id) namedSchemas.add(zodSchema);
      },
    });
  }
  return [...namedSchemas];
}

function buildOpenApiDocument(routes: Route[]) {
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
  // A component takes the form of its first use, so one that is first used with .nullable() would include null.
  return new OpenApiGeneratorV31([...listNamedSchemas(routes), ...registry.definitions]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tailstead API', version: '1.0.0' },
    servers: [{ url: '/api' }],
  });
}

const nullableReferenceSchema = z.object({
  allOf: z.tuple([
    z.object({ $ref: z.string() }),
    z.object({ type: z.tuple([z.string(), z.literal('null')]) }),
  ]),
});

/** The generator writes a nullable reference as an `allOf`, which null can never satisfy. */
function correctNullableReference(_key: string, value: unknown): unknown {
  const { data } = nullableReferenceSchema.safeParse(value);
  return data ? { anyOf: [data.allOf[0], { type: 'null' }] } : value;
}

export function renderOpenApiJson(routes: Route[]): string {
  return `${JSON.stringify(buildOpenApiDocument(routes), correctNullableReference, 2)}\n`;
}
