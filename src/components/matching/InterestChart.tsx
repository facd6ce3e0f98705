import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import type { InterestResult } from '../../api/generated/matchingApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { useContentLayout } from '../../hooks/useContentLayout';
import { applyOpacity, colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';

const MAX_WIDTH = 380;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 48;
/** From a corner of the hexagon to the centre of its label, in points. */
const LABEL_DISTANCE = 44;
const RING_FRACTIONS = [1, 0.7, 0.4];
/** Keeps a score of 0 off the centre, so that the shape always has an area. */
const MIN_FRACTION = 0.1;

/** A radar chart of the six interests. `scores` is in the order of the hexagon's corners. */
export function InterestChart({
  scores,
}: {
  scores: InterestResult[];
}): ReactElement {
  const { t } = useTranslation('matching');
  const width = Math.min(
    useContentLayout().contentWidth - spacing.lg,
    MAX_WIDTH,
  );
  const radius = (width - LABEL_WIDTH) / Math.sqrt(3) - LABEL_DISTANCE;
  const height = 2 * (radius + LABEL_DISTANCE) + LABEL_HEIGHT;

  function getPoint(index: number, distance: number): { x: number; y: number } {
    const angle = (index / scores.length) * 2 * Math.PI;
    return {
      x: width / 2 + distance * Math.sin(angle),
      y: height / 2 - distance * Math.cos(angle),
    };
  }

  const scorePoints = scores.map(({ score }, index) =>
    getPoint(
      index,
      radius * (MIN_FRACTION + ((1 - MIN_FRACTION) * score) / 100),
    ),
  );
  const description = scores
    .map(({ interest, score }) => `${t(`interests.${interest}.name`)} ${score}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('results.chart', { scores: description })}
      style={[styles.chart, { width, height }]}
    >
      <Svg width={width} height={height}>
        {RING_FRACTIONS.map(fraction => (
          <Polygon
            key={fraction}
            points={formatPoints(
              scores.map((_, index) => getPoint(index, radius * fraction)),
            )}
            fill={applyOpacity(colors.surfaceSunken, 0.35)}
            stroke={colors.border}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
        {scores.map(({ interest }, index) => {
          const corner = getPoint(index, radius);
          return (
            <Line
              key={interest}
              x1={width / 2}
              y1={height / 2}
              x2={corner.x}
              y2={corner.y}
              stroke={colors.border}
            />
          );
        })}
      </Svg>
      <PopIn initialScale={0.2} delayMs={200} style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Polygon
            points={formatPoints(scorePoints)}
            fill={applyOpacity(colors.blue, 0.4)}
            stroke={colors.blue}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {scores.map(({ interest }, index) => (
            <Circle
              key={interest}
              cx={scorePoints[index].x}
              cy={scorePoints[index].y}
              r={6}
              fill={INTEREST_APPEARANCE[interest].color}
              stroke={colors.white}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </PopIn>
      {scores.map(({ interest }, index) => {
        const { x, y } = getPoint(index, radius + LABEL_DISTANCE);
        const { art, color } = INTEREST_APPEARANCE[interest];
        return (
          <View
            key={interest}
            style={[
              styles.label,
              { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 },
            ]}
          >
            <Art name={art} size={sizes.artSmall} />
            <ThemedText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.15}
            >
              {t(`interests.${interest}.name`)}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

function formatPoints(points: { x: number; y: number }[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
