import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const statementWrites: WriteDefinition[] = [];
