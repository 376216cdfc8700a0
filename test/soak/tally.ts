/** Counts by key. */
export class Tally extends Map<string, number> {
  addCount(key: string, count = 1) {
    this.set(key, this.getCount(key) + count);
  }

  getCount(key: string) {
    return this.get(key) ?? 0;
  }
}
