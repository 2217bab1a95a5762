import { HttpResponse } from 'msw';

/** Returns the body of an event that another Google client inserts. */
export function buildGoogleEvent(overrides = {}) {
  const start = { dateTime: '2027-01-20T16:00:00+05:30' };
  const end = { dateTime: '2027-01-20T17:00:00+05:30' };
  return { summary: 'Team meeting', start, end, ...overrides };
}

/** Calls `interceptor` for the next request of `operation`, after skipping `skipCount` of them. */
export function interceptOnce(google, operation, interceptor, { skipCount = 0 } = {}) {
  let matchCount = 0;
  google.setInterceptor((request, respond) =>
    request.operation === operation && matchCount++ === skipCount ? interceptor(respond) : respond(),
  );
}

/** Applies the request and drops the connection before the response. */
export function loseResponse(respond) {
  respond();
  return HttpResponse.error();
}
