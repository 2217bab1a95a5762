import type { FeatureScreens } from '@/shared/navigation';

import { FeedbackScreen } from './screens/FeedbackScreen';

export { FeedbackQueueProvider } from './components/FeedbackQueueProvider';
export { useWaitingFeedbackCount } from './use-messages';

export const feedbackScreens = { Feedback: FeedbackScreen } satisfies FeatureScreens;
