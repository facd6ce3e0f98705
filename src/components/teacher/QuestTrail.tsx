import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import {
  getQuestStatus,
  type QuestStatus,
} from '../../utils/teacher/questStatus';
import { Art } from '../common/Art';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';

export const STATUS_COLORS: Record<QuestStatus, string> = {
  notStarted: colors.warning,
  inProgress: colors.blue,
  finished: colors.success,
};

const MAX_AVATAR_SIZE = 48;
const MAX_STACK_COUNT = 6;
/** How much of each avatar in a stack stays visible. */
const STACK_STEP = 0.62;
const TRACK_HEIGHT = 6;

/** A path with a stone for each step of the quest. Each student's avatar is stacked on the step that they have reached. */
export function QuestTrail({
  report,
}: {
  report: ClassQuestReport;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const { contentWidth } = useContentLayout();
  const { students, targetCount } = report;
  const stacks = Array.from({ length: targetCount + 1 }, (_, step) =>
    students.filter(({ progress }) => progress === step),
  );
  const columnWidth = (contentWidth - 2 * spacing.md) / stacks.length;
  const size = Math.min(MAX_AVATAR_SIZE, columnWidth - spacing.xs);
  const stoneSize = Math.max(sizes.icon, size * 0.7);
  // In a large class one avatar stands for several students, so that heights stay in proportion.
  const stackScale = Math.min(
    1,
    MAX_STACK_COUNT / Math.max(...stacks.map(({ length }) => length)),
  );
  const description = stacks
    .map((stack, step) =>
      t('quests.trailStep', { step, targetCount, count: stack.length }),
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.trail}>
      <View
        style={[
          styles.track,
          {
            left: columnWidth / 2,
            right: columnWidth / 2,
            bottom: (stoneSize - TRACK_HEIGHT) / 2,
          },
        ]}
      />
      {stacks.map((stack, step) => (
        <View key={step} style={styles.column}>
          {stack.length > 0 ? (
            <ThemedText variant="subheading" maxFontSizeMultiplier={1.2}>
              {stack.length}
            </ThemedText>
          ) : (
            step === targetCount && <Art name="triangular_flag" size={size} />
          )}
          <View style={styles.stack}>
            {stack
              .slice(0, Math.ceil(stack.length * stackScale))
              .map(({ id, avatar }, index) => (
                <View
                  key={id}
                  style={[
                    styles.avatar,
                    index > 0 && { marginTop: (STACK_STEP - 1) * size },
                  ]}
                >
                  <PlayerAvatar avatar={avatar} size={size - 4} />
                </View>
              ))}
          </View>
          <View
            style={[
              styles.stone,
              {
                width: stoneSize,
                height: stoneSize,
                backgroundColor:
                  STATUS_COLORS[getQuestStatus(step, targetCount)],
              },
            ]}
          >
            {step === targetCount ? (
              <Check
                color={colors.textOnAccent}
                size={sizes.iconSmall}
                strokeWidth={4}
              />
            ) : (
              <ThemedText
                variant="captionStrong"
                color={colors.textOnAccent}
                maxFontSizeMultiplier={1}
              >
                {step}
              </ThemedText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end' },
  track: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: colors.lilac,
  },
  column: { flex: 1, alignItems: 'center' },
  stack: { marginBottom: spacing.xs },
  avatar: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
  stone: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderBottomWidth: 3,
    borderColor: colors.shade,
  },
});
