import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useBackendClient } from '@/api/backend-context';
import { createFeedbackQueue } from '@/features/feedback/feedback-queue';
import { FeedbackQueueContext } from '@/features/feedback/queue-context';
import { useServices } from '@/platform';
import { useStores } from '@/stores/stores-context';

/** Runs the feedback queue whichever screen is open. */
export function FeedbackQueueProvider({ children }: PropsWithChildren): ReactElement {
  const client = useBackendClient();
  const { clock, connectivity } = useServices();
  const stores = useStores().feedback;
  const [queue] = useState(() => createFeedbackQueue({ client, clock, connectivity, stores }));

  useEffect(() => queue.startAutomaticFlush(), [queue]);

  return <FeedbackQueueContext value={queue}>{children}</FeedbackQueueContext>;
}
