import { RECORDING_MAX_SECONDS } from '@shift-staff/core/ai/limits';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Refusal } from '../../../platform/refusal';
import { runProgram } from './programs';
import { type Priming, type Recogniser, WAV_HEADER_BYTES } from './recogniser';

const SAMPLE_RATE = 16_000;
/** A recorder stops a moment after it is told to. */
const MAX_SECONDS = RECORDING_MAX_SECONDS + 2;
/** Of 32,767. Recognisers make words up when they are given silence. */
const QUIETEST_PEAK = 100;

/** From a file, since an m4a cannot be read from a pipe. Playlists and addresses are not followed. */
async function decode(cwd: string, signal: AbortSignal): Promise<void> {
  const options = Object.entries({
    '-v': 'fatal',
    '-protocol_whitelist': 'file',
    '-format_whitelist': 'mov,matroska,ogg,wav,mp3,aac',
    '-i': 'recording',
    '-t': MAX_SECONDS + 1,
    '-map': '0:a:0',
    '-ac': 1,
    '-ar': SAMPLE_RATE,
    '-map_metadata': -1,
    '-fflags': '+bitexact',
  });
  await runProgram('ffmpeg', options, ['speech.wav'], { cwd, signal }).catch(
    (error: { code?: unknown }) => {
      throw typeof error.code === 'number'
        ? new Refusal('recording_unreadable')
        : error;
    },
  );
}

function requireSpeech(samples: Buffer): void {
  if (samples.length / 2 > MAX_SECONDS * SAMPLE_RATE)
    throw new Refusal('recording_too_long');
  for (let at = 0; at + 1 < samples.length; at += 2)
    if (Math.abs(samples.readInt16LE(at)) >= QUIETEST_PEAK) return;
  throw new Refusal('nothing_heard');
}

export async function transcribe(
  recogniser: Recogniser,
  recording: Buffer,
  priming: Priming,
  signal: AbortSignal,
): Promise<string> {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'shift-staff-voice-'));
  try {
    await fs.writeFile(path.join(folder, 'recording'), recording);
    await decode(folder, signal);
    const wav = path.join(folder, 'speech.wav');
    requireSpeech((await fs.readFile(wav)).subarray(WAV_HEADER_BYTES));
    const text = await recogniser.recognise(wav, priming, signal);
    if (!/[\p{L}\p{N}]/u.test(text)) throw new Refusal('nothing_heard');
    return text;
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}
