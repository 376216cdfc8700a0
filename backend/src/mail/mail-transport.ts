import { createTransport, type Transporter } from 'nodemailer';
import type { HubSettings } from '../common/settings';

export type MailTransport = Transporter;

const SMTP_CONNECT_TIMEOUT_MS = 10_000;
const SMTP_SOCKET_TIMEOUT_MS = 60_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Options in the query of `smtpUrl` override those below. */
export function createMailTransport({ smtpUrl, mailFrom }: HubSettings): MailTransport {
  return createTransport(
    {
      url: smtpUrl,
      // A connection's handshake takes longer than sending a message.
      pool: true,
      // The job queue retries.
      maxRequeues: 0,
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
      connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
      socketTimeout: SMTP_SOCKET_TIMEOUT_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
