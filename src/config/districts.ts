import type { ArtName } from '../theme/art.generated';
import { colors } from '../theme/tokens';
import type worldText from '../i18n/locales/en-GB/world.json';

export const DISTRICT_IDS = [
  'careers',
  'university',
  'startup',
  'skills',
  'arcade',
] as const;

export type DistrictId = (typeof DISTRICT_IDS)[number];

/** An image on an island. `x` is its centre and `y` its base, in the island's 220-unit-wide coordinates. */
export interface Landmark {
  art: ArtName;
  x: number;
  y: number;
  size: number;
}

export interface District {
  color: string;
  characterArt: ArtName;
  /** Ordered back to front. */
  landmarks: Landmark[];
  buildings: { screen: keyof typeof worldText.buildings; art: ArtName }[];
}

export const DISTRICTS: Record<DistrictId, District> = {
  careers: {
    color: colors.blue,
    characterArt: 'woman_health_worker_dark_skin_tone',
    landmarks: [
      { art: 'hospital', x: 60, y: 34, size: 66 },
      { art: 'factory', x: 166, y: 34, size: 62 },
      { art: 'office_building', x: 112, y: 34, size: 90 },
      { art: 'deciduous_tree', x: 27, y: 42, size: 34 },
      { art: 'deciduous_tree', x: 196, y: 44, size: 30 },
      {
        art: 'woman_construction_worker_medium_light_skin_tone',
        x: 70,
        y: 56,
        size: 34,
      },
      { art: 'man_technologist_medium_skin_tone', x: 144, y: 58, size: 34 },
    ],
    buildings: [
      { screen: 'CareerBrowser', art: 'books' },
      { screen: 'CareerMatching', art: 'compass' },
      { screen: 'WorkExperience', art: 'briefcase' },
      { screen: 'ApprenticeshipBrowser', art: 'hammer_and_wrench' },
      { screen: 'EmployerFair', art: 'circus_tent' },
      { screen: 'CvWorkshop', art: 'memo' },
      { screen: 'InterviewRooms', art: 'microphone' },
    ],
  },
  university: {
    color: colors.violet,
    characterArt: 'man_teacher_medium_light_skin_tone',
    landmarks: [
      { art: 'classical_building', x: 168, y: 38, size: 62 },
      { art: 'school', x: 100, y: 40, size: 94 },
      { art: 'evergreen_tree', x: 38, y: 44, size: 46 },
      { art: 'woman_student_medium_dark_skin_tone', x: 146, y: 58, size: 34 },
    ],
    buildings: [
      { screen: 'CourseSearch', art: 'magnifying_glass_tilted_left' },
      { screen: 'Tasters', art: 'test_tube' },
      { screen: 'StrongestFits', art: 'bullseye' },
      { screen: 'Grades', art: 'abacus' },
      { screen: 'LeagueTables', art: 'bar_chart' },
      { screen: 'OpenDays', art: 'spiral_calendar' },
      { screen: 'ApplicationHub', art: 'postbox' },
      { screen: 'StatementStudio', art: 'writing_hand' },
    ],
  },
  startup: {
    color: colors.orange,
    characterArt: 'woman_with_headscarf_medium_skin_tone',
    landmarks: [
      { art: 'building_construction', x: 56, y: 40, size: 64 },
      { art: 'convenience_store', x: 118, y: 42, size: 72 },
      { art: 'rocket', x: 176, y: 16, size: 66 },
      { art: 'light_bulb', x: 166, y: 54, size: 38 },
    ],
    buildings: [
      { screen: 'StartupLessons', art: 'light_bulb' },
      { screen: 'Business', art: 'rocket' },
    ],
  },
  skills: {
    color: colors.green,
    characterArt: 'man_farmer_dark_skin_tone',
    landmarks: [
      { art: 'deciduous_tree', x: 74, y: 36, size: 86 },
      { art: 'evergreen_tree', x: 170, y: 32, size: 54 },
      { art: 'fountain', x: 124, y: 50, size: 56 },
      { art: 'tulip', x: 60, y: 56, size: 32 },
      { art: 'sunflower', x: 174, y: 52, size: 38 },
    ],
    buildings: [
      { screen: 'SkillsGarden', art: 'potted_plant' },
      { screen: 'CareerPassport', art: 'blue_book' },
      { screen: 'LifeDesign', art: 'love_letter' },
    ],
  },
  arcade: {
    color: colors.pink,
    characterArt: 'robot',
    landmarks: [
      { art: 'ferris_wheel', x: 70, y: 36, size: 88 },
      { art: 'balloon', x: 192, y: 14, size: 38 },
      { art: 'circus_tent', x: 146, y: 44, size: 68 },
      { art: 'joystick', x: 98, y: 58, size: 36 },
    ],
    buildings: [{ screen: 'Arcade', art: 'video_game' }],
  },
};
