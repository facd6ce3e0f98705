import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const dormWrites: WriteDefinition[] = [];
