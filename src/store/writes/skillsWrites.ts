import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const skillsWrites: WriteDefinition[] = [];
