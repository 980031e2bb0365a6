export const people = {
  errors: {},
};
