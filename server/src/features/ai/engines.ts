import type { AiCapabilities } from '@shift-staff/core/ai/schemas';
import type { Settings } from '../../platform/settings';
import { ModelServer } from './model/servers';
import { pocketsphinx } from './speech/pocketsphinx';
import { hasPocketsphinx, isInstalled } from './speech/programs';
import type { Recogniser } from './speech/recogniser';
import { whisper } from './speech/whisper';

/** What this server has to work with. A part that is missing falls back to rules, or is off. */
export interface Engines {
  chat?: ModelServer;
  embeddings?: ModelServer;
  recogniser?: Recogniser;
}

export function enginesFrom(settings: Settings): Engines {
  const serverAt = (
    url?: string,
    model = 'default',
  ): ModelServer | undefined =>
    url
      ? new ModelServer({ url, model, apiKey: settings.AI_API_KEY })
      : undefined;
  const chat = serverAt(settings.AI_CHAT_URL, settings.AI_CHAT_MODEL);
  const speech = serverAt(settings.AI_SPEECH_URL, settings.AI_SPEECH_MODEL);
  const local = hasPocketsphinx() ? pocketsphinx : undefined;
  return {
    chat,
    embeddings:
      chat &&
      serverAt(settings.AI_EMBEDDINGS_URL, settings.AI_EMBEDDINGS_MODEL),
    recogniser: isInstalled('ffmpeg')
      ? speech
        ? whisper(speech)
        : local
      : undefined,
  };
}

export function capabilitiesOf({ chat, recogniser }: Engines): AiCapabilities {
  return {
    speech_languages: recogniser?.languages ?? [],
    translation: chat !== undefined,
    language_model: chat !== undefined,
  };
}

export function whatIsOff(settings: Settings): string[] {
  const { chat, embeddings, recogniser } = enginesFrom(settings);
  const notes = [
    !recogniser &&
      'Voice notes are off: run `npm run setup:voice`, which installs ffmpeg and pocketsphinx.',
    !settings.AI_SPEECH_URL &&
      'Lithuanian speech is off: set AI_SPEECH_URL to a whisper.cpp server.',
    !chat &&
      'Translation is off, and drafts and Ask work by rules: set AI_CHAT_URL to a llama.cpp server.',
    chat &&
      !embeddings &&
      'Ask finds procedures by their words only: set AI_EMBEDDINGS_URL to search by meaning too.',
    !chat &&
      settings.AI_EMBEDDINGS_URL &&
      'AI_EMBEDDINGS_URL is unused until AI_CHAT_URL is set.',
  ];
  return notes.filter((note): note is string => Boolean(note));
}
