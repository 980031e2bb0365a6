import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { scratchFolder, scratchServer } from '../testing/scratch';
import { expectStored, writeLoad } from '../testing/write-load';

test('thirty kills under write load lose nothing that was acknowledged', async () => {
  const env = { DATA_DIR: scratchFolder() };
  let server = await scratchServer(env);
  const urls = [server.url];
  const load = await writeLoad(urls);

  for (let kill = 0; kill < 30; kill += 1) {
    await load.progress(2);
    // Moves the kill to another point of the round each time.
    await pause(kill * 7);
    await server.kill();
    server = await scratchServer(env);
    urls[0] = server.url;
  }
  await load.stop();
  await server.kill();

  expect(load.failures).toEqual([]);
  await expectStored(env, load.acknowledged);
});
