import type { Route } from '@playwright/test';

import { seedSampleFeedback } from '@dev/sample-data/feedback';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

type Outcome = { status: 'queued' | 'sending' | 'sent' | 'rejected'; answerPost: (route: Route) => unknown };

const OUTCOMES = {
  sent: { status: 'sent', answerPost: (route) => route.continue() },
  sending: { status: 'sending', answerPost: () => undefined },
  waiting: { status: 'queued', answerPost: (route) => route.fulfill({ status: 502, json: { error: 'unavailable' } }) },
  paused: {
    status: 'queued',
    answerPost: (route) => route.fulfill({ status: 429, headers: { 'Retry-After': '540' } }),
  },
  rejected: {
    status: 'rejected',
    answerPost: (route) => route.fulfill({ status: 400, json: { error: 'invalid_input' } }),
  },
} satisfies Record<string, Outcome>;

const seeds = [seedSampleFeedback];

async function fillForm({ getControl, t }: PreviewApp, text: string, replyEmail: string): Promise<void> {
  await getControl(t('feedback.form.replyEmail'), 'textbox').fill(replyEmail);
  await getControl(t('feedback.form.text'), 'textbox').fill(text);
}

async function sendMessage(app: PreviewApp, { status, answerPost }: Outcome): Promise<void> {
  await app.page.route('**/feedback', answerPost);
  await app.openFromMore('feedback');
  await app.pressControl(app.t('feedback.categories.problem'), 'tab');
  await fillForm(app, 'My town is missing from the city list. It is Swamimalai, near Kumbakonam.', 'meena@example.com');
  await app.pressControl(app.t('feedback.form.send'));
  await app.getControl(app.t(`feedback.statuses.${status}`)).waitFor();
}

captureScreen('feedback', { isMainScreen: true, seeds }, async (app) => {
  await app.page.evaluate(() => window.standIns.connectivity.setOnline(false));
  await sendMessage(app, OUTCOMES.waiting);
  await app.pressControl(app.t('feedback.confirmation.writeAnother'));
  await fillForm(app, 'Please show the Tamil month and date under each day of the calendar.', '');
});

captureScreen('feedback-empty', {}, ({ openFromMore }) => openFromMore('feedback'));

captureScreen('feedback-invalid', {}, async (app) => {
  await app.openFromMore('feedback');
  await fillForm(app, 'Hello', 'meena@example');
  await app.pressControl(app.t('feedback.form.send'));
});

captureScreen('feedback-too-long', {}, async (app) => {
  await app.openFromMore('feedback');
  await fillForm(app, 'Please add my town to the city list. '.repeat(56), '');
});

for (const [name, outcome] of Object.entries(OUTCOMES)) {
  captureScreen(`feedback-confirmation-${name}`, { seeds }, (app) => sendMessage(app, outcome));

  captureScreen(`feedback-message-${name}`, {}, async (app) => {
    await sendMessage(app, outcome);
    await app.pressControl(app.t(`feedback.statuses.${outcome.status}`));
  });
}

captureScreen('feedback-send-now-failed', {}, async (app) => {
  await sendMessage(app, OUTCOMES.waiting);
  await app.pressControl(app.t('feedback.statuses.queued'));
  await app.pressControl(app.t('feedback.messages.sendNow'));
});

captureScreen('feedback-edit', {}, async (app) => {
  await sendMessage(app, OUTCOMES.rejected);
  await app.pressControl(app.t('common.edit'));
});

captureScreen('feedback-deleted', { seeds }, async (app) => {
  await sendMessage(app, OUTCOMES.waiting);
  await app.pressControl(app.t('feedback.statuses.queued'));
  await app.pressControl(app.t('common.delete'));
});

captureScreen('feedback-waiting-count', {}, async (app) => {
  await sendMessage(app, OUTCOMES.waiting);
  await app.pressControl(app.t('common.back'));
});
