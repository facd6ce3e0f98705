import type { WriteDefinition } from '../writeQueue/writeDefinition';

export const apprenticeshipsWrites: WriteDefinition[] = [];
