export { FailureView } from './components/FailureView';
export { StaleBanner } from './components/StaleBanner';
export { useAsOfText } from './use-as-of-text';
export { useCachedQuery } from './use-cached-query';
