import { request } from '../api';
import { ApiError } from '../apiError';
import { dropKeptFile, keptFileUri } from '../keptFiles';
import { uploadMedia } from '../media';
import { onStorageChangedElsewhere } from '../otherTabs';
import { textStorage } from '../storage';
import { Queue } from './queue';
import { Sender, type Timer, type Transport } from './sender';
import { EntryStore, OUTBOX_PREFIX } from './store';

export interface Outbox {
  queue: Queue;
  sender: Sender;
}

const after: Timer = (ms, action) => {
  const timer = setTimeout(action, ms);
  return () => clearTimeout(timer);
};

function transportFor(asUser: string): Transport {
  return {
    request: (config) => request({ ...config, asUser }),
    async uploadPhoto(upload) {
      const uri = await keptFileUri(upload.id);
      if (uri === null) throw new ApiError('photo_missing');
      return uploadMedia({ ...upload, uri, kind: 'photo', asUser });
    },
  };
}

function openOutbox(userId: string): Outbox {
  const queue = new Queue(new EntryStore(textStorage, userId), dropKeptFile);
  // The next change reads again, and reports the failure to the person.
  const load = (): void => void queue.load().catch(() => undefined);
  load();
  onStorageChangedElsewhere(OUTBOX_PREFIX, load);
  return { queue, sender: new Sender(queue, transportFor(userId), after) };
}

const opened = new Map<string, Outbox>();

export function outboxOf(userId: string): Outbox {
  const outbox = opened.get(userId) ?? openOutbox(userId);
  opened.set(userId, outbox);
  return outbox;
}
