import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { RunningServer } from '@/http/listen';

export type ReceivedMail = Email & { envelopeRecipients: string[] };

/** Starts an SMTP server that relays nothing. It accepts a mail when `onMail` resolves, and refuses it otherwise. */
export async function startStandInSmtp(onMail: (mail: ReceivedMail) => unknown, port = 0): Promise<RunningServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const envelopeRecipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then((email) => onMail({ ...email, envelopeRecipients }))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.error(`SMTP stand-in: ${error.message}`));

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
