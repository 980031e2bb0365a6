import { type Block, toBlocks, toMarkdown } from '../../handbook/blocks';
import { stemOf, wordsOf } from '../../handbook/terms';
import type { AskReply, Citation } from '../schemas';
import type { Topic } from './topics';
import { FILLER } from './vocabulary';

export interface Passage {
  procedure_id: string;
  title: string;
  text: string;
}

export interface Findings {
  passages: Passage[];
  /** For each topic, how many passages of the handbook mention it. */
  mentions: number[];
}

/** The share of a question that a passage must speak of to answer it, or to be listed as near. */
const ANSWERS = 0.69;
const IS_NEAR = 0.3;
const NEAR_MAX = 3;
const SYNONYM_CREDIT = 0.85;
const OTHER_LINE_CREDIT = 0.4;

interface Reading {
  passage: Passage;
  coverage: number;
  rank: number;
  quote: Block[];
}

/** Without filler, whose stems can be those of real words: "kas" is not "kasa". */
function meaningOf(text: string): Set<string> {
  return new Set(
    wordsOf(text)
      .filter((word) => !FILLER.has(word))
      .map(stemOf),
  );
}

function creditFor({ stem, alternatives }: Topic, stems: Set<string>): number {
  if (stems.has(stem)) return 1;
  return alternatives.some((each) => stems.has(each)) ? SYNONYM_CREDIT : 0;
}

function read(passage: Passage, topics: Topic[]): Reading {
  const blocks = toBlocks(passage.text);
  const headings = blocks.filter(({ kind }) => kind === 'heading');
  const subject = meaningOf(
    [passage.title, ...headings.map(({ text }) => text)].join(' '),
  );
  const whole = meaningOf(passage.text);
  const total = topics.reduce((sum, { weight }) => sum + weight, 0);
  const share = (credit: (topic: Topic) => number): number =>
    topics.reduce((sum, topic) => sum + topic.weight * credit(topic), 0) /
    total;

  const bySubject = share((topic) => creditFor(topic, subject));
  const lines = blocks.map((block) => {
    const stems = meaningOf(block.text);
    return share((topic) =>
      Math.max(
        creditFor(topic, subject),
        creditFor(topic, stems),
        creditFor(topic, whole) * OTHER_LINE_CREDIT,
      ),
    );
  });
  const coverage = Math.max(bySubject, ...lines);
  // A question about the subject as a whole gets the whole passage.
  const isAboutOneLine = bySubject < IS_NEAR;
  const quote = blocks.filter(
    (_, at) => !isAboutOneLine || lines[at] === coverage,
  );
  return { passage, coverage, rank: coverage + bySubject * 0.3, quote };
}

export function citationsOf(passages: Passage[]): Citation[] {
  const titles = new Map(
    passages.map((each) => [each.procedure_id, each.title]),
  );
  return [...titles].map(([id, title]) => ({ id, title }));
}

/** Best first. A word that the handbook uses everywhere counts for less than a rare or unknown one. */
function readAll(topics: Topic[], { passages, mentions }: Findings): Reading[] {
  const weighed = topics.map((topic, at) => ({
    ...topic,
    weight: topic.weight / (1 + 0.2 * Math.log1p(mentions[at] ?? 0)),
  }));
  return passages
    .map((passage) => read(passage, weighed))
    .sort((a, b) => b.rank - a.rank);
}

export function notCovered(topics: Topic[], findings: Findings): AskReply {
  const near = citationsOf(
    readAll(topics, findings)
      .filter(({ coverage }) => coverage >= IS_NEAR)
      .map(({ passage }) => passage),
  ).slice(0, NEAR_MAX);
  return near.length > 0 ? { answer: null, near } : { answer: null };
}

/** Answers in the procedure's own words, or not at all. */
export function answerByQuoting(topics: Topic[], findings: Findings): AskReply {
  const best = readAll(topics, findings).find(
    ({ coverage }) => coverage >= ANSWERS,
  );
  return best
    ? { answer: toMarkdown(best.quote), sources: citationsOf([best.passage]) }
    : notCovered(topics, findings);
}
