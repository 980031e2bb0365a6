export const ask = {
  errors: {},
};
