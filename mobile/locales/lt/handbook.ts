export const handbook = {
  translate: 'Versti',
  showOriginal: 'Rodyti originalą',
  machineMade: 'Mašininis vertimas',
  errors: {},
};
