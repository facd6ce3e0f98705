import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SkillProgress } from '../../api/generated/skillsApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import { createTargetAction } from '../../navigation/navigationTarget';
import { scenePalettes } from '../../theme/gardenPalette';
import { spacing } from '../../theme/tokens';
import { PopIn } from '../common/PopIn';
import { ProgressBar } from '../common/ProgressBar';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { GrowthStages } from './GrowthStages';
import { Plant } from './Plant';
import { SkillEvidenceList } from './SkillEvidenceList';

export function SkillDetails({
  skill,
}: {
  skill: SkillProgress;
}): ReactElement {
  const { t } = useTranslation('skills');
  const navigation = useNavigation();
  const { id, xp, level, levelStartXp, nextLevelXp } = skill;
  const { color } = SKILL_APPEARANCE[id];
  const progressText =
    nextLevelXp === null
      ? t('skill.fullyGrown')
      : t('skill.remainingXp', { xp: nextLevelXp - xp, level: level + 1 });

  return (
    <>
      <Row gap={spacing.lg}>
        <PopIn>
          <Plant
            skill={id}
            level={level}
            width={112}
            soilColor={scenePalettes.garden.soil}
          />
        </PopIn>
        <View style={styles.summary}>
          <ThemedText variant="title">{t('skill.level', { level })}</ThemedText>
          <ProgressBar
            fraction={
              nextLevelXp === null
                ? 1
                : (xp - levelStartXp) / (nextLevelXp - levelStartXp)
            }
            label={progressText}
            color={color}
          />
          <ThemedText variant="captionStrong">{progressText}</ThemedText>
        </View>
      </Row>
      <ThemedText>{skill.description}</ThemedText>
      <GrowthStages skill={id} currentLevel={level} />
      <Section title={t('skill.suggestions')}>
        {skill.suggestions.map(suggestion => (
          <RowCard
            key={suggestion.title}
            art={suggestion.art}
            accentColor={color}
            title={suggestion.title}
            onPress={() => navigation.dispatch(createTargetAction(suggestion))}
          />
        ))}
      </Section>
      <Section title={t('skill.evidence')}>
        <SkillEvidenceList skill={id} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.sm },
});
