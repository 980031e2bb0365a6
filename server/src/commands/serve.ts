import { FEATURES } from '../features';
import { systemClock } from '../platform/clock';
import { readDemoKey } from '../platform/installation';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { openStorage } from '../platform/storage';
import { startServer, type RunningServer } from '../server';

async function announce({ services, port }: RunningServer): Promise<void> {
  for (const feature of FEATURES)
    for (const line of (await feature.startNotes?.(services)) ?? [])
      console.log(line);

  const { HOST } = services.settings;
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  const link = `http://${host.includes(':') ? `[${host}]` : host}:${port}/app/`;
  const key = await readDemoKey(services);
  console.log(
    key === null
      ? `\nOpen ${link}\n`
      : `\nThis is a demo on a sample café, not for real records. Set up sign-in to keep real ones.\nOpen ${link}#demo=${encodeURIComponent(key)}\n`,
  );
}

function explainListenError(
  error: NodeJS.ErrnoException,
  { HOST, PORT }: Settings,
): never {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo')
    throw error;
  throw new OperatorError(
    `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`,
  );
}

export async function serve(settings: Settings): Promise<void> {
  console.log('Opening the database…');
  const server = await startServer({
    settings,
    storage: await openStorage(settings),
    clock: systemClock,
    log: createLog(settings),
  }).catch((error: NodeJS.ErrnoException) =>
    explainListenError(error, settings),
  );

  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.stop());
  await announce(server);
}
