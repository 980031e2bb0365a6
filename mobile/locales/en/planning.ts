export const planning = {
  errors: {},
};
