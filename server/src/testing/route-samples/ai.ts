import type { RouteSamples } from '../routes';
import { upload } from '../task-fixtures';

export default {
  'POST /ai/transcribe': async ({ owner, location }) =>
    upload(owner, location, 'Not a recording', { kind: 'voice' }),
  'POST /ai/draft-procedure': () => ({ body: { text: 'Lock the door.' } }),
} satisfies RouteSamples;
