export const ask = {
  title: 'Ask the handbook',
  placeholder: 'Ask the handbook…',
  send: 'Ask',
  again: 'Ask again',
  length: '{{length}} of {{max}} characters',
  introTitle: 'Ask in your own words',
  intro:
    'Answers come only from the {{location}} handbook, and name the procedure they are from.',
  try: 'Try asking',
  samples: {
    closing: 'How do I close up?',
    allergy: 'What if a customer has an allergy?',
    sick: 'What do I do if I am sick?',
  },
  looking: 'Looking in the handbook…',
  sources: 'From the handbook',
  notCovered: 'Not covered in your handbook.',
  notCoveredAdvice: 'Try other words, or ask your manager.',
  near: 'These may help',
  errors: { ai_unavailable: 'Try again later.' },
};
