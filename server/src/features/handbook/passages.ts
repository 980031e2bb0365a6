import type { Findings, Passage } from '@shift-staff/core/ai/asking/quoting';
import type { Topic } from '@shift-staff/core/ai/asking/topics';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Db } from '../../platform/database/database';
import { statement } from '../../platform/database/query';
import {
  procedureChunks,
  procedures,
} from '../../platform/database/tables/handbook';

const byTopics = statement<Passage & { mentions: number[] }>(
  'passages_by_topics',
  `with topics as materialized (
     select * from unnest($2::tsquery[], $3::tsquery[], $4::float8[])
       with ordinality as topic(own, any_form, weight, at)
   ), hits as materialized (
     select c.id, t.at, t.weight * (
         case when c.stems @@ t.own then 1 else 0.8::float8 end +
         case when c.title_stems @@ t.any_form then 0.2::float8 else 0 end) as credit
     from procedure_chunks c join topics t on c.stems @@ t.any_form
     where c.location_id = $1
   ), counts as (
     select at, count(*) as mentions from hits group by at
   ), best as (
     select id, sum(credit / ln(mentions + 8)) as score
     from hits join counts using (at) group by id order by score desc limit 16
   )
   select c.procedure_id, p.title, c.text,
     array(select coalesce(mentions, 0)::int from topics left join counts using (at) order by at) as mentions
   from best join procedure_chunks c using (id) join procedures p on p.id = c.procedure_id
   order by score desc, p.sort_title, c.position`,
);

/** The published passages that speak of the most topics, best first. */
export async function searchPassages(
  db: Database,
  locationId: string,
  topics: Topic[],
): Promise<Findings> {
  const passages = await byTopics(db, [
    locationId,
    topics.map(({ stem }) => stem),
    topics.map(({ stem, alternatives }) => [stem, ...alternatives].join(' | ')),
    topics.map(({ weight }) => weight),
  ]);
  return { passages, mentions: passages[0]?.mentions ?? [] };
}

const { procedure_id, text, embedding, embedding_model } = procedureChunks;
const itsProcedure = eq(procedures.id, procedure_id);

export function nearestPassages(
  db: Db,
  locationId: string,
  model: string,
  vector: number[],
  limit: number,
): Promise<Passage[]> {
  return db
    .select({ procedure_id, title: procedures.title, text })
    .from(procedureChunks)
    .innerJoin(procedures, itsProcedure)
    .where(
      and(
        eq(procedureChunks.location_id, locationId),
        eq(embedding_model, model),
        sql`vector_dims(${embedding}) = ${vector.length}`,
      ),
    )
    .orderBy(sql`${embedding} <=> ${JSON.stringify(vector)}::vector`)
    .limit(limit);
}

/** In random order, so that neither a chunk that always fails nor a second process holds up the rest. */
export function chunksToEmbed(
  db: Db,
  model: string,
  dimensions: number | null,
): Promise<{ id: string; title: string; text: string }[]> {
  return db
    .select({ id: procedureChunks.id, title: procedures.title, text })
    .from(procedureChunks)
    .innerJoin(procedures, itsProcedure)
    .where(
      sql`${embedding_model} is distinct from ${model} or vector_dims(${embedding}) <> ${dimensions}`,
    )
    .orderBy(sql`random()`)
    .limit(100);
}

export async function saveEmbedding(
  db: Db,
  chunkId: string,
  model: string,
  vector: number[],
): Promise<void> {
  await db
    .update(procedureChunks)
    .set({ embedding: vector, embedding_model: model })
    .where(eq(procedureChunks.id, chunkId));
}
