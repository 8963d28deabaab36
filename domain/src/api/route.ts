import type { z } from 'zod';

export type Role = 'practitioner' | 'patient' | 'platform' | 'office';

/** The contract of one HTTP route. The server validates with it and the app is typed by it. */
export type Route = {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Express syntax, such as `/bookings/:id`. */
  path: string;
  summary: string;
  /** The roles that may call the route. An empty list makes it public. */
  roles: readonly Role[];
  query?: z.ZodType;
  /** The JSON body, or the text parts of a multipart upload. */
  body?: z.ZodType;
  /** The request is multipart and has a part named `file`. */
  isUpload?: true;
  acceptsIdempotencyKey?: true;
  /** The schema of a JSON reply, or the media type of any other reply. */
  reply: z.ZodType | string;
};

/** Keeps the literal types of `route`, from which params, caller and reply are inferred. */
export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type ParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<R extends Route> = Record<ParamName<R['path']>, string>;

export type RouteReply<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : string;

/** What a client supplies to call a route. */
export type RouteRequest<R extends Route> = ([ParamName<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<R> }) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : { body?: undefined }) & {
    query?: R extends { query: z.ZodType } ? z.input<R['query']> : undefined;
    idempotencyKey?: R extends { acceptsIdempotencyKey: true } ? string : undefined;
  };

/** `GET /bookings/:id` */
export function getRouteName({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path}`;
}

export function buildPath(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
