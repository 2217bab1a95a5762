import type { FeedbackMessage } from '@/domain/feedback';

import type { BackendClient } from './backend-client';
import { BackendError } from './backend-error';

/** Resolves only when the response repeats the id of `message`, which no captive portal or proxy does. */
export async function postFeedback(client: BackendClient, message: FeedbackMessage): Promise<void> {
  const { id, category, text, replyEmail, language, appVersion, platform } = message;
  const { data } = await client.POST('/feedback', {
    body: { id, category, text, replyEmail: replyEmail || undefined, language, appVersion, platform },
  });
  if (data?.id !== id) throw new BackendError('unexpectedResponse');
}
