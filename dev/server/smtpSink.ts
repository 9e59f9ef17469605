import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '@contracts/auth';

const LOOPBACK_HOST = '127.0.0.1';
const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string;
  /** The undecoded message, with its headers. */
  source: string;
}

export interface SmtpSink {
  url: string;
  /** Oldest first. A mail is listed before its sender gets the acknowledgement. */
  mails: ReceivedMail[];
  /** While false, the server refuses every mail. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that records mail and delivers none. */
export async function startSmtpSink(onMail?: (mail: ReceivedMail) => void): Promise<SmtpSink> {
  const mails: ReceivedMail[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    greetingDelay: 0,
    disabledCommands: ['STARTTLS'],
    onMailFrom(_address, _session, acknowledge) {
      acknowledge(isAvailable ? null : new Error('The SMTP sink is unavailable'));
    },
    onData(stream, _session, acknowledge) {
      parseMail(stream).then((mail) => {
        mails.push(mail);
        onMail?.(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    // A client that is killed mid-mail resets its connection, which is no fault of the sink.
    if (error.code !== 'ECONNRESET') console.warn(`SMTP sink: ${error.message}`);
  });
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    mails,
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

async function parseMail(stream: Readable): Promise<ReceivedMail> {
  const source = await readText(stream);
  const { to, subject = '', text = '' } = await PostalMime.parse(source);
  const code = text.match(CODE_PATTERN)?.[0] ?? '';
  return { to: to?.[0].address ?? '', subject, text, code, source };
}
