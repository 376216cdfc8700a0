import type { ChangeTopic } from './sql-session';

const MAX_ENTRIES_PER_TOPIC = 200;

/** Keeps query results until their topic changes, because every statement is a round trip to a native thread. */
export class ReadCache {
  private readonly entriesByTopic = new Map<ChangeTopic, Map<string, string[]>>();

  async readValues(topic: ChangeTopic, key: string, loadValues: () => Promise<string[]>): Promise<string[]> {
    const entries = this.entriesByTopic.get(topic) ?? new Map<string, string[]>();
    this.entriesByTopic.set(topic, entries);
    if (entries.size >= MAX_ENTRIES_PER_TOPIC) entries.clear();
    const values = entries.get(key) ?? (await loadValues());
    entries.set(key, values);
    return values;
  }

  invalidateTopic(topic: ChangeTopic): void {
    this.entriesByTopic.delete(topic);
  }

  invalidateAll(): void {
    this.entriesByTopic.clear();
  }
}
