import type { Readable } from 'node:stream';
import type { RequestHandler } from 'express';
import type { z } from 'zod';
import type { Dependencies, RequestContext } from '../context.ts';
import type { Permission } from '../modules/users/permissions.ts';

/** A permission, a list of which any one suffices, or 'public' for a route that needs no session. */
type Access = Permission | readonly Permission[] | 'public';

type PathParams<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface Download {
  fileName: string;
  contentType: string;
  /** A `filePath` is served with support for range requests. */
  content: Buffer | Readable | { filePath: string };
  /** Lets a browser display the content. Never set it for a type that can run script. */
  isInline?: boolean;
  /** Lets the client cache the content indefinitely. */
  isImmutable?: boolean;
}

interface RouteContract<
  Path extends string,
  RouteAccess extends Access,
  Query,
  Body,
  HasUpload extends boolean,
> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: Path;
  permission: RouteAccess;
  query?: Query;
  /** With `hasUpload`, the schema of the multipart text fields. */
  body?: Body;
  /** Accepts a multipart body with one part named `file`. */
  hasUpload?: HasUpload;
  /** Keeps a write available while the subscription is read-only. */
  isAllowedWhenReadOnly?: boolean;
  /** Creates middleware that runs after the body is read, such as rate limiters. */
  createMiddleware?: () => RequestHandler[];
}

interface RouteInput<
  Path extends string,
  RouteAccess extends Access,
  Query,
  Body,
  HasUpload extends boolean,
> {
  context: RouteAccess extends 'public' ? Dependencies : RequestContext;
  params: PathParams<Path>;
  query: z.output<Query>;
  body: z.output<Body>;
  file: HasUpload extends true ? UploadedFile : undefined;
}

interface JsonHandlers<Input, Response, Prepared> {
  /** Fields absent from this schema are removed from the response. Without a schema the route returns 204. */
  response?: Response;
  /** Overrides 201 for a POST that creates no resource. */
  status?: 200;
  /** Does the asynchronous work (hashing, rendering, writing files) before the transaction starts. */
  prepare?(input: Input): Promise<Prepared>;
  /** Synchronous. For every method but GET it runs in one immediate transaction. */
  handler(input: Input & { prepared: Prepared }): z.input<Response>;
  /** Reverts the side effects of `prepare` when the transaction fails. */
  rollback?(input: Input & { prepared: Prepared }): Promise<void>;
}

interface DownloadHandler<Input> {
  handler(input: Input): Download | Promise<Download>;
}

export type UntypedRouteInput = RouteInput<string, Access, z.ZodType, z.ZodType, boolean>;
type UntypedContract = RouteContract<string, Access, z.ZodObject, z.ZodType, boolean>;

export type JsonRoute = UntypedContract &
  JsonHandlers<UntypedRouteInput, z.ZodType, unknown> & { kind: 'json' };
export type DownloadRoute = UntypedContract & DownloadHandler<UntypedRouteInput> & { kind: 'download' };
export type Route = JsonRoute | DownloadRoute;

/** Collects route definitions. The router, the OpenAPI document and the guard tests all read `routes`. */
export class Api {
  readonly routes: Route[] = [];

  defineRoute<
    Path extends string,
    RouteAccess extends Access,
    Query extends z.ZodObject,
    Body extends z.ZodType,
    Response extends z.ZodType = z.ZodVoid,
    HasUpload extends boolean = false,
    Prepared = undefined,
  >(
    definition: RouteContract<Path, RouteAccess, Query, Body, HasUpload> &
      JsonHandlers<RouteInput<Path, RouteAccess, Query, Body, HasUpload>, Response, Prepared>,
  ): void {
    this.routes.push({ ...definition, kind: 'json' } as JsonRoute);
  }

  defineDownloadRoute<Path extends string, RouteAccess extends Access, Query extends z.ZodObject>(
    definition: Pick<
      RouteContract<Path, RouteAccess, Query, never, false>,
      'operationId' | 'path' | 'permission' | 'query'
    > &
      DownloadHandler<RouteInput<Path, RouteAccess, Query, z.ZodType, false>>,
  ): void {
    this.routes.push({ ...definition, method: 'get', kind: 'download' } as DownloadRoute);
  }
}

export function getSuccessStatus(route: JsonRoute): number {
  if (!route.response) return 204;
  return route.status ?? (route.method === 'post' ? 201 : 200);
}
