export const foodSafety = {
  errors: {},
};
