/** Limits that both the forms and the server apply. */
export const NAME_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 500;
export const PAGE_SIZE = 50;
export const PAGE_SIZE_MAX = 200;
