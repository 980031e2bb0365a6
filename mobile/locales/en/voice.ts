export const voice = {
  errors: {},
};
