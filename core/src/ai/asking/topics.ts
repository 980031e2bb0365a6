import { stemOf, wordsOf } from '../../handbook/terms';
import { alternativesOf, FILLER, isGeneral } from './vocabulary';

const TOPICS_MAX = 24;
const GENERAL_WEIGHT = 0.35;

/** One thing that a question is about. */
export interface Topic {
  stem: string;
  alternatives: string[];
  /** 1 for a word that names the subject, less for an everyday one. */
  weight: number;
}

export function topicsOf(question: string): Topic[] {
  const topics = new Map<string, Topic>();
  for (const word of wordsOf(question).filter((each) => !FILLER.has(each))) {
    const stem = stemOf(word);
    const weight = isGeneral(stem) || /^\d/.test(stem) ? GENERAL_WEIGHT : 1;
    topics.set(stem, { stem, alternatives: alternativesOf(word), weight });
  }
  return [...topics.values()]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, TOPICS_MAX);
}
