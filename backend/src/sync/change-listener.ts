import pg from 'pg';
import { buildConnectionConfig, CHANGES_CHANNEL } from '../common/database';
import type { Logger } from '../common/logger';

const RECONNECT_DELAY_MS = 500;

/** The process's one LISTEN connection, shared by all long polls. */
export class ChangeListener {
  /** Every poll subscribes to the master channel, so an `EventEmitter` would search a long array to remove one. */
  private readonly subscribersByChannel = new Map<string, Set<() => void>>();
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Never rejects: a failed or lost connection is retried until `stop`. */
  async connect(): Promise<void> {
    const client = new pg.Client(buildConnectionConfig(this.databaseUrl));
    this.client = client;
    const handleFailure = (error: unknown): void => this.scheduleReconnect(client, error);
    client.on('error', handleFailure);
    client.on('notification', ({ payload = '' }) => this.notifySubscribers(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
      // Notifications sent while there was no connection are lost, so every subscriber checks again.
      this.notifyAllSubscribers();
    } catch (error) {
      handleFailure(error);
    }
  }

  /** Calls `onChange` whenever one of `channels` may have changed. Returns the function that unsubscribes. */
  subscribe(channels: string[], onChange: () => void): () => void {
    for (const channel of channels) {
      const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
      this.subscribersByChannel.set(channel, subscribers.add(onChange));
    }
    return () => {
      for (const channel of channels) this.subscribersByChannel.get(channel)?.delete(onChange);
    };
  }

  /** Notifies every subscriber a last time, so that long polls notice the shutdown. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAllSubscribers();
    await this.client?.end();
  }

  private notifySubscribers(channel: string): void {
    for (const onChange of this.subscribersByChannel.get(channel) ?? []) onChange();
  }

  private notifyAllSubscribers(): void {
    for (const channel of this.subscribersByChannel.keys()) this.notifySubscribers(channel);
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    // pg can report one failure several times.
    if (this.isStopped || this.client !== failedClient) return;
    this.logger.warn({ err: error }, 'Change listener lost its connection');
    this.client = undefined;
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
