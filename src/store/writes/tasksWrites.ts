import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const tasksWrites: WriteDefinition[] = [];
