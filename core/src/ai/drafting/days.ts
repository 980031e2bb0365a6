import { addDays, weekdayOf } from '../../shared/time';
import { NUMBER, numberOf } from './numbers';
import { type Found, phrase, type Sentence } from './sentence';

/** Pattern: the words that introduce a deadline. */
export const BY = `(?:(?:(?:due|deadline|terminas)(?: is|:| -)? )?(?:by|before|until|till|no later than|at|on|iki|ne veliau (?:kaip|nei)(?: iki)?)|(?:due|deadline|terminas)(?: is|:| -)?)`;

const WEEKDAYS = [
  ['monday', 'pirma'],
  ['tuesday', 'antra'],
  ['wednesday', 'trecia'],
  ['thursday', 'ketvirta'],
  ['friday', 'penkta'],
  ['saturday', 'sesta'],
  ['sunday', 'sekma'],
].map(
  ([en = '', lt]) =>
    `${en}|${en.slice(0, 3)}(?:s|rs?)?|${lt}dien(?:is|io|iui|i)`,
);

const MONTHS = `jan(?:uary)?|sausio feb(?:ruary)?|vasario mar(?:ch)?|kovo \
apr(?:il)?|balandzio may|geguzes june?|birzelio july?|liepos aug(?:ust)?|rugpjucio \
sep(?:t|tember)?|rugsejo oct(?:ober)?|spalio nov(?:ember)?|lapkricio \
dec(?:ember)?|gruodzio`.split(' ');

function positionIn(patterns: string[], word = ''): number {
  return patterns.findIndex((each) => RegExp(`^(?:${each})$`).test(word)) + 1;
}

function dateOf(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCDate() === day && date.getUTCMonth() === month - 1;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** The first such date from today on; without a month, this month's or the next one's. */
function comingDate({ month, day = '' }: Found['parts'], today: string): Dates {
  const year = Number(today.slice(0, 4));
  const thisMonth = Number(today.slice(5, 7));
  const months = month
    ? [positionIn(MONTHS, month)]
    : [thisMonth, (thisMonth % 12) + 1];
  return [year, year + 1]
    .flatMap((each) => months.map((n) => dateOf(each, n, numberOf(day)) ?? ''))
    .filter((date) => date >= today)
    .sort()
    .slice(0, 1);
}

function comingWeekday(
  { next, nextAfter, weekday }: Found['parts'],
  today: string,
): Dates {
  const ahead = positionIn(WEEKDAYS, weekday) - weekdayOf(today);
  if (next ?? nextAfter) return [addDays(today, ahead + 7)];
  const first = (ahead + 7) % 7;
  return [addDays(today, first), addDays(today, first + 7)];
}

/** The dates that a phrase can mean, the likelier first. Empty if it names no real date. */
export type Dates = string[];
type Reader = (parts: Found['parts'], today: string) => Dates;

const inDays =
  (days: number): Reader =>
  (_, today) => [addDays(today, days)];

const MONTH = `(?<month>${MONTHS.join('|')})`;
const DAY = `(?<day>${NUMBER})(?:st|nd|rd|th|-?os|-?a)?`;
const DAY_WORD = String.raw`(?: ?(?:d\.?|dien(?:a|os|ai)))`;

const READERS: [string, Reader][] = [
  ['(?:the )?day after tomorrow|poryt|porytojaus', inDays(2)],
  ['tomorrow|tmrw|rytoj|rytojaus|rytdienos|ryt', inDays(1)],
  [
    `today|siandien|siandienos|this(?= (?:morning|afternoon|evening))|si(?= (?:ryta|vakara))|sios(?= dienos)`,
    inDays(0),
  ],
  [
    String.raw`(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)`,
    ({ year, month, day }) =>
      [dateOf(Number(year), Number(month), Number(day)) ?? []].flat(),
  ],
  [`(?:the )?${DAY} (?:of )?${MONTH}`, comingDate],
  [`${MONTH} (?:the )?${DAY}${DAY_WORD}?`, comingDate],
  [
    String.raw`(?<=(?:by|on|before) )the (?<day>\d\d?)(?:st|nd|rd|th)(?! (?:floor|shelf|table))`,
    comingDate,
  ],
  [String.raw`(?<=iki )(?<day>\d\d?)${DAY_WORD}`, comingDate],
  [
    `(?:(?<next>next(?: week(?: on)?)?|kit(?:a|o|os)(?: savaites?)?|ateinancios savaites) |(?:this(?: coming)?|si|sio|ateinanti) )?(?<weekday>${WEEKDAYS.join('|')})(?<nextAfter> next week)?`,
    comingWeekday,
  ],
  [
    '(?:the )?end of (?:the |this )?week|this week|(?:sios )?savaites (?:pabaigos|galo)|sia savaite',
    (_, today) => [addDays(today, 7 - weekdayOf(today))],
  ],
  [
    '(?:the )?end of (?:the |this )?month|(?:sio )?menesio (?:pabaigos|galo)',
    (_, today) => {
      const nextMonth = addDays(`${today.slice(0, 8)}28`, 4).slice(0, 8);
      return [addDays(`${nextMonth}01`, -1)];
    },
  ],
];

const PATTERNS = READERS.map(([source, read]) => ({
  pattern: phrase(`(?<by>${BY} )?(?:for )?(?:${source})`),
  read,
}));

const DESCRIBES_SOMETHING =
  /\b(?:the|last|from|since|every|each|of|to|kas|kiekviena|praeita|praejusi|nuo) $/;
/** "Penktadienio užsakymas" is Friday's order, unless "iki" or a time of day goes with it. */
const GENITIVE = /(?:dienio|rytojaus|dienos)$/;
const TIME_OF_DAY = /^ (?:ryt|vakar|piet|popiet|pabaig|\d)/;

function isDeadline(sentence: Sentence, found: Found): boolean {
  // "Sat" and "sun" are ordinary words too.
  const { by, next, weekday = '' } = found.parts;
  if (/^\w{3,5}$/.test(weekday))
    return Boolean(by ?? next) || TIME_OF_DAY.test(sentence.after(found));
  if (by) return true;
  if (DESCRIBES_SOMETHING.test(sentence.before(found))) return false;
  return !GENITIVE.test(found.text) || TIME_OF_DAY.test(sentence.after(found));
}

/** One entry for each phrase that names the day of the deadline. */
export function takeDays(sentence: Sentence, today: string): Dates[] {
  return PATTERNS.flatMap(({ pattern, read }) =>
    sentence
      .find(pattern)
      .filter((found) => isDeadline(sentence, found))
      .map((found) => {
        sentence.take(found);
        return read(found.parts, today);
      }),
  );
}
