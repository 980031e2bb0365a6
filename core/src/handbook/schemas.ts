import { z } from 'zod';
import {
  id,
  instant,
  locationQuery,
  optionalText,
  pageQuery,
  text,
} from '../shared/schemas';
import {
  PROCEDURE_BODY_MAX_LENGTH,
  PROCEDURE_TITLE_MAX_LENGTH,
  SEARCH_MAX_LENGTH,
} from './limits';

const source = z.enum(['typed', 'voice', 'upload']);
export type ProcedureSource = z.infer<typeof source>;

/** `draft` is a procedure that only managers see, such as an unpublished one. */
const state = z.enum(['draft', 'published']);
export type ProcedureState = z.infer<typeof state>;

export const procedureText = z.object({
  title: text(PROCEDURE_TITLE_MAX_LENGTH),
  body_markdown: text(PROCEDURE_BODY_MAX_LENGTH),
});
export type ProcedureText = z.infer<typeof procedureText>;

export const procedure = z.object({
  id,
  location_id: id,
  title: z.string(),
  body_markdown: z.string(),
  source,
  state,
  revision: z.int(),
  updated_at: instant,
});
export type Procedure = z.infer<typeof procedure>;

export const procedureSummary = procedure
  .omit({ body_markdown: true })
  .extend({ excerpt: z.string() });
export type ProcedureSummary = z.infer<typeof procedureSummary>;

export const newProcedure = procedureText.extend({
  id: id.optional(),
  location_id: id,
  source: source.default('typed'),
  state: state.default('published'),
});
export type NewProcedure = z.infer<typeof newProcedure>;

/** With `revision`, the change is refused if someone saved a later one. */
export const procedureChange = procedureText
  .extend({ state, revision: z.int32() })
  .partial();
export type ProcedureChange = z.infer<typeof procedureChange>;

export const procedureQuery = pageQuery.extend({
  ...locationQuery.shape,
  q: optionalText(SEARCH_MAX_LENGTH).optional(),
});
export type ProcedureQuery = z.infer<typeof procedureQuery>;
