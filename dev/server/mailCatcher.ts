import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

interface MailCatcher {
  /** The value for the server's SMTP_URL. */
  url: string;
  stop: () => Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port that delivers nothing. `onSignInCode` runs before
 * a message is acknowledged, and so before `POST /auth/code` responds.
 */
export async function startMailCatcher(
  onSignInCode: (email: string, code: string) => void,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then((message) => {
        const code = message.text?.match(SIGN_IN_CODE_PATTERN)?.[0];
        if (code) {
          session.envelope.rcptTo.forEach((recipient) => onSignInCode(recipient.address, code));
        }
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
