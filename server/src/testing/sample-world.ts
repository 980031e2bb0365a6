import type { SampleWorld } from './routes';
import type { TestServer } from './test-server';

/** The sample café's Old Town, for a server that was started with `sample`. */
export async function sampleWorld(server: TestServer): Promise<SampleWorld> {
  const tom = await server.signIn('Tom Baker');
  const [{ location }] = (await tom.get('/me')).memberships;
  const owner = await server.signIn('Rūta Petrauskienė');
  return {
    location,
    owner,
    staffId: tom.id,
    now: server.clock.now(),
    sql: server.sql,
  };
}
