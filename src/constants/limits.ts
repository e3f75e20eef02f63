export const MAX_PROJECT_NAME_LENGTH = 60;
export const MIN_SOURCE_SHORT_EDGE = 144;
export const MAX_UNDO_STEPS = 100;
