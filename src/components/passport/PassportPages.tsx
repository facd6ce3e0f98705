import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PassportStamp } from '../../api/generated/passportApi';
import { SKILL_IDS, type SkillId } from '../../config/skills';
import { useProfile } from '../../hooks/useProfile';
import { colors, radii, spacing } from '../../theme/tokens';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { SkillStamp } from './SkillStamp';

const WAVE_OFFSETS = [10, 22, 34, 46, 58, 70, 82];

function SecurityPattern(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 100"
        preserveAspectRatio="none"
      >
        {WAVE_OFFSETS.map(y => (
          <Path
            key={y}
            d={`M0 ${y}q45 -22 90 0t90 0t90 0t90 0`}
            fill="none"
            stroke={colors.violet}
            strokeOpacity={0.2}
          />
        ))}
      </Svg>
    </View>
  );
}

interface PassportPagesProps {
  stamps: PassportStamp[];
  selectedSkill: SkillId | undefined;
  onSelect: (skill: SkillId | undefined) => void;
}

/** The open passport: the holder's page above a page with one stamp for each skill. */
export function PassportPages({
  stamps,
  selectedSkill,
  onSelect,
}: PassportPagesProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { avatar, displayName } = useProfile();

  return (
    <View style={styles.cover}>
      <Row gap={spacing.md} style={[styles.page, styles.holderPage]}>
        <SecurityPattern />
        <PlayerAvatar avatar={avatar} size={72} />
        <View accessible style={styles.holder}>
          <ThemedText
            variant="captionStrong"
            color={colors.textMutedOnPaper}
            maxFontSizeMultiplier={1.4}
          >
            {t('passport.issuer')}
          </ThemedText>
          <ThemedText variant="heading" color={colors.textOnAccent}>
            {displayName}
          </ThemedText>
          <ThemedText variant="caption" color={colors.textMutedOnPaper}>
            {t('passport.stampCount', { count: stamps.length })}
          </ThemedText>
        </View>
      </Row>
      <Row isWrapping style={[styles.page, styles.stampPage]}>
        {SKILL_IDS.map(skill => (
          <SkillStamp
            key={skill}
            skill={skill}
            stampCount={stamps.filter(stamp => stamp.skill === skill).length}
            isSelected={skill === selectedSkill}
            onPress={() =>
              onSelect(skill === selectedSkill ? undefined : skill)
            }
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    gap: 2,
    padding: spacing.xs + 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.secondaryEdge,
  },
  page: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
  holderPage: {
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
  stampPage: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  holder: { flex: 1 },
});
