import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const interviewsWrites: WriteDefinition[] = [];
