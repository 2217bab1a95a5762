import express from 'express';
import { onTestFinished } from 'vitest';

import { startHttpServer } from '@/http/listen';

/** Starts a provider for the current test. `handleRequest` is an Express handler; `requests` records its calls. */
export async function startFakeUpstream(handleRequest) {
  const requests = [];
  const server = await startHttpServer(
    express().use((request, response) => {
      requests.push(request);
      return handleRequest(request, response);
    }),
  );
  onTestFinished(server.stop);
  return { url: `${server.url}/v1`, requests };
}

export function respondWithJson(body, status = 200) {
  return (_request, response) => response.status(status).json(body);
}
