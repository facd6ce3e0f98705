import { apprenticeshipsApi } from '../../api/generated/apprenticeshipsApi';
import { apprenticeshipTrackerApi } from '../../api/generated/apprenticeshipTrackerApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const REJECTED_APPLICATION_KEY = 'apprenticeshipApplication';

const {
  listApprenticeshipApplications,
  saveApprenticeshipApplication,
  deleteApprenticeshipApplication,
} = apprenticeshipTrackerApi.endpoints;

export const exploreApprenticeshipWrite = defineWrite(
  apprenticeshipsApi.endpoints.exploreApprenticeship,
  {
    getPatches: ({ reference }) => [
      patchQuery(
        apprenticeshipsApi.endpoints.getApprenticeship,
        { reference },
        details => {
          details.isExplored = true;
        },
      ),
    ],
  },
);

export const saveApplicationWrite = defineWrite(saveApprenticeshipApplication, {
  getPatches: ({ applicationId, body }) => [
    patchQuery(listApprenticeshipApplications, undefined, ({ items }) => {
      const application = items.find(({ id }) => id === applicationId);
      if (application) {
        Object.assign(application, body);
      } else {
        items.unshift({ id: applicationId, ...body });
      }
    }),
  ],
  getDraft: ({ body }) => ({ key: REJECTED_APPLICATION_KEY, value: body }),
});

export const deleteApplicationWrite = defineWrite(
  deleteApprenticeshipApplication,
  {
    getPatches: ({ applicationId }) => [
      patchQuery(listApprenticeshipApplications, undefined, list => {
        list.items = list.items.filter(({ id }) => id !== applicationId);
      }),
    ],
  },
);

export const apprenticeshipsWrites: WriteDefinition[] = [
  exploreApprenticeshipWrite,
  saveApplicationWrite,
  deleteApplicationWrite,
];
