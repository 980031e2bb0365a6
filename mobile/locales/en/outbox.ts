export const outbox = {
  errors: {},
};
