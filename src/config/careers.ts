/** Reads the whole catalogue in one page, so that the Career Library works offline. */
export const ALL_CAREERS_ARGUMENT = { limit: 300 };
