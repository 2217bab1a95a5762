export { FeedbackQueueProvider } from './components/FeedbackQueueProvider';
export { FeedbackScreen } from './screens/FeedbackScreen';
export { useWaitingFeedbackCount } from './use-messages';
