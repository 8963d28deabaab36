import type { Route, RouteParams } from '@loupe/domain/api/route';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';

import { isAuditedRoute, runAuditedRequest } from '../audit/requests';
import { authenticateRequest, type Caller } from '../auth/authenticate';
import type { Context } from '../context';
import { idempotencyKeySchema } from './idempotency';
import { readUpload, type Upload } from './upload';
import { parseInput } from './validation';

const MAX_JSON_BODY_SIZE = '512kb';

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_SIZE }));

/** An authenticated and validated request, typed by its route. */
type EndpointInput<R extends Route> = {
  caller: Extract<Caller, { role: R['roles'][number] }>;
  params: RouteParams<R>;
  query: z.output<R['query']>;
  body: z.output<R['body']>;
  upload: R extends { isUpload: true } ? Upload : undefined;
  idempotencyKey: string | undefined;
  request: Request;
};

/** A route whose reply is not JSON returns a function that writes the response. */
export type ResponseWriter = (response: Response) => void | Promise<void>;

type EndpointOutput<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : ResponseWriter;

export type Endpoint = { route: Route; createHandler: (context: Context) => RequestHandler };

export function implementRoute<R extends Route>(
  route: R,
  handleRequest: (
    context: Context,
    input: EndpointInput<R>,
  ) => EndpointOutput<R> | Promise<EndpointOutput<R>>,
): Endpoint {
  const isAudited = isAuditedRoute(route);
  return {
    route,
    createHandler: (context) => async (request, response) => {
      const input = await readInput(context, route, request, response);
      const { caller, params } = input;
      const runHandler = () => handleRequest(context, input as EndpointInput<R>);
      const output = await (isAudited && caller
        ? runAuditedRequest(context, { route, caller, params }, runHandler)
        : runHandler());
      if (typeof route.reply === 'string') await (output as ResponseWriter)(response);
      else response.json(output);
    },
  };
}

async function readInput(context: Context, route: Route, request: Request, response: Response) {
  // Authentication comes first, so that the body of an unknown caller is never buffered.
  const caller = route.roles.length > 0 && authenticateRequest(context, request, route.roles);
  const upload = route.isUpload && (await readUpload(request, response));
  if (route.body && !route.isUpload) await readJsonBody(request, response);
  return {
    caller,
    params: request.params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    upload,
    idempotencyKey:
      route.acceptsIdempotencyKey &&
      parseInput(idempotencyKeySchema, request.get('Idempotency-Key')),
    request,
  };
}
