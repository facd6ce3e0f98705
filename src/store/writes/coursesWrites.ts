import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const coursesWrites: WriteDefinition[] = [];
