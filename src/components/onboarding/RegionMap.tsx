import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Region, RegionOption } from '../../api/generated/onboardingApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { islandPalette } from '../../theme/illustrationPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

const COLUMN_COUNT = 4;
const ROW_COUNT = 5.7;
const ROW_HEIGHT = 64;
const MAX_MAP_WIDTH = 440;

/** Each region's left edge and width in columns, and its top edge and height in rows. */
const TILES: Record<
  Region,
  { left: number; top: number; width?: number; height?: number }
> = {
  scotland: { left: 1.15, top: 0, width: 1.5 },
  northern_ireland: { left: 0, top: 0.7 },
  north_west: { left: 1.15, top: 1, height: 2 },
  north_east: { left: 2.15, top: 1 },
  yorkshire: { left: 2.15, top: 2, width: 1.4 },
  wales: { left: 0, top: 2.9, height: 1.1 },
  west_midlands: { left: 1, top: 3 },
  east_midlands: { left: 2, top: 3 },
  east_of_england: { left: 3, top: 3 },
  south_west: { left: 0.2, top: 4.2, width: 1.6, height: 1.3 },
  south_east: { left: 1.8, top: 4.8, width: 1.9, height: 0.85 },
  london: { left: 2.2, top: 4, width: 1.2, height: 0.8 },
};

interface RegionMapProps {
  regions: RegionOption[];
  value: Region | '';
  onChange: (region: Region) => void;
}

/** A schematic map of the UK, for a student who knows where they live but not their region's name. */
export function RegionMap({
  regions,
  value,
  onChange,
}: RegionMapProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const mapWidth = Math.min(useContentLayout().contentWidth, MAX_MAP_WIDTH);
  const columnWidth = mapWidth / COLUMN_COUNT;

  return (
    <View
      role="radiogroup"
      aria-label={t('region.map')}
      style={[styles.map, { width: mapWidth }]}
    >
      <Floating style={styles.boat}>
        <Art name="sailboat" />
      </Floating>
      <Art name="spouting_whale" style={styles.whale} />
      {regions.map(({ code, name }) => {
        const { left, top, width = 1, height = 1 } = TILES[code];
        const isSelected = code === value;
        return (
          <SpringPressable
            key={code}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(code)}
            style={[
              styles.tile,
              isSelected && styles.selectedTile,
              {
                left: left * columnWidth,
                top: top * ROW_HEIGHT,
                width: width * columnWidth - spacing.xs,
                height: height * ROW_HEIGHT - spacing.xs,
              },
            ]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <ThemedText
                variant="captionStrong"
                color={colors.textOnAccent}
                align="center"
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </ThemedText>
            </View>
            {isSelected && (
              <PopIn initialScale={0.3} style={styles.pin}>
                <Art name="round_pushpin" size={sizes.artSmall} />
              </PopIn>
            )}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const [LAND_COLOR, COAST_COLOR] = islandPalette.ground.skills;

const styles = StyleSheet.create({
  map: {
    alignSelf: 'center',
    height: ROW_COUNT * ROW_HEIGHT,
    marginTop: spacing.sm,
  },
  boat: { position: 'absolute', top: spacing.lg, right: spacing.md },
  whale: { position: 'absolute', top: 1.9 * ROW_HEIGHT, left: spacing.lg },
  tile: {
    position: 'absolute',
    paddingBottom: sizes.buttonEdge,
    borderRadius: radii.control,
    backgroundColor: COAST_COLOR,
  },
  selectedTile: { zIndex: 1, backgroundColor: colors.primaryEdge },
  face: {
    flex: 1,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: LAND_COLOR,
  },
  selectedFace: { backgroundColor: colors.primary },
  pin: { position: 'absolute', top: -spacing.lg, right: 0 },
});
