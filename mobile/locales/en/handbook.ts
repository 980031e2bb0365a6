export const handbook = {
  errors: {},
};
