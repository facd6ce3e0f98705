import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Skill } from '../../api/generated/skillsApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import { scenePalettes } from '../../theme/gardenPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Plant } from './Plant';
import { PLANT_STAGES } from './plantStages';

interface GrowthStagesProps {
  skill: Skill;
  currentLevel: number;
}

/** All ten stages of a plant, with the current one outlined. */
export function GrowthStages({
  skill,
  currentLevel,
}: GrowthStagesProps): ReactElement {
  return (
    <Card style={styles.card}>
      {PLANT_STAGES.map((_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.stage,
            index + 1 === currentLevel && {
              borderColor: SKILL_APPEARANCE[skill].color,
            },
          ]}
        >
          <View style={index >= currentLevel && styles.futurePlant}>
            <Plant
              skill={skill}
              level={index + 1}
              width={48}
              soilColor={scenePalettes.garden.soil}
            />
          </View>
          <ThemedText variant="captionStrong" color={colors.textMuted}>
            {index + 1}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  stage: {
    width: '20%',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  futurePlant: { opacity: 0.5 },
});
