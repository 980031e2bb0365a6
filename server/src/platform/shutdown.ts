import type { Api } from './http/api';

const SOCKET_GRACE_MS = 1000;
const REQUEST_GRACE_MS = 8000;

/** Stops listening and lets requests finish. A silent client cannot hold it up for long. */
export async function closeApp(app: Api): Promise<void> {
  const timers = [
    // A kept-alive connection would otherwise stay open after its last reply.
    setInterval(() => app.server.closeIdleConnections(), 50),
    setTimeout(() => {
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, SOCKET_GRACE_MS),
    setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE_MS),
  ];
  await app.close().finally(() => timers.forEach(clearTimeout));
}
