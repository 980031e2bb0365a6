import type OpenAI from 'openai';
import { z } from 'zod';

export interface ServerAddress {
  url: string;
  model: string;
  apiKey: string | undefined;
}

/** One self-hosted OpenAI-compatible server. Its replies are not trusted to be in any shape. */
export class ModelServer {
  private client: Promise<OpenAI> | undefined;

  constructor(private readonly address: ServerAddress) {}

  get model(): string {
    return this.address.model;
  }

  private connect(): Promise<OpenAI> {
    return (this.client ??= import('openai').then(
      // Every option is given, since the client's defaults lead to a hosted service.
      ({ default: Client }) =>
        new Client({
          baseURL: new URL(this.address.url).href,
          apiKey: this.address.apiKey ?? 'none',
          organization: null,
          project: null,
          maxRetries: 0,
          logLevel: 'off',
          fetchOptions: { redirect: 'error' },
        }),
    ));
  }

  /** Asks for JSON of this shape. A reply that was cut off fails to parse. */
  async complete<Shape extends z.ZodType>(
    request: {
      instructions: string;
      input: string;
      shape: Shape;
      maxTokens: number;
    },
    signal: AbortSignal,
  ): Promise<z.infer<Shape>> {
    const client = await this.connect();
    const reply = await client.chat.completions.create(
      {
        model: this.model,
        temperature: 0,
        max_tokens: request.maxTokens,
        messages: [
          { role: 'system', content: request.instructions },
          { role: 'user', content: request.input },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: {
            name: 'reply',
            strict: true,
            schema: z.toJSONSchema(request.shape),
          },
        },
      },
      { signal },
    );
    return request.shape.parse(
      JSON.parse(reply.choices[0]?.message.content ?? ''),
    );
  }

  async embed(input: string, signal: AbortSignal): Promise<number[]> {
    const client = await this.connect();
    const reply = await client.embeddings.create(
      { model: this.model, input, encoding_format: 'float' },
      { signal },
    );
    return embedding.parse(reply.data[0]?.embedding);
  }

  async transcribe(
    request: { wav: Buffer; language: string; prompt: string },
    signal: AbortSignal,
  ): Promise<string> {
    const client = await this.connect();
    const { wav, ...hints } = request;
    const file = new File([new Uint8Array(wav)], 'speech.wav', {
      type: 'audio/wav',
    });
    const reply = await client.audio.transcriptions.create(
      {
        model: this.model,
        file,
        response_format: 'json',
        temperature: 0,
        ...hints,
      },
      { signal },
    );
    // whisper.cpp reports its errors with status 200 and no text.
    return z.object({ text: z.string().max(5000) }).parse(reply).text;
  }
}

/** What pgvector can store and compare. */
const embedding = z
  .array(z.number().min(-1e18).max(1e18))
  .max(16_000)
  .refine((values) => values.some((value) => value !== 0), 'An empty vector');
