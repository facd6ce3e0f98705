import type { CareerProfile } from '../../src/api/generated/careersApi';
import type { Profile } from '../../src/api/generated/profileApi';
import type { World } from '../../src/api/generated/worldApi';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-a',
    role: 'student',
    status: 'active',
    displayName: 'Swift Heron',
    email: 'sam@example.com',
    username: null,
    parentEmail: null,
    houseId: 1,
    school: null,
    regionCode: 'wales',
    avatar: {
      skinColor: 'd08b5b',
      top: 'shortCurly',
      hairColor: '2c1b18',
      clothing: 'hoodie',
      clothesColor: '5199e4',
      eyes: 'default',
      eyebrows: 'defaultNatural',
      mouth: 'smile',
      accessories: null,
      facialHair: null,
      hatColor: '25557c',
      backgroundColor: 'fb923c',
    },
    isOnboarded: true,
    isUnder13: false,
    mustChangePassword: false,
    ...overrides,
  };
}

export function createWorld(): World {
  const { displayName, avatar, houseId } = createProfile();
  return {
    displayName,
    avatar,
    houseId,
    stats: {
      xp: 0,
      level: 1,
      levelStartXp: 0,
      nextLevelXp: 100,
      coins: 0,
      streakDays: 0,
    },
    questCounts: {
      total: 0,
      careers: 0,
      university: 0,
      startup: 0,
      skills: 0,
      arcade: 0,
    },
    nextUp: null,
  };
}

export function createCareer(
  overrides: Partial<CareerProfile> = {},
): CareerProfile {
  const source = { source: 'Test source', year: 2026, occupationGroup: null };
  return {
    id: 'paramedic',
    title: 'Paramedic',
    alternativeTitles: ['Emergency medic'],
    sectorId: 'healthcare',
    sectorName: 'Healthcare',
    art: 'ambulance',
    summary: 'Treats people in emergencies.',
    pay: {
      measure: 'starter_to_experienced',
      low: 10_000,
      high: 20_000,
      ...source,
    },
    ukMedianPay: { measure: 'median', median: 15_000, ...source },
    hours: {
      pattern: 'Shifts',
      low: null,
      high: null,
      source: null,
      year: null,
    },
    day: [{ time: '06:30', text: 'Check the ambulance.' }],
    skills: ['empathy'],
    schoolSubjects: ['Biology'],
    routes: [{ kind: 'university', detail: 'A paramedic science degree.' }],
    similarCareers: [],
    isExplored: false,
    ...overrides,
  };
}
