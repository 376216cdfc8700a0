import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  /** The envelope's recipients, which include any Bcc. */
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: Date;
  /** Headers, HTML and attachments. */
  parsed: ParsedMail;
}

export interface MailCatcher {
  port: number;
  smtpUrl: string;
  /** Oldest first. A message is listed before its sender gets the SMTP reply. */
  messages: CaughtMail[];
  findMessagesTo: (address: string) => CaughtMail[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. Port 0 picks a free port. */
export async function startMailCatcher(requestedPort = 0): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // A pooled sender keeps its connection open, which would delay `stop` by the default of 30 s.
    closeTimeout: 1,
    // Like a real server, it refuses an address that cannot exist, so a failed delivery can be tried.
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error('Unknown recipient') : null),
    onData(stream, session, callback): void {
      simpleParser(stream).then((parsed) => {
        messages.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          receivedAt: new Date(),
          parsed,
        });
        callback();
      }, callback);
    },
  });
  // SMTPServer re-emits a client's dropped connection as an error event, which would end the process.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');

  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    port,
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    findMessagesTo: (address) => messages.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
