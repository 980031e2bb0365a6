export const TITLE_MAX_LENGTH = 120;
export const DESCRIPTION_MAX_LENGTH = 2000;
export const COMMENT_MAX_LENGTH = 2000;
export const STEP_MAX_LENGTH = 200;

export const STEPS_MAX = 100;
export const COMMENTS_MAX = 500;
export const GROUP_MEMBERS_MAX = 500;

/** Per location. These lists come whole, in one page. */
export const GROUPS_MAX = 100;
export const CHECKLISTS_MAX = 200;
export const TEMPLATES_MAX = 500;

/** How many tasks each part of the day's agenda holds. */
export const AGENDA_MAX = { due_today: 200, overdue: 30, checklists: 20 };

/** How many missed days recurring tasks make up for after downtime. */
export const CATCH_UP_DAYS = 7;
