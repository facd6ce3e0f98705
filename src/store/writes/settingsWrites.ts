import { settingsApi } from '../../api/generated/settingsApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const changeSettingsWrite = defineWrite(
  settingsApi.endpoints.changeAccountSettings,
  {
    getPatches: ({ body }) => [
      patchQuery(
        settingsApi.endpoints.getAccountSettings,
        undefined,
        settings => {
          Object.assign(settings, body);
        },
      ),
    ],
  },
);

export const settingsWrites: WriteDefinition[] = [changeSettingsWrite];
