import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { AnswerField } from '../AnswerField';
import { DeskScene } from '../DeskScene';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';

const STORY_PARTS = [
  { id: 'situation', color: colors.blue },
  { id: 'task', color: colors.lilac },
  { id: 'action', color: colors.orange },
  { id: 'result', color: colors.green },
] as const;

export function CompetencyRoom(props: RoomProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { format, prompt, onAddPhrase } = props;

  return (
    <RoomFrame {...props}>
      <DeskScene
        formatId="competency"
        people={[format.interviewer]}
        height={140}
      />
      <Card isPaper>
        <ThemedText variant="heading" color={colors.textOnAccent}>
          {prompt.text}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMutedOnPaper}>
          {prompt.hint}
        </ThemedText>
      </Card>
      <AnswerField
        {...props}
        label={t('competency.label')}
        placeholder={t('competency.placeholder')}
      />
      <Row style={styles.parts}>
        {STORY_PARTS.map(({ id, color }) => {
          const name = t(`competency.parts.${id}.name`);
          const starter = t(`competency.parts.${id}.starter`);
          return (
            <SpringPressable
              key={id}
              aria-label={t('competency.addStarter', { name, starter })}
              onPress={() => onAddPhrase(starter)}
              style={[styles.part, { backgroundColor: color }]}
            >
              <ThemedText variant="heading" color={colors.textOnAccent}>
                {name[0]}
              </ThemedText>
              <ThemedText
                variant="captionStrong"
                color={colors.textOnAccent}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </ThemedText>
            </SpringPressable>
          );
        })}
      </Row>
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'stretch' },
  part: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
