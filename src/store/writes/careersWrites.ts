import { careersApi } from '../../api/generated/careersApi';
import { ALL_CAREERS_ARGUMENT } from '../../config/careers';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const exploreCareerWrite = defineWrite(
  careersApi.endpoints.exploreCareer,
  {
    getPatches: ({ careerId }) => [
      patchQuery(careersApi.endpoints.getCareer, { careerId }, career => {
        career.isExplored = true;
      }),
      patchQuery(
        careersApi.endpoints.listCareers,
        ALL_CAREERS_ARGUMENT,
        page => {
          const career = page.items.find(item => item.id === careerId);
          if (career) {
            career.isExplored = true;
          }
        },
      ),
    ],
  },
);

export const careersWrites: WriteDefinition[] = [exploreCareerWrite];
