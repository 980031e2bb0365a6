/** The share of each context's probability that is kept for words not seen after it. */
const BACK_OFF = { unigram: 0.5, bigram: 0.4, trigram: 0.4 };

type Counts = Map<string, Map<string, number>>;

function countFollowers(sentences: string[][], contextLength: number): Counts {
  const counts: Counts = new Map();
  for (const sentence of sentences) {
    const words = ['<s>', ...sentence, '</s>'];
    for (let at = Math.max(contextLength, 1); at < words.length; at++) {
      const context = words.slice(at - contextLength, at).join(' ');
      const followers = counts.get(context) ?? new Map<string, number>();
      const word = words[at] ?? '';
      counts.set(context, followers.set(word, (followers.get(word) ?? 0) + 1));
    }
  }
  return counts;
}

/** Each n-gram's probability: its share of the context, mixed with the shorter n-gram's. */
function interpolate(
  counts: Counts,
  backOff: number,
  shorter: Map<string, number>,
): Map<string, number> {
  const chances = new Map<string, number>();
  for (const [context, followers] of counts) {
    const total = [...followers.values()].reduce((sum, n) => sum + n, 0);
    for (const [word, count] of followers) {
      const gram = context ? `${context} ${word}` : word;
      const fallback = shorter.get(gram.replace(/^\S+ /, '')) ?? 0;
      chances.set(gram, ((1 - backOff) * count) / total + backOff * fallback);
    }
  }
  return chances;
}

/** A trigram model of the sentences in ARPA format, backed off to the `background` words. */
export function trigramModel(
  sentences: string[][],
  background: Map<string, number>,
): string {
  const [single, pairs, triples] = [0, 1, 2].map((length) =>
    countFollowers(sentences, length),
  ) as [Counts, Counts, Counts];
  const unigrams = new Map([
    ['<s>', 1e-99],
    ...[...background].map(
      ([word, p]) => [word, p * BACK_OFF.unigram] as const,
    ),
    ...interpolate(single, BACK_OFF.unigram, background),
  ]);
  const bigrams = interpolate(pairs, BACK_OFF.bigram, unigrams);
  const trigrams = interpolate(triples, BACK_OFF.trigram, bigrams);

  const log = (chance: number): string => Math.log10(chance).toFixed(4);
  const section = (
    grams: Map<string, number>,
    contexts?: Counts,
    backOff = 1,
  ): string =>
    [...grams]
      .map(([gram, chance]) =>
        [log(chance), gram, contexts && log(contexts.has(gram) ? backOff : 1)]
          .join(' ')
          .trim(),
      )
      .join('\n');
  return [
    `\\data\\\nngram 1=${unigrams.size}\nngram 2=${bigrams.size}\nngram 3=${trigrams.size}`,
    `\\1-grams:\n${section(unigrams, pairs, BACK_OFF.bigram)}`,
    `\\2-grams:\n${section(bigrams, triples, BACK_OFF.trigram)}`,
    `\\3-grams:\n${section(trigrams)}`,
    '\\end\\\n',
  ].join('\n\n');
}
