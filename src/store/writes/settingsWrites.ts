import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const settingsWrites: WriteDefinition[] = [];
