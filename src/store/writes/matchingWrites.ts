import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const matchingWrites: WriteDefinition[] = [];
