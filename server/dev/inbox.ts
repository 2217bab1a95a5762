import express from 'express';

import { startHttpServer } from '@/http/listen';

import { type ReceivedMail, startStandInSmtp } from './smtp';

type Inbox = { smtpUrl: string; httpUrl: string; stop: () => Promise<void> };

const PRINTED_HEADERS = ['from', 'to', 'reply-to', 'subject'];

function printMail({ headers, text = '' }: ReceivedMail): void {
  const headerLines = headers
    .filter(({ key }) => PRINTED_HEADERS.includes(key))
    .map(({ key, value }) => `${key}: ${value}`);
  console.log(['', '======== Mail received ========', ...headerLines, '', text].join('\n'));
}

/** Receives mail by SMTP, prints each one and serves all of them as JSON on `httpPort`. */
export async function startInbox(httpPort: number): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const app = express().get('/', (_request, response) => response.json(mails));
  const httpServer = await startHttpServer(app, httpPort);
  const smtpServer = await startStandInSmtp((mail) => {
    mails.push(mail);
    printMail(mail);
  });

  return {
    smtpUrl: smtpServer.url,
    httpUrl: httpServer.url,
    async stop() {
      await Promise.all([smtpServer.stop(), httpServer.stop()]);
    },
  };
}
