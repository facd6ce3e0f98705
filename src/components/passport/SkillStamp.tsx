import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SKILL_APPEARANCE, SKILL_IDS, type SkillId } from '../../config/skills';
import { inkPalette } from '../../theme/gardenPalette';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art } from '../common/Art';
import { SelectionMark } from '../common/SelectionMark';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const ROTATIONS_DEGREES = [-5, 3, -2, 2, -4, 5, -2];

interface SkillStampProps {
  skill: SkillId;
  stampCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A skill as a rubber stamp on the passport's page. Its outline is dashed until it has evidence. */
export function SkillStamp({
  skill,
  stampCount,
  isSelected,
  onPress,
}: SkillStampProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const name = t(`common:skills.${skill}`);
  const isEarned = stampCount > 0;
  const inkColor = isEarned ? inkPalette[skill] : colors.textMutedOnPaper;
  const rotate = `${ROTATIONS_DEGREES[SKILL_IDS.indexOf(skill)]}deg`;

  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${t('passport.stampCount', { count: stampCount })}`}
      onPress={onPress}
    >
      <View
        style={[
          styles.stamp,
          isEarned
            ? {
                borderColor: inkColor,
                backgroundColor: applyOpacity(
                  SKILL_APPEARANCE[skill].color,
                  0.22,
                ),
                transform: [{ rotate }],
              }
            : styles.emptyStamp,
        ]}
      >
        <Row gap={spacing.xs}>
          <Art
            name={SKILL_APPEARANCE[skill].art}
            size={sizes.artSmall}
            style={!isEarned && styles.emptyArt}
          />
          {isEarned && (
            <ThemedText variant="heading" color={inkColor}>
              {stampCount}
            </ThemedText>
          )}
        </Row>
        <ThemedText
          variant="captionStrong"
          maxFontSizeMultiplier={1.4}
          color={inkColor}
        >
          {name}
        </ThemedText>
      </View>
      {isSelected && <SelectionMark style={styles.mark} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.control,
    borderWidth: 2.5,
  },
  emptyStamp: { borderStyle: 'dashed', borderColor: colors.paperLine },
  emptyArt: { opacity: 0.4 },
  mark: { top: -spacing.sm, right: -spacing.xs },
});
