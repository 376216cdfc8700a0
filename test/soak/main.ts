import { Command } from 'commander';
import { parseInteger } from '../support/command-arguments';
import { runSoak } from './soak-run';
import type { Tally } from './tally';

const MAX_PRINTED_BREACH_COUNT = 30;

function printCounts(title: string, counts: Tally) {
  console.log(`\n${title}`);
  for (const [name, count] of counts) console.log(`${String(count).padStart(8)}  ${name}`);
}

async function runCommand({ seed, actions }: { seed: number; actions: number }) {
  const formatElapsedTime = () => `${Math.round(process.uptime())} s`;
  const { faultCounts, counts, breaches } = await runSoak({
    seed,
    actionCount: actions,
    regionCount: 2,
    onProgress(performedCount) {
      if (performedCount % 1_000 === 0) console.log(`${performedCount} actions after ${formatElapsedTime()}`);
    },
  });
  printCounts('Faults injected', faultCounts);
  printCounts('Results', counts);
  console.log(`\nSeed ${seed}: ${breaches.length} breaches in ${formatElapsedTime()}`);
  for (const breach of breaches.slice(0, MAX_PRINTED_BREACH_COUNT)) console.log(`  ${breach}`);
  process.exitCode = breaches.length > 0 ? 1 : 0;
}

void new Command('soak')
  .description('Runs 22 devices against two hub processes under injected faults, then checks what both hold.')
  .option('--seed <number>', 'seeds the choice of actions and faults', parseInteger, 1)
  .option('--actions <count>', 'how many actions the users perform', parseInteger, 10_000)
  .action(runCommand)
  .parseAsync();
