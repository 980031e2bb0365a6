import fs from 'node:fs/promises';
import { SPHINX } from './programs';

const COMMON_WORDS = 12_000;

/**
 * The likeliest words of pocketsphinx's own English model, with probabilities that sum to 1.
 * The layout is that of sphinxbase's ngram_model_trie.c: a header, counts, quantising tables,
 * 12-byte unigrams, the longer n-grams, and last the words.
 */
async function readCommonWords(): Promise<Map<string, number>> {
  const model = await fs.readFile(SPHINX.languageModel);
  const header = 'Trie Language Model'.length;
  const order = model.readUInt8(header);
  const count = model.readUInt32LE(header + 1);
  const tables = 4 + (2 * (order - 2) + 1) * 2 ** 16 * 4;
  const unigrams = header + 1 + order * 4 + tables;

  const common = model
    .toString('latin1', model.length - count * 12)
    .split('\0')
    .slice(-count - 1, -1)
    .map(
      (word, at) =>
        [word, 1.0001 ** model.readFloatLE(unigrams + at * 12)] as const,
    )
    .filter(([word]) => /^[a-z']+$/.test(word))
    .sort((a, b) => b[1] - a[1])
    .slice(0, COMMON_WORDS);
  // Flattened, since orders at work are not worded like the conversation that it was trained on.
  const total = common.reduce((sum, [, chance]) => sum + chance ** 0.75, 0);
  return new Map(
    common.map(([word, chance]) => [word, chance ** 0.75 / total]),
  );
}

let commonWords: Promise<Map<string, number>> | undefined;

export function commonEnglish(): Promise<Map<string, number>> {
  return (commonWords ??= readCommonWords());
}

/** The dictionary's ways to say each of these words; a word that it lacks is left out. */
export async function lookUp(
  words: Set<string>,
): Promise<Map<string, string[]>> {
  const dictionary = await fs.readFile(SPHINX.dictionary, 'latin1');
  const found = new Map<string, string[]>();
  for (const [, word = '', phones = ''] of dictionary.matchAll(
    /^([^ (\n]+)\S* (.+)$/gm,
  ))
    if (words.has(word)) found.set(word, [...(found.get(word) ?? []), phones]);
  return found;
}
