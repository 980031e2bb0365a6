import { Cron } from 'croner';
import type { Job, Services } from './feature';

const SCHEDULES = { minute: '* * * * *', hour: '17 * * * *' };

/** Catches up, then keeps the jobs running. The returned function stops them. */
export async function startJobs(
  jobs: Job[],
  services: Services,
): Promise<() => Promise<void>> {
  for (const job of jobs) await job.run(services);

  const running = new Set<Promise<unknown>>();
  async function runLogged(job: Job): Promise<void> {
    const run = job.run(services).catch((err: unknown) => {
      services.log.error({ err, job: job.name }, 'Job failed');
    });
    running.add(run);
    await run;
    running.delete(run);
  }

  const timers = jobs.map(
    (job) =>
      new Cron(SCHEDULES[job.every], { protect: true }, () => runLogged(job)),
  );
  return async () => {
    for (const timer of timers) timer.stop();
    await Promise.all(running);
  };
}
