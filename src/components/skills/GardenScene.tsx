import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Skill, SkillsGarden } from '../../api/generated/skillsApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import { useContentLayout } from '../../hooks/useContentLayout';
import { scenePalettes } from '../../theme/gardenPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { CountBadge } from '../common/CountBadge';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { GardenBackdrop, SCENE_HEIGHT, SCENE_WIDTH } from './GardenBackdrop';
import { Plant } from './Plant';

const MAX_SCENE_WIDTH = 560;
const PLANT_WIDTH = 88;
const SLOT_WIDTH = 150;
/** The centre and the base of each plant, in scene units. The longest names take the rows of two. */
const PLANT_POSITIONS: Record<Skill, [number, number]> = {
  leadership: [104, 232],
  communication: [256, 232],
  resilience: [62, 356],
  empathy: [180, 356],
  creativity: [298, 356],
  teamwork: [104, 482],
  problem_solving: [250, 482],
};

interface GardenSceneProps {
  garden: SkillsGarden;
  onSelect: (skill: Skill) => void;
}

export function GardenScene({
  garden,
  onSelect,
}: GardenSceneProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const scale =
    Math.min(MAX_SCENE_WIDTH, useContentLayout().contentWidth) / SCENE_WIDTH;

  return (
    <View style={styles.scene}>
      <GardenBackdrop theme={garden.theme} scale={scale} />
      {garden.skills.map(({ id, level }) => {
        const [x, y] = PLANT_POSITIONS[id];
        const name = t(`common:skills.${id}`);
        return (
          <View
            key={id}
            style={[
              styles.slot,
              {
                left: x * scale - SLOT_WIDTH / 2,
                bottom: (SCENE_HEIGHT - y) * scale,
              },
            ]}
          >
            <SpringPressable
              aria-label={t('garden.plantLabel', { name, level })}
              onPress={() => onSelect(id)}
              style={styles.plant}
            >
              <Plant
                skill={id}
                level={level}
                width={PLANT_WIDTH * scale}
                soilColor={scenePalettes[garden.theme].soil}
              />
              <CountBadge
                count={level}
                style={[
                  styles.level,
                  { backgroundColor: SKILL_APPEARANCE[id].color },
                ]}
              />
              <View style={styles.label}>
                <ThemedText
                  variant="captionStrong"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {name}
                </ThemedText>
              </View>
            </SpringPressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.dialog,
  },
  slot: {
    position: 'absolute',
    width: SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  plant: { alignItems: 'center' },
  level: { position: 'absolute', right: 0, bottom: spacing.lg + 2 },
  label: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
