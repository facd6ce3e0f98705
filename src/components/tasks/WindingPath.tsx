import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useContentLayout } from '../../hooks/useContentLayout';
import { applyOpacity, colors } from '../../theme/tokens';
import { clampNumber } from '../../utils/arithmetic';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import {
  MAX_LABEL_FONT_SCALE,
  PathStop,
  type PathStopProps,
  STOP_SIZE,
} from './PathStop';

const ROW_HEIGHT = 120;
const MAX_PATH_WIDTH = 440;
/** Each stop's distance from its side, as a fraction of the width. The list repeats. */
const SIDE_INSETS = [0.08, 0.1, 0.04, 0.11];

interface Point {
  x: number;
  y: number;
}

/** Leaves a stop downwards and crosses between the two rows, clear of both labels. */
function describeCurve(start: Point, end: Point): string {
  const bend = (end.y - start.y) * 0.8;
  return `M ${start.x} ${start.y} C ${start.x} ${start.y + bend}, ${end.x} ${end.y - bend}, ${end.x} ${end.y}`;
}

export function WindingPath({
  stops,
}: {
  stops: PathStopProps[];
}): ReactElement {
  const width = Math.min(useContentLayout().contentWidth, MAX_PATH_WIDTH);
  const rowHeight =
    ROW_HEIGHT *
    clampNumber(useWindowDimensions().fontScale, 1, MAX_LABEL_FONT_SCALE);
  const rows = stops.map((stop, index) => {
    const isReversed = index % 2 === 1;
    const inset = width * SIDE_INSETS[index % SIDE_INSETS.length];
    const offset = inset + STOP_SIZE / 2;
    return {
      stop,
      isReversed,
      inset,
      x: isReversed ? width - offset : offset,
      y: (index + 0.5) * rowHeight,
    };
  });

  return (
    <View style={[styles.path, { width }]}>
      <Svg
        aria-hidden
        width={width}
        height={rows.length * rowHeight}
        style={StyleSheet.absoluteFill}
      >
        {rows.slice(1).map((row, index) => {
          const isTravelled =
            rows[index].stop.status === 'completed' &&
            row.stop.status !== 'locked';
          return (
            <Path
              key={row.stop.title}
              d={describeCurve(rows[index], row)}
              fill="none"
              stroke={
                isTravelled ? colors.success : applyOpacity(colors.white, 0.3)
              }
              strokeWidth={isTravelled ? 10 : 7}
              strokeDasharray={isTravelled ? undefined : '0.1 17'}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      {rows.map(({ stop, isReversed, inset }) => (
        <View
          key={stop.title}
          style={[
            styles.row,
            { height: rowHeight },
            isReversed ? { paddingRight: inset } : { paddingLeft: inset },
          ]}
        >
          <PathStop {...stop} isReversed={isReversed} />
        </View>
      ))}
      <Floating
        style={rows.length % 2 === 1 ? styles.rightGuide : styles.leftGuide}
      >
        <Glim pose="cheer" size={76} />
      </Floating>
    </View>
  );
}

const GUIDE_OVERLAP = -36;

const styles = StyleSheet.create({
  path: { alignSelf: 'center' },
  row: { justifyContent: 'center' },
  rightGuide: {
    alignSelf: 'flex-end',
    marginTop: GUIDE_OVERLAP,
    pointerEvents: 'none',
  },
  leftGuide: {
    alignSelf: 'flex-start',
    marginTop: GUIDE_OVERLAP,
    pointerEvents: 'none',
  },
});
