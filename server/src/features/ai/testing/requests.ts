import type { Client } from '../../../testing/client';

export function sendFile(
  person: Client,
  location_id: string,
  kind: 'voice' | 'document',
  bytes: Buffer | string,
) {
  const form = new FormData();
  form.set(
    'file',
    new Blob([typeof bytes === 'string' ? bytes : new Uint8Array(bytes)]),
    'file',
  );
  return person.send(
    'POST',
    `/media?location=${location_id}&kind=${kind}`,
    form,
  );
}

/** The `/ai` routes as one person at one location calls them. Each gives the reply whatever its status. */
export function aiOf(person: Client, location_id: string) {
  const post = (route: string, body: object) =>
    person.send('POST', `/ai/${route}`, { location_id, ...body });
  async function postFile(
    route: string,
    kind: 'voice' | 'document',
    bytes: Buffer | string,
    fields = {},
  ) {
    const upload = await sendFile(person, location_id, kind, bytes);
    return upload.status === 200
      ? post(route, { key: upload.body.key, ...fields })
      : upload;
  }
  return {
    post,
    capabilities: () => person.get(`/ai/capabilities?location=${location_id}`),
    ask: (question: string) => post('ask', { question }),
    draftTask: (text: string) => post('draft-task', { text }),
    draftProcedure: (text: string) => post('draft-procedure', { text }),
    convert: (bytes: Buffer | string) =>
      postFile('draft-procedure', 'document', bytes),
    transcribe: (bytes: Buffer | string, fields = {}) =>
      postFile('transcribe', 'voice', bytes, fields),
    translate: (texts: string[], target = 'lt') =>
      post('translate', { texts, target }),
    publish: (title: string, body_markdown: string, state = 'published') =>
      person.post('/procedures', { location_id, title, body_markdown, state }),
  };
}
