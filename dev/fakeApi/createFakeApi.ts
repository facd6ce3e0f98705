import type { CareerProfile } from '../../src/api/generated/careersApi';
import type {
  PinBoard,
  PinRequest,
  PinSummary,
} from '../../src/api/generated/pinsApi';
import type { Profile } from '../../src/api/generated/profileApi';
import type { World } from '../../src/api/generated/worldApi';
import { createErrorResponse, FakeApi, type FakeResponse } from './FakeApi';
import { createCareer, createProfile, createWorld } from './records';

export interface FakeRecords {
  profile: Profile;
  world: World;
  careers: CareerProfile[];
  exploredCareerIds: string[];
  pins: PinSummary[];
}

function createPage<Item>(items: Item[]): {
  items: Item[];
  totalCount: number;
} {
  return { items, totalCount: items.length };
}

/** Creates the routes that every signed-in test needs. They store and return `records`, and apply no rules. */
export function createFakeApi(baseUrl: string): {
  api: FakeApi;
  records: FakeRecords;
} {
  const api = new FakeApi(baseUrl);
  const records: FakeRecords = {
    profile: createProfile(),
    world: createWorld(),
    careers: [createCareer()],
    exploredCareerIds: [],
    pins: [],
  };
  const respondWithSession = (): FakeResponse => ({
    body: {
      accessToken: 'access-renewed',
      refreshToken: 'refresh-renewed',
      user: records.profile,
    },
  });

  for (const path of ['signup', 'login', 'school-code', 'refresh']) {
    api.addRoute(`POST /auth/${path}`, respondWithSession);
  }
  api.addRoute('POST /auth/logout', {});
  api.addRoute('GET /me', () => ({ body: records.profile }));
  api.addRoute('GET /world', () => ({ body: records.world }));

  api.addRoute('GET /sectors', { body: createPage([]) });
  api.addRoute('GET /careers', () => ({ body: createPage(records.careers) }));
  api.addRoute('GET /careers/{id}', (_, id) => {
    const career = records.careers.find(item => item.id === id);
    return career
      ? {
          body: {
            ...career,
            isExplored: records.exploredCareerIds.includes(id),
          },
        }
      : createErrorResponse(404, 'career_not_found');
  });
  api.addRoute('POST /careers/{id}/exploration', (_, id) => {
    records.exploredCareerIds.push(id);
    return { body: { reward: null } };
  });

  api.addRoute('GET /pins', () => ({
    body: {
      ...createPage(records.pins),
      maxCount: 30,
      maxNoteLength: 200,
    } satisfies PinBoard,
  }));
  api.addRoute('PUT /pins/{id}', (request, id) => {
    const { kind, refId = null, text } = request.body as PinRequest;
    const pin = {
      id,
      kind,
      refId,
      title: text ?? refId ?? '',
      subtitle: '',
      art: 'pushpin',
      createdAt: new Date().toISOString(),
    };
    records.pins.unshift(pin);
    return { body: { pin, reward: null } };
  });
  api.addRoute('DELETE /pins/{id}', (_, id) => {
    records.pins = records.pins.filter(pin => pin.id !== id);
    return { body: { reward: null } };
  });

  return { api, records };
}
