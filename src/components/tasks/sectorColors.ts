import { colors } from '../../theme/tokens';

const SECTOR_COLORS: Partial<Record<string, string>> = {
  healthcare: colors.blue,
  care: colors.pink,
  technology: colors.violet,
  engineering: colors.orange,
  construction: colors.primary,
  science: colors.green,
  finance: colors.blue,
  business: colors.orange,
  law: colors.lilac,
  education: colors.primary,
  'public-service': colors.error,
  media: colors.pink,
  arts: colors.violet,
  sport: colors.green,
  hospitality: colors.warning,
  retail: colors.pink,
  transport: colors.blue,
  environment: colors.green,
  animals: colors.warning,
  energy: colors.primary,
  beauty: colors.lilac,
};

export function getSectorColor(sectorId: string): string {
  return SECTOR_COLORS[sectorId] ?? colors.violet;
}
