import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedbackQueue } from '@/features/feedback/queue-context';
import { usePauseEnd } from '@/features/feedback/use-message-status';
import { Button, FieldError } from '@/shared/ui';

/** Mounted only while its message is queued, so a flush that ends before it unmounts has failed. */
export function SendNowButton({ isSending }: { isSending: boolean }): ReactElement {
  const { t } = useTranslation();
  const { flushQueue } = useFeedbackQueue();
  const isPaused = usePauseEnd() !== null;
  const [flushState, setFlushState] = useState<'idle' | 'running' | 'failed'>('idle');
  const isBusy = isSending || flushState === 'running';

  async function runFlush(): Promise<void> {
    setFlushState('running');
    await flushQueue();
    setFlushState('failed');
  }

  return (
    <>
      {flushState === 'failed' && !isBusy && <FieldError message={t('feedback.errors.sendFailed')} />}
      <Button
        label={t('feedback.messages.sendNow')}
        isDisabled={isPaused}
        isBusy={isBusy}
        onPress={() => void runFlush()}
      />
    </>
  );
}
