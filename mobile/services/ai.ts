import { AI_REPLY_WITHIN_MS } from '@shift-staff/core/ai/limits';
import type {
  AiCapabilities,
  AskReply,
  ProcedureDraft,
  ProcedureMaterial,
  Question,
  TaskDraft,
  TaskSentence,
  Transcript,
  Transcription,
  Translation,
  TranslationRequest,
} from '@shift-staff/core/ai/schemas';
import { SECOND_MS } from '@shift-staff/core/shared/time';
import { api } from './api';

// The server gives up first, so that its reason is the one shown.
const timeout = AI_REPLY_WITHIN_MS + 5 * SECOND_MS;

const route =
  <Body, Reply>(name: string) =>
  (body: Body, signal?: AbortSignal): Promise<Reply> =>
    api.post<Reply>(`/ai/${name}`, body, { timeout, signal });

export const transcribe = route<Transcription, Transcript>('transcribe');
export const draftTask = route<TaskSentence, TaskDraft>('draft-task');
export const draftProcedure = route<ProcedureMaterial, ProcedureDraft>(
  'draft-procedure',
);
export const askHandbook = route<Question, AskReply>('ask');
export const translate = route<TranslationRequest, Translation>('translate');

export function fetchCapabilities(location: string): Promise<AiCapabilities> {
  return api.get('/ai/capabilities', { location });
}
