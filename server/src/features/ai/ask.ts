import {
  answerByQuoting,
  notCovered,
  type Passage,
} from '@shift-staff/core/ai/asking/quoting';
import { topicsOf } from '@shift-staff/core/ai/asking/topics';
import type { AskReply, Question } from '@shift-staff/core/ai/schemas';
import type { Database } from '../../platform/database/database';
import { nearestPassages, searchPassages } from '../handbook/passages';
import type { Embedder } from './embedder';
import { answerByModel } from './model/answers';
import type { ModelServer } from './model/servers';

/** From each of the two searches; together they fit a context of 4,096 tokens. */
const PASSAGES_FOR_MODEL = 4;

export type Answerer = (
  question: Question,
  signal: AbortSignal,
) => Promise<AskReply>;

export function quotingAnswerer(db: Database): Answerer {
  return async ({ location_id, question }) => {
    const topics = topicsOf(question);
    return answerByQuoting(
      topics,
      await searchPassages(db, location_id, topics),
    );
  };
}

export function modelAnswerer(
  db: Database,
  chat: ModelServer,
  embedder?: Embedder,
): Answerer {
  async function byMeaning(
    { location_id, question }: Question,
    signal: AbortSignal,
  ): Promise<Passage[]> {
    if (!embedder) return [];
    const vector = await embedder.embed(question, signal);
    embedder.catchUp();
    return nearestPassages(
      db,
      location_id,
      embedder.model,
      vector,
      PASSAGES_FOR_MODEL,
    );
  }

  return async (asked, signal) => {
    const topics = topicsOf(asked.question);
    const findings = await searchPassages(db, asked.location_id, topics);
    const found = [
      ...findings.passages.slice(0, PASSAGES_FOR_MODEL),
      ...(await byMeaning(asked, signal)),
    ];
    const passages = [
      ...new Map(
        found.map((each) => [each.procedure_id + each.text, each]),
      ).values(),
    ];
    const answer =
      passages.length > 0 &&
      (await answerByModel(chat, asked.question, passages, signal));
    return answer || notCovered(topics, findings);
  };
}
