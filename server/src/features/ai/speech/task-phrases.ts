const list = (text: string): string[] =>
  text.split(',').map((each) => each.trim());

const VERBS =
  list(`clean, clean, clean, wipe, wipe down, wash, mop, sweep, scrub, empty, refill, restock,
  check, check, count, order, replace, change, fix, descale, defrost, sanitize, polish, label, prepare,
  tidy, take out, put away, bring in, throw out, top up, fill, lock, unlock, open, close, turn off, turn on,
  water, unpack, sort, print, update, call, rinse, dust, vacuum, stack, fold, move, set up, clear, test,
  collect, pick up, buy, bake, cut, slice, chop, make, record, sign, return, charge, unload, deep clean`);

const THINGS =
  list(`fryer, fridge, freezer, oven, grill, dishwasher, coffee machine, espresso machine,
  grinder, ice machine, microwave, toaster, blender, kettle, sink, drain, counter, bar, tables, chairs,
  floor, windows, shelves, toilets, bathroom, kitchen, terrace, storeroom, bins, trash, rubbish, recycling,
  boxes, till, cash, receipts, invoices, napkins, cups, lids, glasses, plates, cutlery, knives, trays,
  towels, aprons, gloves, soap, straws, milk, oat milk, coffee beans, sugar, syrups, tea, bread, cakes,
  pastries, croissants, sandwiches, soup, salad, vegetables, fruit, lemons, eggs, butter, cheese, oil,
  bottles, drinks, delivery, supplier, stock, menu, menus, menu board, prices, display case, front door,
  back door, lights, light bulb, plants, filter, filters, temperature, expiry dates, first aid kit,
  fire extinguisher, card reader, printer, paper, mirrors, mats, walls, steam wand, pans, rota, schedule`);

const HOURS = list(
  'one,two,three,four,five,six,seven,eight,nine,ten,eleven,twelve',
);
const DAYS =
  list(`today, today, tomorrow, tomorrow, tomorrow, tonight, monday, tuesday, wednesday,
  thursday, friday, saturday, sunday`);
const PRIORITIES =
  list(`high priority, high priority, high priority, low priority, low priority,
  normal priority, medium priority, urgent, it's urgent, not urgent, no rush, as soon as possible, important`);

const SLOTS: Record<string, string[]> = {
  verb: VERBS,
  thing: THINGS,
  hour: HOURS,
  day: DAYS,
  priority: PRIORITIES,
  minutes: list('ten, fifteen, twenty, thirty, thirty, thirty, forty five'),
  weekday: DAYS.slice(6),
  part: list('morning, afternoon, evening'),
  job: list(`$verb the $thing, $verb the $thing, $verb the $thing, $verb $thing, $verb all the $thing,
    $verb the $thing and the $thing, $verb the $thing in the $thing, $verb more $thing`),
  time: list(`$hour pm, $hour pm, $hour pm, $hour am, $hour, $hour o'clock, $hour $minutes, $hour $minutes pm,
    $hour $minutes am, half past $hour, noon, $hour in the $part`),
  when: list(`by $time, by $time, by $time, at $time, before $time, by $day, $day, $day by $time, $day at $time,
    by $time $day, on $weekday, next $weekday, tomorrow $part, this $part, by $weekday $part, in $minutes minutes,
    in $hour hours, in an hour, in half an hour, by the end of the day, before closing`),
  task: list(`$job $when $priority $who, $job $when $priority $who, $job $when $who, $job $when $who $priority,
    $who $job $when, $who please $job $when $priority, ask $who to $job $when, tell $who to $job $when,
    $job for $who $when, $who needs to $job $when, $priority $job $when $who, $job $when, please $job $priority,
    $job $when assign it to $who, $who should $job, $who can you $job $when`),
};

const SENTENCES = 3000;

/** Sentences as a manager might say them, the same ones every time. */
export function sampleSentences(
  assignees: string[],
  titles: string[],
): string[][] {
  let seed = 1;
  const pick = (choices: string[] = []): string => {
    seed = (seed * 48271) % 2147483647;
    return choices[seed % choices.length] ?? '';
  };
  const slots: Record<string, string[]> = {
    ...SLOTS,
    who: [...assignees, 'everyone', 'the whole team'],
  };
  const fill = (slot: string): string => {
    const usesTitle =
      slot === 'job' && titles.length > 0 && pick(['y', '', '', '']);
    return usesTitle
      ? pick(titles)
      : pick(slots[slot]).replace(/\$(\w+)/g, (_, inner: string) =>
          fill(inner),
        );
  };
  return Array.from({ length: SENTENCES }, () => fill('task').split(/\s+/));
}
