import { passportApi } from '../../api/generated/passportApi';
import { skillsApi } from '../../api/generated/skillsApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

/** Returns the draft key of a passport entry. Without `entryId` it is that of the new entry. */
export function getPassportDraftKey(entryId = 'new'): string {
  return `passportEntry/${entryId}`;
}

export const saveGardenThemeWrite = defineWrite(
  skillsApi.endpoints.saveGardenTheme,
  {
    getPatches: ({ body }) => [
      patchQuery(skillsApi.endpoints.getSkillsGarden, undefined, garden => {
        garden.theme = body.theme;
      }),
    ],
  },
);

export const savePassportEntryWrite = defineWrite(
  passportApi.endpoints.savePassportEntry,
  {
    getPatches: ({ entryId, body }) => [
      patchQuery(passportApi.endpoints.getPassport, undefined, passport => {
        const stamp = passport.items.find(item => item.id === entryId);
        if (stamp) {
          Object.assign(stamp, body);
        } else {
          passport.totalCount = passport.items.unshift({
            ...body,
            id: entryId,
            occurredOn: new Date().toISOString(),
            isSimulation: false,
          });
        }
      }),
    ],
    getDraft: ({ body }) => ({ key: getPassportDraftKey(), value: body }),
  },
);

export const deletePassportEntryWrite = defineWrite(
  passportApi.endpoints.deletePassportEntry,
  {
    getPatches: ({ entryId }) => [
      patchQuery(passportApi.endpoints.getPassport, undefined, passport => {
        passport.items = passport.items.filter(item => item.id !== entryId);
        passport.totalCount = passport.items.length;
      }),
    ],
  },
);

export const skillsWrites: WriteDefinition[] = [
  saveGardenThemeWrite,
  savePassportEntryWrite,
  deletePassportEntryWrite,
];
