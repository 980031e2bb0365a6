import { z } from 'zod';
import { PROCEDURE_BODY_MAX_LENGTH } from '../handbook/limits';
import { id, instant, language, optionalText, text } from '../shared/schemas';
import { ASSIGNEE_TYPES, PRIORITIES } from '../tasks/choices';
import {
  QUESTION_LIST_MAX,
  QUESTION_MAX_LENGTH,
  TASK_SENTENCE_MAX_LENGTH,
  TRANSLATION_MAX_LENGTH,
  TRANSLATION_MAX_TEXTS,
} from './limits';

const uploadKey = text(200);

/** Drafting and Ask always work; these parts depend on the server's set-up. */
export const aiCapabilities = z.object({
  speech_languages: z.array(language),
  translation: z.boolean(),
  language_model: z.boolean(),
});
export type AiCapabilities = z.infer<typeof aiCapabilities>;

export const transcription = z.object({
  location_id: id,
  key: uploadKey,
  language: language.default('en'),
  purpose: z.enum(['task', 'procedure']).default('task'),
});
export type Transcription = z.infer<typeof transcription>;

export const transcript = z.object({ text: z.string() });
export type Transcript = z.infer<typeof transcript>;

export const taskSentence = z.object({
  location_id: id,
  text: text(TASK_SENTENCE_MAX_LENGTH),
});
export type TaskSentence = z.infer<typeof taskSentence>;

/** A field is null where the sentence leaves it unsure. */
export const taskDraft = z.object({
  title: z.string().nullable(),
  priority: z.enum(PRIORITIES).nullable(),
  due_at: instant.nullable(),
  assignee_type: z.enum(ASSIGNEE_TYPES).nullable(),
  assignee_id: id.nullable(),
});
export type TaskDraft = z.infer<typeof taskDraft>;

export const procedureMaterial = z
  .object({
    location_id: id,
    text: text(PROCEDURE_BODY_MAX_LENGTH).optional(),
    key: uploadKey.optional(),
  })
  .refine(
    (given) => (given.text === undefined) !== (given.key === undefined),
    'Give either text or the key of an uploaded document',
  );
export type ProcedureMaterial = z.infer<typeof procedureMaterial>;

/** The title is empty where the text has none. */
export const procedureDraft = z.object({
  title: z.string(),
  body_markdown: z.string(),
});
export type ProcedureDraft = z.infer<typeof procedureDraft>;

export const question = z.object({
  location_id: id,
  question: text(QUESTION_MAX_LENGTH),
});
export type Question = z.infer<typeof question>;

export const questionList = z.object({
  location_id: id,
  questions: z.array(text(QUESTION_MAX_LENGTH)).max(QUESTION_LIST_MAX),
});
export type QuestionList = z.infer<typeof questionList>;

export const coveredReply = z.object({ questions: z.array(z.string()) });
export type CoveredReply = z.infer<typeof coveredReply>;

const citation = z.object({ id, title: z.string() });
export type Citation = z.infer<typeof citation>;

export const askReply = z.union([
  z.object({ answer: z.string(), sources: z.array(citation) }),
  z.object({ answer: z.null(), near: z.array(citation).optional() }),
]);
export type AskReply = z.infer<typeof askReply>;

export const translationRequest = z.object({
  location_id: id,
  target: language,
  texts: z
    .array(optionalText(TRANSLATION_MAX_LENGTH))
    .min(1)
    .max(TRANSLATION_MAX_TEXTS)
    .refine(
      (texts) => texts.join('').length <= TRANSLATION_MAX_LENGTH,
      `At most ${TRANSLATION_MAX_LENGTH} characters in all`,
    ),
});
export type TranslationRequest = z.infer<typeof translationRequest>;

/** In the order asked. */
export const translation = z.object({ texts: z.array(z.string()) });
export type Translation = z.infer<typeof translation>;
