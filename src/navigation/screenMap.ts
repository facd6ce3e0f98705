import type { ComponentType } from 'react';

/**
 * The `getComponent` function of each route in `Routes`. Metro inlines each `require`, so a screen's
 * module is evaluated when the screen first opens. Each component declares its own `ScreenProps`.
 */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]?: () => ComponentType<any>;
};
