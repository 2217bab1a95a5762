import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { seedFeedbackMessages } from '@dev/sample-data/feedback';
import { fillField, findControl, openFromMore, pressControl } from '@tests/support';
import { openFeedback, recordFeedbackPosts, sendFeedback } from '@tests/support/feedback';

const TEXT = 'My town is missing from the city list';

test('sends the normalized fields with the language, app version and platform', async () => {
  const posts = recordFeedbackPosts();
  const { appVersion } = await openFeedback();

  await pressControl('Problem', 'tab');
  await fillField('Reply e-mail (optional)', 'meena@example.com ');
  await sendFeedback(` ${TEXT}\n`);

  expect(await screen.findByText('We have your message. Any reply will go to meena@example.com.')).toBeVisible();
  expect(posts).toEqual([
    {
      id: expect.any(String),
      category: 'problem',
      text: TEXT,
      replyEmail: 'meena@example.com',
      language: 'en',
      appVersion,
      platform: 'ios',
    },
  ]);
});

test('counts the trimmed text while the user types', async () => {
  await openFeedback();

  await fillField('Your message', '  நன்றி 🙏 ');

  expect(screen.getByText('7 / 2000')).toBeVisible();
});

test('reports a long text while the user types, without truncating it', async () => {
  await openFeedback();

  await fillField('Your message', 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent('Shorten your message to 2000 characters.');
  expect(screen.getByText('2001 / 2000')).toBeVisible();
});

test.each([
  ['Too short', '', 'Write at least 10 characters.'],
  [TEXT, 'meena@example', 'Enter one address, like you@example.com.'],
])('refuses the text %j with the address %j', async (text, replyEmail, expectedError) => {
  await openFeedback();

  await fillField('Reply e-mail (optional)', replyEmail);
  await sendFeedback(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.queryByText('Your messages')).toBeNull();
});

test('a double tap queues one message', async () => {
  const app = await openFeedback();
  await app.setOnline(false);
  await fillField('Your message', TEXT);
  const sendButton = await findControl('Send');
  let finishWrite;
  jest.spyOn(app.storage, 'setMany').mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));

  await fireEvent.press(sendButton);
  await fireEvent.press(sendButton);
  await act(finishWrite);

  expect(await screen.findAllByRole('button', { name: /^Waiting/ })).toHaveLength(1);
});

test('keeps the form filled after a failed write, and sends it on the next press', async () => {
  const posts = recordFeedbackPosts();
  const { storage } = await openFeedback();
  await fillField('Your message', TEXT);
  storage.setFailure('write');
  await pressControl('Send');
  await screen.findByText(/^Couldn't save/);

  storage.setFailure(null);
  await pressControl('Send');

  await screen.findByText('Thank you');
  expect(posts).toMatchObject([{ text: TEXT }]);
});

test('docks Send above the keyboard', async () => {
  await openFeedback();

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }));

  expect(within(screen.getByTestId('keyboard-dock')).getByRole('button')).toBe(
    screen.getByRole('button', { name: 'Send' }),
  );
});

describe('the draft', () => {
  test.each([
    ['leaving the screen', () => pressControl('Back')],
    ['a restart', (app) => app.restartApp()],
  ])('survives %s', async (_description, leaveScreen) => {
    const app = await openFeedback();
    await pressControl('Problem', 'tab');
    await fillField('Your message', 'My to');
    await fillField('Reply e-mail (optional)', 'meena@');

    await leaveScreen(app);
    await openFromMore('Feedback');

    expect(await findControl('Problem', 'tab')).toBeSelected();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('My to');
    expect(screen.getByLabelText('Reply e-mail (optional)')).toHaveDisplayValue('meena@');
  });

  test('is empty after Send', async () => {
    recordFeedbackPosts();
    await openFeedback();
    await sendFeedback(TEXT);
    await screen.findByText('Thank you');

    await pressControl('Write another');

    expect(screen.getByText('0 / 2000')).toBeVisible();
  });

  test('is not offered again when the app was killed between queueing and clearing it', async () => {
    const seedDraft = ({ feedback }) =>
      feedback.draft.getState().updateValue((draft) => ({ ...draft, text: `${TEXT} ` }));

    await openFeedback({ seeds: [seedDraft, seedFeedbackMessages([{ text: TEXT, state: 'sent' }])] });

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });
});
