import { once } from 'node:events';
import { WebSocket } from 'ws';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, otherwise a Buffer. */
  body: any;
}

export const DEMO_KEY = 'test-key';

/** Calls the API over real HTTP, as one person or, with no token, as a stranger. */
export class Client {
  /** The user id. */
  id = '';
  name = '';

  constructor(
    public url: string,
    public token = '',
  ) {}

  static async signIn(url: string, name: string) {
    const client = new Client(url);
    const { token, user } = await client.post('/auth/session', {
      provider: 'demo',
      token: DEMO_KEY,
      display_name: name,
    });
    return Object.assign(client, { token, name, id: user.id });
  }

  /** Gives the reply whatever its status. The body is JSON or a FormData. */
  async send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = reply;
    const gotJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: gotJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  }

  /** Gives the body, and throws on a refusal. */
  async ok(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    if (reply.status >= 300)
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    return reply.body;
  }

  get = (path: string) => this.ok('GET', path);
  post = (path: string, body: unknown = {}) => this.ok('POST', path, body);
  put = (path: string, body: unknown) => this.ok('PUT', path, body);
  patch = (path: string, body: unknown) => this.ok('PATCH', path, body);
  delete = (path: string) => this.ok('DELETE', path);

  /** Every item of a list, across its pages. */
  async all(path: string) {
    const items: any[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: any = await this.get(
        cursor
          ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`
          : path,
      );
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  }

  /** Resolves once subscribed, or once refused: see `closed`. */
  async listen(location_id: string) {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/ws`);
    const messages: any[] = [];
    socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
    const closed = new Promise<number>((resolve) =>
      socket.on('close', resolve),
    );
    await once(socket, 'open');

    /** Waits for a message of this type and takes it out of `messages`. */
    const next = async (type: string) => {
      while (!messages.some((each) => each.type === type))
        await once(socket, 'message', { signal: AbortSignal.timeout(15_000) });
      return messages.splice(
        messages.findIndex((each) => each.type === type),
        1,
      )[0];
    };
    const subscribe = (to: string) => {
      socket.send(JSON.stringify({ token: this.token, location_id: to }));
      return Promise.race([next('subscribed'), closed]);
    };
    await subscribe(location_id);
    return {
      socket,
      messages,
      closed,
      next,
      subscribe,
      close: () => socket.close(),
    };
  }
}

/** A reply in short, such as "422 outside_site" or "200". */
export const outcome = ({ status, body }: Reply) =>
  status < 300 ? `${status}` : `${status} ${body.code}`;
