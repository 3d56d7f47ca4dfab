// Usage: npm run simulate -- [--seeds 20] [--first-seed 1]
import {Semaphore} from 'async-mutex';
import {inspect, parseArgs} from 'node:util';
import {z} from 'zod';
import {runSimulation, type SimulationReport} from './runSimulation';
import {startServerCluster, type ServerCluster} from './servers';

/** Each seed has its own shop, so one can run while another waits for PostgreSQL. */
const CONCURRENT_SEED_COUNT = 3;

const optionsSchema = z.object({
  seeds: z.coerce.number().int().min(1).default(20),
  'first-seed': z.coerce.number().int().min(0).default(1),
});

async function runSeed(cluster: ServerCluster, seed: number): Promise<SimulationReport> {
  const report = await runSimulation(cluster, seed).catch(error => ({
    violations: [inspect(error)],
    events: [],
  }));
  if (report.violations.length > 0) {
    console.error(`Seed ${seed} failed. Repeat it with --seeds 1 --first-seed ${seed}`);
    report.violations.forEach(violation => console.error(`  ${violation}`));
  } else {
    console.log(`Seed ${seed} passed`);
  }
  return report;
}

function printEventCounts(reports: SimulationReport[]): void {
  const countsByEvent: Record<string, number> = {};
  for (const event of reports.flatMap(report => report.events).sort()) {
    countsByEvent[event] = (countsByEvent[event] ?? 0) + 1;
  }
  console.table(countsByEvent);
}

async function main(): Promise<void> {
  const {values} = parseArgs({options: {seeds: {type: 'string'}, 'first-seed': {type: 'string'}}});
  const options = optionsSchema.parse(values);
  const seeds = Array.from({length: options.seeds}, (_, index) => options['first-seed'] + index);
  const semaphore = new Semaphore(CONCURRENT_SEED_COUNT);

  const cluster = await startServerCluster();
  const reports = await Promise.all(
    seeds.map(seed => semaphore.runExclusive(() => runSeed(cluster, seed))),
  );
  await cluster.close();

  printEventCounts(reports);
  const failedSeeds = seeds.filter((_, index) => reports[index].violations.length > 0);
  console.log(`${seeds.length - failedSeeds.length} of ${seeds.length} seeds passed`);
  if (failedSeeds.length > 0) {
    console.error(`Failed seeds: ${failedSeeds.join(', ')}`);
    process.exitCode = 1;
  }
}

void main();
