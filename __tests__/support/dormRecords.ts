import { screen } from '@testing-library/react-native';
import type { Decoration } from '../../src/api/generated/dormApi';
import type { PetSummary } from '../../src/api/generated/petsApi';
import { createTestDevice } from './createTestDevice';
import { renderApp } from './renderApp';

export const REQUIREMENT = {
  description: 'Explore 10 careers.',
  progress: 4,
  target: 10,
};

function createDecoration(
  name: string,
  overrides: Partial<Decoration>,
): Decoration {
  return {
    id: name.toLowerCase(),
    name,
    art: 'sparkles',
    zone: 'wall',
    isOwned: false,
    price: null,
    requirement: null,
    ...overrides,
  };
}

function createDorm() {
  return {
    slots: Array.from({ length: 12 }, (_, index) => ({
      index,
      zone: ['wall', 'shelf', 'floor'][Math.floor(index / 4)],
      decorationId: index === 0 ? 'poster' : null,
    })),
    decorations: [
      createDecoration('Poster', { isOwned: true }),
      createDecoration('Kite', { price: 15 }),
      createDecoration('Medal', { requirement: REQUIREMENT }),
    ],
  };
}

export function createPet(overrides: Partial<PetSummary> = {}): PetSummary {
  return {
    species: 'dragon',
    name: 'Pickle',
    happiness: 50,
    isHungry: true,
    lastFedAt: null,
    ...overrides,
  };
}

/** Opens the Dorm tab. Writes get a 503, so they stay queued and the screen shows their previews. */
export async function openDorm({
  coins = 20,
  pet = null,
}: { coins?: number; pet?: PetSummary | null } = {}) {
  const device = createTestDevice();
  device.records.world.stats.coins = coins;
  device.api.addRoute('GET /dorm', { body: createDorm() });
  device.api.addRoute('GET /pet', {
    body: {
      pet,
      mealPrice: 5,
      happinessPerMeal: 30,
      initialHappiness: 80,
      maxHappiness: 100,
      maxNameLength: 20,
    },
  });
  for (const route of [
    'POST /dorm/purchases',
    'PUT /dorm/slots/{index}',
    'POST /pet',
    'POST /pet/meals',
    'PUT /pet/name',
  ]) {
    device.api.addRoute(route, { status: 503 });
  }
  const app = await renderApp({
    device,
    screen: 'Tabs',
    params: { screen: 'Dorm' },
  });
  await screen.findByLabelText('Wall spot 1: Poster');
  await screen.findByLabelText(`${coins} coins`);
  return app;
}
