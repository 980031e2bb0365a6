import { capitalised, shortened } from '../../handbook/wording';
import { TITLE_MAX_LENGTH } from '../../tasks/limits';
import type { TaskDraft } from '../schemas';
import { aliasesOf, type Roster, takeAssignee } from './assignee';
import { type Moment, takeDeadline } from './deadline';
import { takePriority } from './priority';
import { CLAUSE_END, CLAUSE_START, phrase, Sentence } from './sentence';

export type DraftContext = Roster & Moment;

const OPENING = phrase(
  `(?<=${CLAUSE_START})(?:(?:hey|hi|ok|okay|so|um|please|(?:can|could|would) (?:you|someone)|` +
    `(?:create|add|make) an? (?:new )?task(?: to)?|new task|(?:(?:we|i|you|someone) )?(?:needs? to|ha(?:s|ve) to|should|must|will)|` +
    `(?:remember|don't forget) to|(?<=\\| )to|labas|prasau|prasom|reikia|reikes|reiketu|turi|turetu|tegul?|kad|nepamirs(?:k|kite|ti)|` +
    `(?:sukurk|sukurti|nauja) uzduot(?:i|is))\\b ?)+(?<! )`,
);
const CLOSING = phrase(
  `(?:please|thanks|thank you|prasau|aciu|and|ir|(?<=${CLAUSE_START})(?:do it|does it|it's|it is|task|uzduotis|but|bet))(?=${CLAUSE_END})`,
);

function titleOf(sentence: Sentence): string | null {
  sentence.takeAll(OPENING);
  sentence.takeAll(CLOSING);
  const stretches = sentence
    .rest()
    .filter((stretch) => /[\p{L}\p{N}]/u.test(stretch))
    .map((stretch) => stretch.replace(/^[\s.:;!?–—-]+(?!\d)/, ' '));
  const title = stretches
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/(?: ?,)+/g, ',')
    .replace(/^[ ,]+|[ ,.:;!?(–—-]+$/g, '');
  return title ? shortened(capitalised(title), TITLE_MAX_LENGTH) : null;
}

/** Reads a task from an English or Lithuanian sentence, typed or transcribed. */
export function draftTaskByRules(
  text: string,
  context: DraftContext,
): TaskDraft {
  const sentence = new Sentence(text);
  const aliases = aliasesOf(context);
  const names = aliases.map(({ source }) => source).join('|');

  const priority = takePriority(sentence);
  const due_at = takeDeadline(sentence, context, RegExp(`^ (?:${names})\\b`));
  const assignee = takeAssignee(sentence, aliases);
  return { title: titleOf(sentence), priority, due_at, ...assignee };
}
