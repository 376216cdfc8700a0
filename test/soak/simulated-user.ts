import type { Change, Rejection, User } from '@stammweg/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { SCENARIO_PASSWORD, type ScenarioData } from '../support/scenario-data';
import { TestDevice } from '../support/test-device';
import { createFaultyNetwork } from './network-faults';
import { SeededRandom } from './seeded-random';
import type { SoakContext } from './soak-context';

const MAX_CLOCK_ERROR_MS = 10 * millisecondsInDay;
const FOREGROUND_SHARE = 0.2;

/** One user with one device, and the faults that happen to that device. */
export class SimulatedUser {
  readonly context: SoakContext;
  readonly region: ScenarioData;
  readonly user: User;
  readonly device: TestDevice;
  readonly random: SeededRandom;
  isAppKilled = false;

  constructor(context: SoakContext, region: ScenarioData, user: User, index: number) {
    this.context = context;
    this.region = region;
    this.user = user;
    this.random = new SeededRandom(context.seed, 'user', index);
    this.device = new TestDevice(context.cluster.listUrls()[0], {
      cachesStatements: true,
      isForeground: this.random.drawBoolean(FOREGROUND_SHARE),
    });
    this.device.interceptRequest = createFaultyNetwork(
      context,
      user,
      new SeededRandom(context.seed, 'network', index),
    );
  }

  createMarker() {
    return `marker ${this.context.ledger.takeMarkerNumber()}`;
  }

  /** Restarts a killed app and signs in again. Returns whether the user can work. */
  async resumeWork() {
    if (this.isAppKilled) {
      this.isAppKilled = false;
      await this.device.startApp();
    }
    if (this.device.getSession().status === 'signedIn') return true;
    const result = await this.device.services.sessionCommands.signIn({
      email: this.user.email,
      password: SCENARIO_PASSWORD,
    });
    return result.ok;
  }

  injectDeviceFaults() {
    const { device, random, context } = this;
    if (random.drawBoolean(device.hasSignal ? 0.08 : 0.1)) {
      if (device.hasSignal) context.faultCounts.addCount('offline periods');
      device.hasSignal = !device.hasSignal;
      if (random.drawBoolean(0.8)) device.connectivityHint.setValue(device.hasSignal);
    }
    if (random.drawBoolean(0.02)) device.foregroundState.setValue(random.drawBoolean(FOREGROUND_SHARE));
    if (random.drawBoolean(0.02)) {
      context.faultCounts.addCount('clocks set wrong');
      device.clockOffsetMs = random.drawInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
    }
    if (random.drawBoolean(0.03)) this.scheduleKill(random.drawInteger(1, 25));
  }

  /** Returns whether the device stored the changes. `submit` defaults to `submitChanges`. */
  async submitChanges(changes: Change[], submit?: () => Promise<Rejection | null>) {
    const { ledger } = this.context;
    try {
      const rejection = await this.recordWithdrawals(
        submit ?? (() => this.device.services.commands.submitChanges(changes)),
      );
      if (!rejection) ledger.recordChanges('submitted', this.user.id, changes);
      return !rejection;
    } catch (error) {
      ledger.recordChanges('interrupted', this.user.id, changes);
      throw error;
    }
  }

  /** Records the unsent changes that the user's `command` removes from the outbox. */
  async recordWithdrawals<Result>(command: () => Promise<Result>) {
    const previousEntries = this.listOutboxEntries(['held', 'queued', 'failed']);
    try {
      return await command();
    } finally {
      const removedEntries = previousEntries.filter(
        ({ id }) => !this.device.database.get('SELECT 1 FROM outbox WHERE id = ?', id),
      );
      this.context.ledger.recordChanges(
        'withdrawn',
        this.user.id,
        removedEntries.map(({ change }) => change),
      );
    }
  }

  listOutboxEntries(states: string[]) {
    const query =
      "SELECT id, state, item -> 'payload' AS payload FROM outbox WHERE state IN (SELECT value FROM json_each(?))";
    return this.device.database.all(query, JSON.stringify(states)).map(({ id, state, payload }) => ({
      id: String(id),
      state: String(state),
      change: JSON.parse(String(payload)) as Change,
    }));
  }

  /** Kills the app before its `statementCount`th next statement that is part of a transaction. */
  private scheduleKill(statementCount: number) {
    const { device } = this;
    let remainingCount = statementCount;
    device.interceptStorage = () => {
      if (!this.context.injectsFaults || !device.database.inTransaction || --remainingCount > 0) return;
      device.interceptStorage = null;
      device.killApp();
      this.isAppKilled = true;
      this.context.faultCounts.addCount('apps killed mid-write');
    };
  }
}
