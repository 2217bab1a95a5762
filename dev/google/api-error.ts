import { HttpResponse } from 'msw';

/** Builds a response in the error format of the Google Calendar API. */
export function buildErrorResponse(status: number, reason: string, message = reason): Response {
  const error = { code: status, message, errors: [{ domain: 'global', reason, message }] };
  return HttpResponse.json({ error }, { status });
}

export class ApiError extends Error {
  readonly status: number;
  readonly reason: string;

  constructor(status: number, reason: string, message: string) {
    super(message);
    this.status = status;
    this.reason = reason;
  }
}
