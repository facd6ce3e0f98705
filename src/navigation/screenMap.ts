import type { ComponentType } from 'react';

/** The component of each route in `Routes`. Each component declares its own `ScreenProps`. */
export type ScreenMap<Routes> = { [Name in keyof Routes]?: ComponentType<any> };
