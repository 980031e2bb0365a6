import { SECOND_MS } from '@shift-staff/core/shared/time';
import type { Services } from '../../platform/feature';
import { chunksToEmbed, saveEmbedding } from '../handbook/passages';
import type { ModelServer } from './model/servers';

const CHECK_EVERY_MS = 60 * SECOND_MS;
const CHUNK_TIMEOUT_MS = 30 * SECOND_MS;
const FAILURES_PER_ROUND = 5;

/**
 * Fills the vector column in the background. It is not a timed job, since those hold up
 * the start, and neither a start nor a Publish may wait for a model.
 */
export class Embedder {
  private running: Promise<void> | undefined;
  private current: AbortController | undefined;
  private stopped = false;
  /** Of the latest vector. Chunks of another length were made by an earlier model. */
  private dimensions: number | null = null;
  private readonly timer = setInterval(
    () => this.catchUp(),
    CHECK_EVERY_MS,
  ).unref();

  constructor(
    private readonly server: ModelServer,
    private readonly services: Services,
  ) {}

  get model(): string {
    return this.server.model;
  }

  async embed(text: string, signal: AbortSignal): Promise<number[]> {
    const vector = await this.server.embed(text, signal);
    this.dimensions = vector.length;
    return vector;
  }

  catchUp(): void {
    if (this.stopped) return;
    this.running ??= this.embedMissing()
      .catch((err: unknown) =>
        this.services.log.warn({ err }, 'Embedding the handbook failed'),
      )
      .finally(() => (this.running = undefined));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    this.current?.abort();
    await this.running;
  }

  private async embedMissing(): Promise<void> {
    const { db } = this.services;
    let failures = 0;
    for (;;) {
      const dimensions = this.dimensions;
      const chunks = await chunksToEmbed(db, this.model, dimensions);
      for (const { id, title, text } of chunks) {
        if (this.stopped) return;
        const call = (this.current = new AbortController());
        const timeout = setTimeout(() => call.abort(), CHUNK_TIMEOUT_MS);
        try {
          await saveEmbedding(
            db,
            id,
            this.model,
            await this.embed(`${title}\n${text}`, call.signal),
          );
        } catch (error) {
          if (++failures === FAILURES_PER_ROUND) throw error;
        } finally {
          clearTimeout(timeout);
        }
      }
      if (chunks.length === 0 || (dimensions && dimensions !== this.dimensions))
        return;
    }
  }
}
