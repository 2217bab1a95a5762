import type { FeatureScreens } from '@/shared/navigation';
import type { FC } from 'react';
import type { PropsWithChildren } from 'react';

export const feedbackScreens: FeatureScreens = {};
export const FeedbackQueueProvider: FC<PropsWithChildren> = ({ children }) => children;
export const useWaitingFeedbackCount = (): number => 0;
