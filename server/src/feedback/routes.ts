import { z } from 'zod';

import { HttpError } from '@/http/errors';
import { defineRoute } from '@/http/route';

import { acceptFeedback, type FeedbackContext } from './queue';
import { feedbackSchema } from './schema';

const postFeedback = defineRoute(
  {
    method: 'post',
    path: '/feedback',
    operationId: 'postFeedback',
    summary: 'Queue a message for delivery by mail. A repeated id answers 202 and sends nothing more',
    request: z.object({ body: feedbackSchema }),
    status: 202,
    response: z.object({ id: z.uuid() }),
    errors: ['invalid_input', 'payload_too_large', 'rate_limited', 'unavailable'],
  },
  async ({ body }, context: FeedbackContext) => {
    try {
      await acceptFeedback(context, body);
    } catch (cause) {
      throw new HttpError('unavailable', 'feedback transaction failed', { cause });
    }
    return { id: body.id };
  },
);

export const FEEDBACK_ROUTES = [postFeedback];
