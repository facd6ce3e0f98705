import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const questsWrites: WriteDefinition[] = [];
