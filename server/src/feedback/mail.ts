import type { SendMailOptions } from 'nodemailer';

import type { Config } from '@/config';

import type { FeedbackMessage } from './tables';

/** Returns the domain of `name@domain` or `Name <name@domain>`. */
function getDomain(mailbox: string): string {
  return mailbox.slice(mailbox.lastIndexOf('@') + 1).replace('>', '');
}

function formatBody(message: FeedbackMessage): string {
  const details = {
    Language: message.language,
    'App version': message.appVersion,
    Platform: message.platform,
    Reference: message.id,
  };
  const detailLines = Object.entries(details).map(([label, value]) => `${label}: ${value ?? 'unknown'}`);
  return [message.text, '', '---', ...detailLines].join('\n');
}

/** Of what the user typed, only the reply address reaches a header. */
export function composeMail(message: FeedbackMessage, config: Config): SendMailOptions {
  return {
    from: config.FEEDBACK_FROM,
    to: config.FEEDBACK_TO,
    replyTo: message.replyEmail ?? undefined,
    // The id prefix keeps mail clients from threading unrelated messages.
    subject: `Udaya ${message.category} ${message.id.slice(0, 8)}`,
    messageId: `<${message.id}@${getDomain(config.FEEDBACK_FROM)}>`,
    date: message.receivedAt,
    // RFC 3834: the owner's auto-responder must not write to the unverified reply address.
    headers: { 'Auto-Submitted': 'auto-generated' },
    text: formatBody(message),
  };
}
