import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const arcadeWrites: WriteDefinition[] = [];
