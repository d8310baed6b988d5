export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_TEAM_NAME_LENGTH = 3;
export const MAX_TEAM_NAME_LENGTH = 40;
export const MAX_WORKOUT_NAME_LENGTH = 40;
export const MAX_DRILL_NAME_LENGTH = 40;

export const MAX_SET_ATTEMPTS = 100;
export const MAX_SESSION_ENTRIES = 2000;
export const MAX_WORKOUT_DRILLS = 20;
export const MAX_REP_TARGET = 500;

export const MAX_TEAM_PLAYERS = 100;
export const MAX_USER_MEMBERSHIPS = 20;
export const MAX_FAILED_CODE_LOOKUPS = 20;
export const CODE_LOOKUP_WINDOW_MINUTES = 10;
