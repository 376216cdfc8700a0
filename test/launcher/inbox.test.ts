import type { AddressInfo } from 'node:net';
import { startInboxServer } from '@stammweg/dev/mail/inbox-server';
import type { CaughtMail } from '@stammweg/dev/mail/mail-catcher';
import { expect, onTestFinished, test } from 'vitest';

test('the inbox page shows markup in a message as text', async () => {
  const markup = '<b>Eiche</b>';
  const parsed = { attachments: [{ filename: markup, content: Buffer.from('') }] };
  const message = { recipients: [markup], subject: markup, text: markup, receivedAt: new Date(), parsed };
  const server = await startInboxServer(0, [message as CaughtMail]);
  onTestFinished(() => void server.close());

  const response = await fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  const html = await response.text();

  expect(html).toContain('&lt;b&gt;Eiche');
  expect(html).not.toContain(markup);
});
