import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const lifeDesignWrites: WriteDefinition[] = [];
