import { Router, type Request, type RequestHandler } from 'express';
import type { Dependencies, RequestContext } from '../context.ts';
import { runInTransaction } from '../db/connection.ts';
import { authoriseRequest } from './authorisation.ts';
import { compressDownload, sendDownload } from './downloads.ts';
import { NotFoundError, ValidationError } from './errors.ts';
import { runIdempotently, type SaveResponse } from './idempotency.ts';
import { sendJson } from './json-response.ts';
import { readJsonBody, readMultipartBody } from './request-body.ts';
import { getSuccessStatus, type JsonRoute, type Route, type UntypedRouteInput } from './route.ts';
import { parseInput, parseResponse } from './validation.ts';

/** A repeated GET or PUT succeeds by itself. A repeated PATCH would be stale, and a repeated DELETE not found. */
const REPLAYED_METHODS: Route['method'][] = ['post', 'patch', 'delete'];

/** React Native's FormData percent-encodes a file name. A browser sends it as it is, also with a bare "%". */
function decodeFileName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

function parseRouteInput(route: Route, context: Dependencies, request: Request): UntypedRouteInput {
  if (route.hasUpload && !request.file) throw new ValidationError({ file: 'Choose a file' });
  return {
    context,
    params: request.params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    file: request.file && { name: decodeFileName(request.file.originalname), content: request.file.buffer },
  };
}

async function runJsonRoute(
  route: JsonRoute,
  input: UntypedRouteInput,
  saveResponse?: SaveResponse,
): Promise<unknown> {
  const preparedInput = { ...input, prepared: route.prepare && (await route.prepare(input)) };
  const runHandler = () => {
    const result = route.handler(preparedInput);
    const responseBody = route.response && parseResponse(route.response, result);
    saveResponse?.(responseBody);
    return responseBody;
  };
  try {
    return route.method === 'get' ? runHandler() : runInTransaction(input.context.db, runHandler);
  } catch (error) {
    await route.rollback?.(preparedInput);
    throw error;
  }
}

function createRouteHandlers(dependencies: Dependencies, route: Route): RequestHandler[] {
  const authorise = (request: Request): RequestContext | undefined =>
    route.permission === 'public'
      ? undefined
      : authoriseRequest(dependencies, route, [route.permission].flat(), request);

  // Refuses an unauthorised request before its body is buffered.
  const readBody: RequestHandler = (request, response, next) => {
    if (route.method === 'get') return next();
    authorise(request);
    return (route.hasUpload ? readMultipartBody : readJsonBody)(request, response, next);
  };

  const sendResponse: RequestHandler = async (request, response) => {
    // The context is loaded after the body arrives, so the handler sees the current user and organisation.
    const context = authorise(request);
    const input = parseRouteInput(route, context ?? dependencies, request);
    response.set('Cache-Control', 'no-store');
    if (route.kind === 'download') return sendDownload(response, await route.handler(input));

    const key = REPLAYED_METHODS.includes(route.method) ? request.get('Idempotency-Key') : undefined;
    const responseBody =
      context && key
        ? await runIdempotently(
            context,
            { key, method: route.method, path: request.path, body: input.body, file: input.file },
            (saveResponse) => runJsonRoute(route, input, saveResponse),
          )
        : await runJsonRoute(route, input);
    sendJson(response.status(getSuccessStatus(route)), responseBody);
  };

  if (route.kind === 'download') return [compressDownload, sendResponse];
  return [readBody, ...(route.createMiddleware?.() ?? []), sendResponse];
}

const rejectUnknownPath: RequestHandler = () => {
  throw new NotFoundError();
};

function getFirstSegment(path: string): string | undefined {
  return path.toLowerCase().split('/')[1];
}

/** Express tests a router's paths one by one, so each first path segment has a router of its own. */
export function createApiRouter(dependencies: Dependencies, routes: Route[]): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  // A literal path such as /animals/counts must be matched before /animals/:id.
  const countParams = (route: Route) => route.path.split(':').length;
  for (const route of routes.toSorted((first, second) => countParams(first) - countParams(second))) {
    const segment = getFirstSegment(route.path);
    const router = routers.get(segment) ?? Router();
    router[route.method](route.path, ...createRouteHandlers(dependencies, route));
    routers.set(segment, router);
  }
  for (const router of routers.values()) router.use(rejectUnknownPath);

  return (request, response, next) => {
    const handleRequest = routers.get(getFirstSegment(request.path)) ?? rejectUnknownPath;
    handleRequest(request, response, next);
  };
}
