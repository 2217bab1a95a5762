import { type Request, type RequestHandler, Router } from 'express';
import type { z } from 'zod';

import { type ErrorCode, HttpError } from './errors';
import { sendJson } from './send-json';

type RequestSchema = z.ZodObject<{ params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType }>;

/** The part of a route that openapi.json describes. */
export type RouteContract<Input extends RequestSchema = RequestSchema, Output extends z.ZodType = z.ZodType> = {
  method: 'get' | 'post';
  /** In OpenAPI syntax, such as `/trains/{number}`. */
  path: string;
  operationId: string;
  summary: string;
  /** An object schema with any of `params`, `query` and `body`. A request that fails it answers 400. */
  request: Input;
  /** The success status; 200 by default. */
  status?: number;
  response: Output;
  /** Sent with every response of the route, errors included. */
  headers?: Record<string, string>;
  errors: ErrorCode[];
};

export type Route<Context> = RouteContract & {
  handleRequest: (request: Request, context: Context) => Promise<object>;
};

/** Joins a contract to its handler, which receives the parsed request and returns the response body. */
export function defineRoute<Input extends RequestSchema, Output extends z.ZodType<object>, Context>(
  contract: RouteContract<Input, Output>,
  handler: (input: z.output<Input>, context: Context) => Promise<z.output<Output>>,
): Route<Context> {
  return {
    ...contract,
    handleRequest(request, context) {
      const input = contract.request.safeParse({
        params: request.params,
        query: request.query,
        body: request.body as unknown,
      });
      if (!input.success) throw new HttpError('invalid_input');
      return handler(input.data, context);
    },
  };
}

/** Mounts `routes` in order, each behind `middleware`, and passes `context` to their handlers. */
export function createRouter<Context>(
  routes: readonly Route<Context>[],
  context: Context,
  middleware: RequestHandler[] = [],
): Router {
  const router = Router();
  for (const { method, path, status = 200, headers = {}, handleRequest } of routes) {
    const setHeaders: RequestHandler = (_request, response, next) => {
      response.set(headers);
      next();
    };
    router[method](path.replace(/\{(\w+)\}/g, ':$1'), setHeaders, ...middleware, async (request, response) => {
      const body = await handleRequest(request, context);
      sendJson(request, response.status(status), body);
    });
  }
  return router;
}
