export const hours = {
  errors: {},
};
