import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { FEEDBACK_ROUTES } from '@/feedback/routes';
import { FEED_ROUTES } from '@/feeds/routes';
import { HEALTH_ROUTES } from '@/health/routes';
import { ERROR_STATUSES } from '@/http/errors';
import type { RouteContract } from '@/http/route';

const ROUTES: RouteContract[] = [...HEALTH_ROUTES, ...FEEDBACK_ROUTES, ...FEED_ROUTES];

function describeResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

function describeRoute(contract: RouteContract): RouteConfig {
  const { method, path, operationId, summary, status = 200 } = contract;
  const { params, query, body } = contract.request.shape;
  const responses = { [status]: describeResponse('Success', contract.response) };
  for (const code of contract.errors) {
    responses[ERROR_STATUSES[code]] = describeResponse(code, z.object({ error: z.literal(code) }));
  }
  const requestBody = body && { required: true, content: { 'application/json': { schema: body } } };
  return { method, path, operationId, summary, request: { params, query, body: requestBody }, responses };
}

/** Returns the content of openapi.json. */
export function generateOpenApiJson(): string {
  const generator = new OpenApiGeneratorV31(ROUTES.map((route) => ({ type: 'route', route: describeRoute(route) })));
  const document = generator.generateDocument({ openapi: '3.1.0', info: { title: 'Udaya API', version: '1.0.0' } });
  return `${JSON.stringify(document, null, 2)}\n`;
}
