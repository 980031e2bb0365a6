export const ask = {
  title: 'Klausti žinyno',
  placeholder: 'Klauskite žinyno…',
  send: 'Klausti',
  again: 'Klausti vėl',
  length: '{{length}} iš {{max}} simbolių',
  introTitle: 'Klauskite savais žodžiais',
  intro:
    'Atsakoma tik pagal padalinio „{{location}}“ žinyną ir nurodoma, iš kurios instrukcijos.',
  try: 'Pavyzdžiui',
  samples: {
    closing: 'Ką daryti uždarant kavinę?',
    allergy: 'Ką daryti, jei klientas alergiškas?',
    sick: 'Ką daryti susirgus?',
  },
  looking: 'Ieškoma žinyne…',
  sources: 'Iš žinyno',
  notCovered: 'Jūsų žinyne apie tai nerašoma.',
  notCoveredAdvice: 'Pabandykite kitais žodžiais arba paklauskite vadovo.',
  near: 'Gali praversti',
  errors: { ai_unavailable: 'Pabandykite vėliau.' },
};
