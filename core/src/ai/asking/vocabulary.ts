import { stemOf, wordsOf } from '../../handbook/terms';

/** Words that say nothing of a question's subject. */
export const FILLER = new Set(
  wordsOf(`a about after again all allowed also am an and any anyone anything are as at be because been before
  being but by can can't could did didn't do does doesn't doing done don't each else every for from get gets getting
  go goes going got had happen happens has have he her here hers him his how i i'm i've if in into is isn't it its just
  know let many may me might mine more much must my need needs needed no not now of off ok okay on once one or our
  ours out over own please really shall she should so some somebody someone something supposed tell than that the
  their them then there these they this those to too up us very want wants was we were what whats when where
  whether which while who whom whose why will with won't would you your
  ar aš apie arba be bet bus būti buvo čia dar daryti darom dėl gal gali galima galime galiu galėčiau ir iki iš į jau
  jei jeigu jie jis ji jo jos jį ją jam juos jūs ką kad kada kai kaip kam kas kiek kieno kodėl kokia kokie kokio kokiu
  kokios koks kokį kokius kokioje kur kuri kuris kurie kuo man mane mano mes mums mūsų ne nei nes nėra noriu nori nuo
  o pas per po prie prieš reikia reikės reikėtų savo su ši šis tai tas ta tik turi turime turiu turėtų turėčiau už yra`),
);

/** Everyday words that a question may well use where the procedure does not. */
const GENERAL = new Set(
  wordsOf(`able accidentally actually already always another around arrive ask away back bad best big bring
  call case change check come correct day deal down during early easy end enough exactly far feel find fine finish
  first found full give good handle help high hit instead keep kept kind last leave left like little long look low
  make mean meant minimum maximum most never new next normal notice often old only other people person place
  possible prepare procedure process proper put quick ready require right rule run same say said see seem send set
  show small soon sort start stay step still stop stuff sure take taken thing think time today tomorrow try turn
  type under until use usual way week well without work wrong finger arm item amount number information detail policy allow permit lot bit kept made came went brought gave told wait
  decide happen suddenly properly safely myself yourself before hour minute month spot realise drop cafe shop staff team shift customer guest man woman
  atlikti atsitikti ateiti atvejis atėjo darbas dažnai dėti diena dirbti duoti elgtis galiu gauti gerai greitai
  ilgai imti jaustis jaučiuosi kartas kartą kavinė kreiptis laikas laikyti laikomas laikoma laikomi likti liko metu
  naudoti naudojame naujas padaryti padėti pamaina pamačiau pastebėjau pradėti prašo radau rasti rodo rytoj
  pirštas žinoti leidžiama būtina privaloma dažnumas trunka užtrunka minutės valandos
  iškart netyčia vyksta nutiko pasiimti paimti gaunu dedame laikome dedami stovi sako savaitė šiandien teisingai tinkamai tvarka taisyklės vieta žmogus klientas svečias darbuotojas`).map(
    stemOf,
  ),
);

export function isGeneral(stem: string): boolean {
  return GENERAL.has(stem);
}

/** One group a line: words that a handbook and a question use for the same thing. */
const SYNONYMS = `clean wash wipe scrub rinse mop sanitise sanitize disinfect
  fridge refrigerator chiller cooler chilled
  freezer frozen
  temperature degrees c cold warm hot temp
  till register drawer
  cash money takings float
  bin rubbish trash garbage waste
  throw discard dispose bin toss
  sick ill illness unwell sickness fever vomit vomiting flu diarrhoea diarrhea
  late delay delayed lateness
  holiday vacation annual
  break lunch
  wear uniform clothes clothing dress
  jewellery jewelry ring earring bracelet necklace
  shoes footwear trainers sneakers sandals
  allergy allergen allergic intolerance
  complaint complain unhappy angry upset dissatisfied
  refund reimburse repay
  customer guest client visitor patient
  manager supervisor boss
  supplier vendor driver courier
  delivery deliver shipment
  injury injured hurt accident wound
  cut bleed bleeding
  burn burnt scald
  fire flames blaze
  evacuate evacuation exit escape
  broken broke faulty damaged cracked smashed
  spill spilt spillage leak
  lost forgot forgotten forget missing behind
  property belongings bag wallet umbrella
  phone mobile cellphone smartphone
  call contact notify inform report tell
  record log write note
  close lock shut
  open unlock
  night evening tonight overnight closing
  pay wage salary payday payslip earnings
  price cost charge
  tip gratuity
  discount reduction
  swap trade exchange switch
  change replace renew
  rota schedule roster timetable
  expiry expire expired outdated
  colleague coworker workmate teammate
  coffee espresso
  drink beverage coffee tea
  heat warm preheat
  accept refuse reject
  equipment appliance machine device
  sick threw nausea
  box carton crate package
  cloth towel rag wipe
  sign signature
  approve approval permission authorise
  repair fix mend technician engineer
  defrost thaw
  label sticker mark
  chemical detergent bleach cleaner
  parking car
  id identification passport
  alcohol beer wine
  morning opening
  store keep storage kept
  toilet restroom bathroom loo wc
  wifi internet network
  password code pin
  power electricity outage blackout
  card terminal reader
  leftover unsold
  order buy reorder purchase
  food meal eat
  smoking vape cigarette
  child kid children
  dog pet animal
  pest mouse mice rat cockroach
  theft steal stolen robbery shoplifter
  plaster bandage
  valyti valau plauti plaunu plovimas plaunamas šluostyti dezinfekuoti
  temperatūra laipsniai c
  kasa pinigai grynieji
  šiukšlės atliekos
  išmesti išpilti utilizuoti
  liga sergu sirgti susirgau susirgus susirgote serga karščiuoju
  vėluoti vėluoju vėluojate vėlavimas pavėluosiu
  atostogos atostogauti
  pertrauka pietūs pietauti
  apranga drabužiai uniforma dėvėti nešioti vilkėti rengtis apsirengti avėti
  papuošalai žiedas auskarai
  alergija alergenai alergiškas
  skundas skundžiasi nepatenkintas pretenzija
  klientas svečias lankytojas pirkėjas
  vadovas vadovė vadybininkas administratorius
  tiekėjas vairuotojas kurjeris
  pristatymas prekės siunta
  trauma sužeidimas susižeidžiau susižeidus nelaimingas
  nudegimas nudegiau nusideginau nudegus
  įsipjoviau įsipjovus žaizda
  gaisras ugnis dūmai dega
  gedimas sugedo sugedęs sugedus neveikia
  pamestas pamiršo pamirštas paliko paliktas rastas
  pranešti skambinti informuoti
  įrašyti užrašyti registruoti žymėti
  uždaryti užrakinti uždarant
  atidaryti atrakinti atidarant
  atlyginimas alga užmokestis
  keisti apsikeisti susikeisti keičiamas
  grafikas tvarkaraštis
  slaptažodis kodas`
  .split('\n')
  .map((line) => wordsOf(line).map(stemOf));

const VERB = /(?:ti|kite|[yi]m(?:as|o|a|ui))$/;
const PREFIXES = ['', 'is', 'nu', 'su', 'pa', 'per', 'pri', 'uz', 'ap', 'i'];

/** Lithuanian verbs take prefixes freely: valyti, išvalyti and nuvalyti all mean to clean. */
function withOtherPrefixes(stem: string): string[] {
  const root = stem.replace(/^(?:is|nu|su|pa|per|pri|uz|ap)(?:si)?(?=...)/, '');
  // Uždaryti is to close, and padaryti is to do.
  return root === 'dar' ? [] : PREFIXES.map((prefix) => prefix + root);
}

/** Stems that may stand for this folded word. */
export function alternativesOf(word: string): string[] {
  const stem = stemOf(word);
  const forms = VERB.test(word) ? [stem, ...withOtherPrefixes(stem)] : [stem];
  const synonyms = SYNONYMS.filter((group) =>
    forms.some((form) => group.includes(form)),
  ).flat();
  const all = VERB.test(word) ? synonyms.flatMap(withOtherPrefixes) : [];
  return [...new Set([...forms, ...synonyms, ...all])].filter(
    (each) => each !== stem,
  );
}
