import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const cvWrites: WriteDefinition[] = [];
