export const notices = {
  errors: {},
};
