import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const businessWrites: WriteDefinition[] = [];
