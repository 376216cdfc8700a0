import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { startMailCatcher } from '@stammweg/dev/mail/mail-catcher';
import express from 'express';
import { startTestHub } from '../../support/test-hub';
import { WEB_BUILD_DIRECTORY } from './web-build';

/** Serves the exported web build on a free port, with a meta tag that points it at the hub. */
export async function startWebServer() {
  const html = await readFile(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  let hubUrl = '';
  const server = express()
    .get('/', (_request, response) =>
      response.send(html.replace('</head>', `<meta name="hub-url" content="${hubUrl}"></head>`)),
    )
    .use(express.static(WEB_BUILD_DIRECTORY))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    appUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setHubUrl: (url: string) => (hubUrl = url),
    stop: () => server.close().closeAllConnections(),
  };
}

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;

/** Starts a hub on an empty database, a mail catcher and, without `sharedWebServer`, a web server. */
export async function startAppServers(sharedWebServer?: WebServer) {
  const webServer = sharedWebServer ?? (await startWebServer());
  const { appUrl } = webServer;
  const mailCatcher = await startMailCatcher();
  const hub = await startTestHub({ ALLOWED_ORIGINS: appUrl, SMTP_URL: mailCatcher.smtpUrl });
  webServer.setHubUrl(hub.url);

  async function stop() {
    if (!sharedWebServer) webServer.stop();
    await hub.stop();
    await mailCatcher.stop();
  }
  return { appUrl, hub, mailCatcher, stop };
}

export type AppServers = Awaited<ReturnType<typeof startAppServers>>;
