import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localDateOf, localTimeOf } from '../../shared/time';
import { TITLE_MAX_LENGTH } from '../../tasks/limits';
import { draftTaskByRules } from './draft-task';

const named = (...names: string[]) => names.map((name) => ({ id: name, name }));
const WEDNESDAY_10_00 = Date.parse('2027-02-10T08:00:00Z');
const cafe = {
  now: WEDNESDAY_10_00,
  timezone: 'Europe/Vilnius',
  people: named(
    'Tomas Kazlauskas',
    'Rūta',
    'Eglė',
    'Kęstutis',
    'Mark Hill',
    'Jonas Petraitis',
    'Jonas Urbonas',
    'Andrius',
  ),
  groups: named('Kitchen', 'Baristas', 'Virtuvė', 'Padavėjai'),
};

/** "title | priority | local deadline | assignee", with a dash for null. */
function draft(text: string, changes = {}): string {
  const context = { ...cafe, ...changes };
  const { title, priority, due_at, assignee_type, assignee_id } =
    draftTaskByRules(text, context);
  const due =
    due_at &&
    `${localDateOf(due_at, context.timezone).slice(5)} ${localTimeOf(due_at, context.timezone)}`;
  return [title, priority, due, assignee_id?.split(' ')[0] ?? assignee_type]
    .map((field) => field ?? '-')
    .join(' | ');
}

const cases = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.trim().split(' => '));

describe('drafting a task by rules', () => {
  it.each(
    cases(`
    Clean the fryer by 6 pm, high priority, Tom => Clean the fryer | high | 02-10 18:00 | Tomas
    clean the fryer by six pm high priority tom => Clean the fryer | high | 02-10 18:00 | Tomas
    clean the fryer by six tom => Clean the fryer | - | 02-10 18:00 | Tomas
    CLEAN THE FRYER BY 6PM => CLEAN THE FRYER | - | 02-10 18:00 | -
    Ruta, please restock the napkins at 6 => Restock the napkins | - | 02-10 18:00 | Rūta
    Ask Mark to sweep the sun terrace tomorrow at 8:30, no rush => Sweep the sun terrace | low | 02-11 08:30 | Mark
    Mark needs to order milk, eggs and butter by Friday => Order milk, eggs and butter | - | 02-12 23:59 | Mark
    Everyone wash the aprons next Monday morning => Wash the aprons | - | 02-15 12:00 | team
    Urgent: empty the bins in twenty five minutes, kitchen team => Empty the bins | high | 02-10 10:25 | Kitchen
    Descale the boiler by half past seven tonight for the baristas => Descale the boiler | - | 02-10 19:30 | Baristas
    Count the till at quarter to five, it's not urgent => Count the till | low | 02-10 16:45 | -
    Order 20 kg of flour by Mon 5pm => Order 20 kg of flour | - | 02-15 17:00 | -
    @Tom wipe the menus by lunchtime - high => Wipe the menus | high | 02-10 12:00 | Tomas
    Unlock the gate by 9 am => Unlock the gate | - | 02-11 09:00 | -
    Lock the gate by 9 => Lock the gate | - | 02-10 21:00 | -
    Pay the rent by March 1st at noon. Assign it to Jonas Urbonas. => Pay the rent | - | 03-01 12:00 | Jonas
    Can you get the ice in half an hour please => Get the ice | - | 02-10 10:30 | -
    Wipe the menus on Wednesday at 9 am => Wipe the menus | - | 02-17 09:00 | -
    Wipe the menus by six thirty p.m., normal priority => Wipe the menus | normal | 02-10 18:30 | -
    By 3 this afternoon, Tom should defrost the freezer => Defrost the freezer | - | 02-10 15:00 | Tomas
    Create a task for Egle to water the plants in two days => Water the plants | - | 02-12 23:59 | Eglė
    Tomorrow at 7 in the evening mop the floor => Mop the floor | - | 02-11 19:00 | -
    Išvalyti gruzdintuvę iki 18 val., skubu, Tomui => Išvalyti gruzdintuvę | high | 02-10 18:00 | Tomas
    Tomai, išnešk šiukšles iki šeštos vakaro => Išnešk šiukšles | - | 02-10 18:00 | Tomas
    rutai uzsakyti pieno rytoj iki 9:30 neskubu => Uzsakyti pieno | low | 02-11 09:30 | Rūta
    Paprašyk Kęstučio pakeisti filtrą iki penktadienio => Pakeisti filtrą | - | 02-12 23:59 | Kęstutis
    Andriui reikia suskaičiuoti kasą pusę aštuonių vakare => Suskaičiuoti kasą | - | 02-10 19:30 | Andrius
    Visiems pasirašyti grafiką iki vasario 15 d., aukštas prioritetas => Pasirašyti grafiką | high | 02-15 23:59 | team
    Padavėjams nuvalyti stalus per pusvalandį => Nuvalyti stalus | - | 02-10 10:30 | Padavėjai
    Virtuvei: atitirpinti šaldiklį kitą antradienį 8 val. ryto => Atitirpinti šaldiklį | - | 02-16 08:00 | Virtuvė
    Po dviejų valandų patikrinti tešlą, Eglei => Patikrinti tešlą | - | 02-10 12:00 | Eglė
    Po 20 minučių išjungti orkaitę => Išjungti orkaitę | - | 02-10 10:20 | -
    Išplauti grindis poryt iki pietų => Išplauti grindis | - | 02-12 12:00 | -
    Iki rytojaus ryto paruošti sumuštinius => Paruošti sumuštinius | - | 02-11 12:00 | -
  `),
  )('reads "%s"', (text, expected) => expect(draft(text!)).toBe(expected));

  it.each([
    'Clean the kitchen',
    'Kitchen floor needs mopping',
    'Mark the boxes',
    'Call Tom',
    "Empty Tom's locker",
    'Get the keys from Rūta',
    'Keep the fridge at 5 degrees',
    'Cut the order by 2 boxes',
    "Check Friday's delivery",
    'Water the plants every Monday',
    'File the important letters',
    'Wipe table 6',
    'Soak the filter for 10 minutes',
    'Sweep up before closing',
    'Tom and Rūta move the tables',
    'Print the Sunday menu',
    'Papuošti eglę',
    'Išvalyti virtuvę',
    'Paskambinti Tomui',
    'Sutvarkyti Tomo spintelę',
    'Atšaldyti sriubą iki 5 laipsnių',
    'Patikrinti penktadienio užsakymą',
  ])('finds only a title in "%s"', (text) =>
    expect(draft(text)).toBe(`${text} | - | - | -`),
  );

  it.each(
    cases(`
    Mop, Jonas => Mop | - | - | -
    Mop, Tom, Rūta => Mop | - | - | -
    Mop by 5 pm, by 7 pm => Mop | - | - | -
    Mop today at 8 am => Mop | - | - | -
    Mop by 30 February => Mop | - | - | -
    Mop at 25:70 => Mop | - | - | -
    Mop, urgent, low priority => Mop | - | - | -
    Tom, by 6 pm => - | - | 02-10 18:00 | Tomas
  `),
  )('leaves the unsure field of "%s" empty', (text, expected) =>
    expect(draft(text!)).toBe(expected),
  );

  it('prefers the person whose name is said exactly', () => {
    expect(draft('Mop, Tom', { people: named('Tomas', 'Tom') })).toBe(
      'Mop | - | - | Tom',
    );
  });

  it("counts days in the location's zone, across a change of the clocks", () => {
    const now = Date.parse('2027-03-26T22:30:00Z');
    const dueAt = (timezone: string) =>
      draftTaskByRules('Mop tomorrow at 9 am', { ...cafe, now, timezone })
        .due_at;
    expect(dueAt('Europe/Vilnius')).toBe('2027-03-28T06:00:00.000Z');
    expect(dueAt('Europe/London')).toBe('2027-03-27T09:00:00.000Z');
  });

  it('gives a title that fits and a deadline ahead, whatever the words and names', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'by at iki 0 6 24 99 pm val. in 999 days today friday may 31st half to Tom for , | ( urgent'.split(
          ' ',
        ),
      ),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 40 }), word, (words, name) => {
        const { title, due_at } = draftTaskByRules(words.join(' '), {
          ...cafe,
          people: named(name),
          groups: named(name),
        });
        expect(title?.length ?? 0).toBeLessThanOrEqual(TITLE_MAX_LENGTH);
        if (due_at) expect(Date.parse(due_at)).toBeGreaterThan(cafe.now);
      }),
    );
  });
});
