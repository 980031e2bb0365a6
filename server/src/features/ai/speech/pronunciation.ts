import { fold } from '@shift-staff/core/shared/fold';

const pairs = (table: string): Map<string, string> =>
  new Map(
    table.split(',').map((entry) => {
      const [key = '', ...phones] = entry.trim().split(' ');
      return [key, phones.join(' ')];
    }),
  );

/** Workplace words that pocketsphinx's dictionary lacks or says another way. */
export const EXTRA_WORDS =
  pairs(`pm P IY EH M, am EY EH M, asap EY EH S EY P IY,
  barista B AH R IY S T AH, baristas B AH R IY S T AH Z, descale D IY S K EY L,
  backflush B AE K F L AH SH, portafilter P AO R T AH F IH L T ER,
  storeroom S T AO R R UW M, rota R OW T AH, sanitiser S AE N AH T AY Z ER`);

/** Lithuanian spelling is regular, so its letters map to the nearest English sounds. */
const SOUNDS =
  pairs(`dž JH,ch HH,ai AY,ei EY,au AW,ie IY EH,uo UW AH,a AA,ą AA,b B,
  c T S,č CH,d D,e EH,ę EH,ė EY,f F,g G,h HH,i IY,į IY,y IY,j Y,k K,l L,m M,n N,o OW,
  p P,q K,r R,s S,š SH,t T,u UW,ų UW,ū UW,v V,w W,x K S,z Z,ž ZH`);

/** Ways to say a name that the dictionary lacks: as spelled, and with a weak last vowel. */
export function soundOut(name: string): string[] {
  const phones = (name.toLowerCase().match(/dž|ch|ai|ei|au|ie|uo|./gu) ?? [])
    .flatMap(
      (letters) => SOUNDS.get(letters) ?? SOUNDS.get(fold(letters)) ?? [],
    )
    .join(' ');
  const weak = phones.replace(/(?<= )(?:AA|EH|EY|IY|UW)(?=(?: S)?$)/, 'AH');
  return [...new Set([phones, weak])].filter(Boolean);
}
