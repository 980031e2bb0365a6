export const tasks = {
  errors: {},
};
