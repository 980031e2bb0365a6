import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ModelCall {
  path: string;
  headers: http.IncomingHttpHeaders;
  /** Parsed if it is JSON. */
  body: any;
}

/** Gives the JSON to send, or nothing if it has taken over the response. */
export type Behaviour = (
  call: ModelCall,
  response: http.ServerResponse,
) => unknown;

/** A chat reply whose message is this JSON, or this text. */
export const says = (content: unknown) => ({
  choices: [
    {
      finish_reason: 'stop',
      message: {
        role: 'assistant',
        content:
          typeof content === 'string' ? content : JSON.stringify(content),
      },
    },
  ],
});

export const embeds = (embedding: unknown) => ({
  data: [{ index: 0, embedding }],
});

/** Fixed drafts. A "translation" is the line with the target's code in front: "[lt] Lock the door". */
export const fixedDrafts: Behaviour = ({ path, body }) => {
  if (path.endsWith('/transcriptions'))
    return { text: 'Clean the fryer by 6 pm, high priority, Tom' };
  if (path.endsWith('/embeddings')) return embeds([1, 0]);

  const [instructions, input] = body.messages.map(
    ({ content }: any) => content,
  );
  const fields = body.response_format.json_schema.schema.properties;
  if (fields.lines) {
    const code = instructions.includes('into Lithuanian') ? 'lt' : 'en';
    return says({
      lines: JSON.parse(input).lines.map((line: string) => `[${code}] ${line}`),
    });
  }
  if (fields.quote) {
    const quote = JSON.parse(input).passages[0].text.split('\n')[0];
    return says({ quote, answer: 'The handbook says so.' });
  }
  if (fields.steps) return says({ title: 'Drafted procedure', steps: [input] });
  return says({
    title: 'Clean the fryer',
    priority: 'high',
    deadline: '18:00',
    assignee: null,
  });
};

/** A stand-in for the chat, embeddings and speech servers, on a loopback port. */
export async function startModelServer() {
  const server = http.createServer(async (request, response) => {
    const text = Buffer.concat(await request.toArray()).toString();
    const isJson = request.headers['content-type']?.includes('json');
    const call = {
      path: request.url!,
      headers: request.headers,
      body: isJson ? JSON.parse(text) : text,
    };
    model.calls.push(call);
    const reply = model.behave(call, response);
    if (reply !== undefined)
      response
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const model = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    calls: [] as ModelCall[],
    behave: fixedDrafts,
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return model;
}

export type ModelStandIn = Awaited<ReturnType<typeof startModelServer>>;
