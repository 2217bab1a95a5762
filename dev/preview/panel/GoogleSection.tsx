import { HttpResponse } from 'msw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HOUR_MS, toInstant, toIsoString, toLocalDate } from '@/domain/time';
import { buildErrorResponse, TEST_ACCOUNT_EMAIL } from '@dev/google';
import type { StandIns } from '@dev/stand-ins';

type Props = { standIns: StandIns };

const FAILURE_RESPONSES = new Map<string, () => Response>([
  ['Network error', () => HttpResponse.error()],
  ['Rate limit', () => buildErrorResponse(429, 'rateLimitExceeded')],
  ['Server error', () => buildErrorResponse(500, 'backendError')],
]);

/** Edits the fake calendar as another Google client does. The app sees a change at its next sync. */
function RemoteEventList({ standIns: { google, clock, device } }: Props): ReactElement {
  const { authorizedEmail } = useStore(google.store);
  const calendar = google.openCalendar(authorizedEmail ?? TEST_ACCOUNT_EMAIL);
  const events = calendar.listActiveEvents().toSorted((first, second) => first.id.localeCompare(second.id));

  function addEvent(): void {
    const timeZone = device.getTimeZone();
    const start = toInstant(`${toLocalDate(clock.getNow(), timeZone)}T16:00`, timeZone);
    calendar.insertEvent({
      summary: 'Team meeting',
      start: { dateTime: toIsoString(start) },
      end: { dateTime: toIsoString(start + HOUR_MS) },
    });
  }

  return (
    <>
      {events.map(({ id, summary }) => (
        <div key={id} className="row">
          <input
            aria-label="Title in Google"
            value={summary ?? ''}
            size={18}
            onChange={({ target }) => calendar.patchEvent(id, { summary: target.value })}
          />
          <button onClick={() => calendar.deleteEvent(id)}>Delete</button>
        </div>
      ))}
      <button onClick={addEvent}>Add an event in Google</button>
    </>
  );
}

export function GoogleSection({ standIns }: Props): ReactElement {
  const { google } = standIns;

  function setSignInAccount(accountEmail: string): void {
    Object.assign(google.auth, { signInResult: { status: 'signedIn', accountEmail } });
  }

  return (
    <section>
      <h2>Google Calendar</h2>
      <label>
        Sign in as
        <select onChange={({ target }) => setSignInAccount(target.value)}>
          <option>{TEST_ACCOUNT_EMAIL}</option>
          <option>arjun@example.com</option>
        </select>
      </label>
      <label>
        Responses
        <select onChange={({ target }) => google.setInterceptor(FAILURE_RESPONSES.get(target.value) ?? null)}>
          {['Normal', ...FAILURE_RESPONSES.keys()].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <div className="row">
        <button onClick={google.auth.revokeAccess}>Revoke access</button>
        <button onClick={google.expireSyncTokens}>Expire sync token</button>
      </div>
      <RemoteEventList standIns={standIns} />
    </section>
  );
}
