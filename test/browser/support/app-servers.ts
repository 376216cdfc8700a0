import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { startMailCatcher } from '@stammweg/dev/mail/mail-catcher';
import express from 'express';
import { startTestHub } from '../../support/test-hub';
import { WEB_BUILD_DIRECTORY } from './web-build';

/** Serves the exported web build, with a meta tag that points it at `hubUrl`. */
async function createWebBuildHandler(hubUrl: string) {
  const exportedHtml = await readFile(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const html = exportedHtml.replace('</head>', `<meta name="hub-url" content="${hubUrl}"></head>`);
  return express()
    .get('/', (_request, response) => response.send(html))
    .use(express.static(WEB_BUILD_DIRECTORY));
}

/** Starts a hub on an empty database, a mail catcher and a server for the web build, all on free ports. */
export async function startAppServers() {
  const webServer = createServer();
  await once(webServer.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;
  const mailCatcher = await startMailCatcher();
  const hub = await startTestHub({ ALLOWED_ORIGINS: appUrl, SMTP_URL: mailCatcher.smtpUrl });
  webServer.on('request', await createWebBuildHandler(hub.url));

  async function stop() {
    webServer.close().closeAllConnections();
    await hub.stop();
    await mailCatcher.stop();
  }
  return { appUrl, hub, mailCatcher, stop };
}

export type AppServers = Awaited<ReturnType<typeof startAppServers>>;
