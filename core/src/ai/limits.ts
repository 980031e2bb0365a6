import {
  PROCEDURE_BODY_MAX_LENGTH,
  PROCEDURE_TITLE_MAX_LENGTH,
} from '../handbook/limits';
import { SECOND_MS } from '../shared/time';

export const QUESTION_MAX_LENGTH = 500;
export const QUESTION_LIST_MAX = 10;
export const RECORDING_MAX_SECONDS = 60;

/** More than a minute of fast speech. */
export const TASK_SENTENCE_MAX_LENGTH = 1500;

export const TRANSLATION_MAX_TEXTS = 200;
/** Of all the texts in one request: the longest procedure fits. */
export const TRANSLATION_MAX_LENGTH =
  PROCEDURE_TITLE_MAX_LENGTH + PROCEDURE_BODY_MAX_LENGTH;

/** The server answers an `/ai` request within this time, so the app waits as long. */
export const AI_REPLY_WITHIN_MS = 60 * SECOND_MS;
