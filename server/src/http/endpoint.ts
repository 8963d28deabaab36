import type { Route, RouteParams } from '@loupe/domain/api/route';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';

import { isAuditedRoute, runAuditedRequest } from '../audit/requests';
import { authenticateRequest, type Caller } from '../auth/authenticate';
import type { Context } from '../context';
import { idempotencyKeySchema } from './idempotency';
import { readUpload, type Upload } from './upload';
import { createUploadLimiter } from './upload-limit';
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

export type ResponseWriter = (response: Response) => void | Promise<void>;

/** A route whose reply is not JSON returns its text, or a function that writes the response. */
type EndpointOutput<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : string | ResponseWriter;

export type Endpoint = { route: Route; createHandler: (context: Context) => RequestHandler };

export function implementRoute<R extends Route>(
  route: R,
  handleRequest: (
    context: Context,
    input: EndpointInput<R>,
  ) => EndpointOutput<R> | Promise<EndpointOutput<R>>,
): Endpoint {
  const isAudited = isAuditedRoute(route);

  async function serveRequest(
    context: Context,
    caller: Caller | undefined,
    request: Request,
    response: Response,
  ): Promise<void> {
    const input = { caller, ...(await readInput(route, request, response)) };
    const runHandler = () => handleRequest(context, input as EndpointInput<R>);
    const output = await (isAudited && caller
      ? runAuditedRequest(context, { route, caller, params: input.params }, runHandler)
      : runHandler());
    if (typeof route.reply !== 'string') response.json(output);
    else if (typeof output === 'string') response.type(route.reply).send(output);
    else await (output as ResponseWriter)(response);
  }

  function createHandler(context: Context): RequestHandler {
    const runUpload = route.isUpload && createUploadLimiter();
    return (request, response) => {
      if (route.roles.length === 0) return serveRequest(context, undefined, request, response);
      // Authentication comes first, so that the body of an unknown caller is never buffered.
      const caller = authenticateRequest(context, request, route.roles);
      return runUpload && 'id' in caller
        ? runUpload(caller, () => serveRequest(context, caller, request, response))
        : serveRequest(context, caller, request, response);
    };
  }

  return { route, createHandler };
}

async function readInput(route: Route, request: Request, response: Response) {
  const upload = route.isUpload && (await readUpload(request, response));
  if (route.body && !route.isUpload) await readJsonBody(request, response);
  return {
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
