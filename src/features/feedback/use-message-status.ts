import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type FeedbackMessage, getRemainingPauseMs } from '@/domain/feedback';
import { type Instant, MINUTE_MS } from '@/domain/time';
import { useDeviceTimeZone, useIsOnline, useNow } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { useStores } from '@/stores/stores-context';

import { useFeedbackQueue } from './queue-context';

export type MessageStatus = FeedbackMessage['state'] | 'sending';

export function useMessageStatus(message: FeedbackMessage): MessageStatus {
  const isInFlight = useStore(useFeedbackQueue().sendingIdStore, (sendingId) => sendingId === message.id);
  return isInFlight && message.state === 'queued' ? 'sending' : message.state;
}

/** Returns the end of the server's Retry-After, rounded up to a minute, or `null` when none is in force. */
export function usePauseEnd(): Instant | null {
  const now = useNow();
  const remainingMs = useStore(useStores().feedback.pausedUntil, (state) => getRemainingPauseMs(state.value, now));
  return remainingMs === 0 ? null : now + Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns the sentence that tells the user where `message` is and what happens next. */
export function useStatusExplanation({ state, replyEmail }: FeedbackMessage): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const isOnline = useIsOnline();
  const pauseEnd = usePauseEnd();

  if (state === 'sent' && replyEmail !== '') return t('feedback.explanations.sentWithReply', { replyEmail });
  if (state !== 'queued') return t(`feedback.explanations.${state}`);
  if (!isOnline) return t('feedback.explanations.offline');
  if (pauseEnd !== null) return t('feedback.explanations.paused', { time: formatTime(pauseEnd, timeZone) });
  return t('feedback.explanations.queued');
}
