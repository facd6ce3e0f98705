import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CourseApplication } from '../../api/generated/choicesApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, spacing } from '../../theme/tokens';
import {
  type ChoiceSlot,
  findFreeSlot,
  listSlots,
} from '../../utils/courses/choiceSlots';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { ChoiceIsland } from './ChoiceIsland';
import { ChoiceSummary } from './ChoiceSummary';

const MAX_MAP_WIDTH = 520;
const ISLAND_WIDTH_FRACTION = 0.34;
const TRAIL_HEIGHT = 22;

interface TrailProps {
  width: number;
  startX: number;
}

/** Crosses the gap between two rows, so that it never runs under their text. */
function Trail({ width, startX }: TrailProps): ReactElement {
  const endX = width - startX;
  return (
    <Svg aria-hidden width={width} height={TRAIL_HEIGHT}>
      <Path
        d={`M${startX} 2C${startX} ${TRAIL_HEIGHT} ${endX} 0 ${endX} ${TRAIL_HEIGHT - 2}`}
        fill="none"
        stroke={colors.white}
        strokeOpacity={0.3}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 11"
      />
    </Svg>
  );
}

interface ChoiceMapProps {
  application: CourseApplication;
  onPressSlot: (slot: ChoiceSlot) => void;
}

/** The five slots as a zigzag of islands. */
export function ChoiceMap({
  application,
  onPressSlot,
}: ChoiceMapProps): ReactElement {
  const { t } = useTranslation('courses');
  const width = Math.min(useContentLayout().contentWidth, MAX_MAP_WIDTH);
  const islandWidth = width * ISLAND_WIDTH_FRACTION;
  const freeSlot = findFreeSlot(application);

  return (
    <View style={[styles.map, { width }]}>
      {listSlots(application).map(({ slot, choice }, index) => {
        const isReversed = index % 2 === 1;
        return (
          <Fragment key={slot}>
            {index > 0 && (
              <Trail
                width={width}
                startX={isReversed ? islandWidth / 2 : width - islandWidth / 2}
              />
            )}
            <SpringPressable
              aria-label={
                choice ? undefined : t('choices.emptySlotLabel', { slot })
              }
              onPress={() => onPressSlot({ slot, choice })}
              style={[styles.row, isReversed && styles.reversedRow]}
            >
              <ChoiceIsland
                slot={slot}
                choice={choice}
                width={islandWidth}
                isNextFree={slot === freeSlot}
              />
              <View style={styles.text}>
                {choice ? (
                  <ChoiceSummary choice={choice} />
                ) : (
                  <ThemedText
                    variant="subheading"
                    align={isReversed ? 'right' : 'left'}
                    color={
                      slot === freeSlot ? colors.primary : colors.textMuted
                    }
                  >
                    {t('choices.emptySlot')}
                  </ThemedText>
                )}
              </View>
            </SpringPressable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center', marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reversedRow: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
});
