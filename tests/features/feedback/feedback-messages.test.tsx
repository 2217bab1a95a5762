import { screen, waitFor } from '@testing-library/react-native';

import { seedFeedbackMessages } from '@dev/sample-data/feedback';
import { fillField, findControl, launchApp, pressControl } from '@tests/support';
import {
  answerInvalid,
  answerRateLimited,
  answerUnavailable,
  openFeedback,
  recordFeedbackPosts,
  sendFeedback,
} from '@tests/support/feedback';

const TEXT = 'My town is missing from the city list';

async function sendWhileOffline() {
  const app = await openFeedback();
  await app.setOnline(false);
  await sendFeedback(TEXT);
  await screen.findByText('Saved to send later');
  return app;
}

describe('a message written offline', () => {
  test('is sent on reconnect', async () => {
    const posts = recordFeedbackPosts();
    const app = await sendWhileOffline();

    await app.setOnline(true);

    expect(await findControl('Sent')).toHaveAccessibleName(/Suggestion · Today, 9:41\sAM, My town/);
    expect(posts).toMatchObject([{ text: TEXT }]);
  });

  test('is sent after a restart, without opening Feedback', async () => {
    const posts = recordFeedbackPosts();
    const app = await sendWhileOffline();
    await screen.unmount();
    await app.setOnline(true);

    await launchApp(app);

    await waitFor(() => expect(posts).toMatchObject([{ text: TEXT }]));
  });

  test('is counted in the More row until it is sent', async () => {
    recordFeedbackPosts();
    const app = await sendWhileOffline();
    await pressControl('Back');
    expect(await screen.findByText('1 waiting')).toBeVisible();

    await app.setOnline(true);

    await waitFor(() => expect(screen.queryByText('1 waiting')).toBeNull());
  });

  test('is not sent after Delete', async () => {
    const posts = recordFeedbackPosts();
    const app = await sendWhileOffline();
    await pressControl('Waiting');
    await pressControl('Delete');

    await app.setOnline(true);
    await sendFeedback('A later message');

    await findControl('Sent');
    expect(posts).toMatchObject([{ text: 'A later message' }]);
  });

  test('is sent after Delete and Undo', async () => {
    const posts = recordFeedbackPosts();
    const app = await sendWhileOffline();
    await pressControl('Waiting');
    await pressControl('Delete');
    await app.setOnline(true);

    await pressControl('Undo');

    await findControl('Sent');
    expect(posts).toMatchObject([{ text: TEXT }]);
  });
});

describe('Send now', () => {
  async function openWaitingMessage(...resolvers) {
    recordFeedbackPosts(...resolvers);
    await openFeedback();
    await sendFeedback(TEXT);
    await pressControl('Waiting');
  }

  test('sends a waiting message', async () => {
    await openWaitingMessage(answerUnavailable);

    await pressControl('Send now');

    expect(await screen.findByText('Thank you', {}, { timeout: 4000 })).toBeOnTheScreen();
  });

  test('reports another failure', async () => {
    await openWaitingMessage(answerUnavailable, answerUnavailable);

    await pressControl('Send now');

    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't send it just now. It's still saved.");
  });

  test('is disabled during Retry-After, whose end is shown', async () => {
    await openWaitingMessage(answerRateLimited);

    expect(await findControl('Send now')).toBeDisabled();
    expect(screen.getAllByText(/try yours again by 9:43\sAM/)).not.toHaveLength(0);
  });
});

describe('a rejected message', () => {
  const seeds = [seedFeedbackMessages([{ text: TEXT, state: 'rejected' }])];

  test('stays counted in the More row', async () => {
    await openFeedback({ seeds });

    await pressControl('Back');

    expect(await screen.findByText('1 waiting')).toBeVisible();
  });

  test('is replaced by its edit, under a new id', async () => {
    const posts = recordFeedbackPosts(answerInvalid);
    await openFeedback();
    await sendFeedback(TEXT);

    await pressControl('Edit');
    await sendFeedback('An edited message');

    await findControl('Sent');
    expect(posts[1].text).toBe('An edited message');
    expect(posts[1].id).not.toBe(posts[0].id);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('keeps an unfinished edit apart from the draft', async () => {
    await openFeedback({ seeds });
    await fillField('Your message', 'A new draft');
    await pressControl('Not sent');
    await pressControl('Edit');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(TEXT);

    await fillField('Your message', 'An unfinished edit');
    await pressControl('Finish later');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('A new draft');
    expect(await findControl('Not sent')).toHaveAccessibleName(/An unfinished edit/);
  });
});
