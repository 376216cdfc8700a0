import { expect, test } from 'vitest';
import { runSoak } from './soak-run';

test('a short fault run loses nothing and leaks nothing', { timeout: 180_000 }, async () => {
  const { counts, breaches } = await runSoak({ seed: 1, actionCount: 500, regionCount: 1 });

  expect(breaches).toEqual([]);
  expect(counts.getCount('changes found once on the hub')).toBeGreaterThan(200);
});
