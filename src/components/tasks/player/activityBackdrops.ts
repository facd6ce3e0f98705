export const ACTIVITY_BACKDROPS = {
  programme: 'careers',
  taster: 'university',
  lesson: 'startup',
} as const;
