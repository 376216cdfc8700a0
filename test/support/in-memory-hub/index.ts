import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LIMITS } from '@stammweg/domain';
import express from 'express';
import type { ScenarioData } from '../scenario-data';
import { createAuthRouter } from './auth-routes';
import { sendErrorResponse } from './http-error';
import { InMemoryHubState } from './hub-state';
import { createOrderRouter } from './order-routes';
import { createSyncRouter } from './sync-routes';

/** Starts a stand-in for the hub on a loopback port. Set the returned `switches` to inject failures. */
export async function startInMemoryHub(data: ScenarioData) {
  const switches = { delayMs: 0, isOffline: false, rejectsClaims: false };
  const state = new InMemoryHubState(data);

  const app = express();
  app.use((request, _response, next) => {
    if (switches.isOffline) request.socket.destroy();
    else setTimeout(next, switches.delayMs).unref();
  });
  app.use(express.json({ limit: LIMITS.maxSyncBodyBytes }));
  app.use(createAuthRouter(data), createSyncRouter(state), createOrderRouter(state, switches));
  app.use(sendErrorResponse);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, state, switches, stop };
}
