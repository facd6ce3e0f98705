import type { ScreenMap } from '../screenMap';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {};
