export const handbook = {
  translate: 'Translate',
  showOriginal: 'Show original',
  machineMade: 'Machine translation',
  errors: {},
};
