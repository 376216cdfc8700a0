import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import escapeHtml from 'escape-html';
import type { CaughtMail } from './mail-catcher';

const STYLE = `
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f8fafc; color: #1e293b; font: 15px/1.5 system-ui, sans-serif }
  article { margin: 16px 0; padding: 16px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff }
  h1, h2, p { margin: 0 } h2 { font-size: 17px } p { color: #475569 } a { color: #0f766e }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }`;

function renderMessage({ recipients, subject, text, receivedAt, parsed }: CaughtMail): string {
  const attachmentLinks = parsed.attachments.map(({ filename = 'attachment', content }) => {
    const dataUrl = `data:application/octet-stream;base64,${content.toString('base64')}`;
    return `<a download="${escapeHtml(filename)}" href="${dataUrl}">${escapeHtml(filename)}</a>`;
  });
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(recipients.join(', '))} at ${receivedAt.toLocaleTimeString('en-GB')}</p>
    <pre>${escapeHtml(text)}</pre>
    ${attachmentLinks.join('<br>')}
  </article>`;
}

function renderInbox(messages: CaughtMail[]): string {
  return `<!doctype html><html lang="en"><title>Stammweg mail</title><style>${STYLE}</style>
    <h1>Mail inbox (${messages.length})</h1>
    <p>What the hub has sent since it started, newest first. <a href="/">Refresh</a></p>
    ${messages.map(renderMessage).reverse().join('')}`;
}

/** Serves a page on loopback that lists `messages` as they are at the time of each request. */
export async function startInboxServer(port: number, messages: CaughtMail[]): Promise<Server> {
  const server = createServer((_request, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8').end(renderInbox(messages));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
