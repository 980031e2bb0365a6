import { z } from 'zod';
import { id, instant, pageOf } from '../shared/schemas';

const noticeKind = z.enum([
  'task_assigned',
  'task_commented',
  'task_sent_back',
  'correction_requested',
  'correction_decided',
  'shift_flagged',
  'reading_out_of_range',
]);
export type NoticeKind = z.infer<typeof noticeKind>;

export const notice = z.object({
  id,
  location_id: id,
  kind: noticeKind,
  /** The task, correction, shift or equipment that the notice opens. */
  subject_id: id,
  /** The values in the sentence that the app writes for `kind`. */
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  created_at: instant,
  read_at: instant.nullable(),
});
export type Notice = z.infer<typeof notice>;

export const noticePage = pageOf(notice).extend({ unread: z.int() });
export type NoticePage = z.infer<typeof noticePage>;

/** Only what the person was shown becomes read. */
export const noticesRead = z.object({ ids: z.array(id).min(1).max(200) });
