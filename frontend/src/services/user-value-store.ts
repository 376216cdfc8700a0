import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/service-adapters';
import { runInBackground } from './background-task';

/** A small value per user in the settings store. `schema` supplies the default for `undefined`. */
export class UserValueStore<Value> {
  readonly store: StoreApi<{ value: Value }>;
  private readonly storage: KeyValueStore;
  private readonly name: string;
  private readonly schema: z.ZodType<Value>;
  private storageKey: string;

  constructor(storage: KeyValueStore, name: string, schema: z.ZodType<Value>) {
    this.storage = storage;
    this.name = name;
    this.schema = schema;
    this.storageKey = name;
    this.store = createStore(() => ({ value: schema.parse(undefined) }));
  }

  /** A missing or unreadable value gives the default, because it must not keep the app from opening. */
  async loadValue(userId: string | null): Promise<void> {
    this.storageKey = userId === null ? this.name : `${this.name}.${userId}`;
    const value = await this.storage
      .getItem(this.storageKey)
      .then((text) => this.schema.parse(text === null ? undefined : JSON.parse(text)))
      .catch(() => this.schema.parse(undefined));
    this.store.setState({ value });
  }

  updateValue(update: (current: Value) => Value): void {
    const value = update(this.store.getState().value);
    this.store.setState({ value });
    runInBackground(this.storage.setItem(this.storageKey, JSON.stringify(value)));
  }
}
