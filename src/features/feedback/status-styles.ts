import CheckCircleIcon from '@material-symbols/svg-400/rounded/check_circle.svg';
import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import MailReadIcon from '@material-symbols/svg-400/rounded/mark_email_read.svg';
import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import ScheduleSendIcon from '@material-symbols/svg-400/rounded/schedule_send.svg';
import SendIcon from '@material-symbols/svg-400/rounded/send.svg';

import type { Tone } from '@/shared/theme';
import type { IconSource } from '@/shared/ui';

import type { MessageStatus } from './use-message-status';

export const STATUS_STYLES: Record<MessageStatus, { tone: Tone; icon: IconSource; illustrationIcon: IconSource }> = {
  queued: { tone: 'sun', icon: ScheduleIcon, illustrationIcon: ScheduleSendIcon },
  sending: { tone: 'sun', icon: SendIcon, illustrationIcon: SendIcon },
  sent: { tone: 'accent', icon: CheckCircleIcon, illustrationIcon: MailReadIcon },
  rejected: { tone: 'danger', icon: ErrorIcon, illustrationIcon: ErrorIcon },
};
