import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SortStep } from '../../../api/generated/activitiesApi';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';
import {
  type StepInputProps,
  UNSORTED,
} from '../../../utils/tasks/stepAnswers';
import { Card } from '../../common/Card';
import { PopIn } from '../../common/PopIn';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { ResultIcon } from './ResultIcon';

const GROUP_COLORS = [colors.blue, colors.pink, colors.lilac];

/** Deals one card at a time. The group buttons stay under it, and sorted cards collect below them. */
export function SortBoard({
  step,
  selection,
  isChecked,
  onSelect,
}: StepInputProps<SortStep>): ReactElement {
  const { t } = useTranslation('tasks');
  const cardIndex = selection.indexOf(UNSORTED);
  const sortedCount = selection.filter(
    groupIndex => groupIndex !== UNSORTED,
  ).length;
  useAnnouncement(step.items[cardIndex]);

  function moveItem(itemIndex: number, groupIndex: number): void {
    onSelect(
      selection.map((value, index) =>
        index === itemIndex ? groupIndex : value,
      ),
    );
  }

  function renderItem(text: string, itemIndex: number): ReactElement {
    const isCorrect = selection[itemIndex] === step.solution[itemIndex];
    return (
      <SpringPressable
        key={text}
        aria-label={isChecked ? undefined : t('player.sort.takeBack', { text })}
        disabled={isChecked}
        onPress={() => moveItem(itemIndex, UNSORTED)}
        style={styles.item}
      >
        <View style={styles.fill}>
          <ThemedText>{text}</ThemedText>
          {isChecked && !isCorrect && (
            <ThemedText variant="captionStrong" color={colors.error}>
              {t('player.sort.belongsIn', {
                group: step.groups[step.solution[itemIndex]],
              })}
            </ThemedText>
          )}
        </View>
        {isChecked ? (
          <ResultIcon isCorrect={isCorrect} />
        ) : (
          <Undo2 color={colors.textMuted} size={sizes.iconSmall} />
        )}
      </SpringPressable>
    );
  }

  return (
    <>
      {cardIndex >= 0 && (
        <>
          <PopIn key={cardIndex}>
            <Card isPaper style={styles.card}>
              <ThemedText
                variant="captionStrong"
                color={colors.textMutedOnPaper}
                align="center"
              >
                {t('player.sort.card', {
                  number: sortedCount + 1,
                  count: step.items.length,
                })}
              </ThemedText>
              <ThemedText
                variant="subheading"
                color={colors.textOnAccent}
                align="center"
              >
                {step.items[cardIndex]}
              </ThemedText>
            </Card>
          </PopIn>
          <Row style={styles.buttons}>
            {step.groups.map((group, groupIndex) => (
              <SpringPressable
                key={group}
                onPress={() => moveItem(cardIndex, groupIndex)}
                style={[
                  styles.button,
                  { backgroundColor: GROUP_COLORS[groupIndex] },
                ]}
              >
                <Plus
                  color={colors.textOnAccent}
                  size={sizes.iconSmall}
                  strokeWidth={3}
                />
                <ThemedText
                  variant={
                    step.groups.length > 2 ? 'captionStrong' : 'bodyStrong'
                  }
                  color={colors.textOnAccent}
                  align="center"
                  maxFontSizeMultiplier={1.4}
                >
                  {group}
                </ThemedText>
              </SpringPressable>
            ))}
          </Row>
        </>
      )}
      {step.groups.map(
        (group, groupIndex) =>
          selection.includes(groupIndex) && (
            <View
              key={group}
              style={[
                styles.group,
                {
                  backgroundColor: applyOpacity(GROUP_COLORS[groupIndex], 0.16),
                },
              ]}
            >
              <ThemedText
                role="heading"
                variant="bodyStrong"
                color={GROUP_COLORS[groupIndex]}
                style={styles.groupTitle}
              >
                {group}
              </ThemedText>
              {step.items.map(
                (text, itemIndex) =>
                  selection[itemIndex] === groupIndex &&
                  renderItem(text, itemIndex),
              )}
            </View>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { minHeight: sizes.artLarge, justifyContent: 'center' },
  buttons: { alignItems: 'stretch' },
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  group: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.card },
  groupTitle: { paddingHorizontal: spacing.sm },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
  },
});
