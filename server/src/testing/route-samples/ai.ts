import { sendFile } from '../../features/ai/testing/requests';
import type { RouteSamples } from '../routes';

export default {
  'POST /ai/transcribe': async ({ owner, location }) =>
    sendFile(owner, location.id, 'voice', 'Not a recording'),
  'POST /ai/draft-procedure': () => ({ body: { text: 'Lock the door.' } }),
} satisfies RouteSamples;
