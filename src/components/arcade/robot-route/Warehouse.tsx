import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { RobotLevel } from '../../../api/generated/arcadeApi';
import { getItemAt } from '../../../games/collections';
import { type RobotFrame, TILE } from '../../../games/robot-route/rules';
import { gamePalettes } from '../../../theme/arcadePalette';
import { applyOpacity, colors, radii, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';

const MAX_CELL_SIZE = 120;
const MOVE_DURATION_MS = 220;

interface WarehouseProps {
  level: RobotLevel;
  frame: RobotFrame;
  hasCrashed: boolean;
}

interface RobotProps {
  frame: RobotFrame;
  cellSize: number;
  hasCrashed: boolean;
}

function Robot({
  frame: { column, row, quarterTurns },
  cellSize,
  hasCrashed,
}: RobotProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(column * cellSize, {
          duration: MOVE_DURATION_MS,
        }),
      },
      {
        translateY: withTiming(row * cellSize, { duration: MOVE_DURATION_MS }),
      },
    ],
  }));
  const headingStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${quarterTurns * 90}deg`, {
          duration: MOVE_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.robot,
        { width: cellSize, height: cellSize },
        positionStyle,
      ]}
    >
      <Art name={hasCrashed ? 'collision' : 'robot'} size={cellSize * 0.66} />
      <Animated.View style={[StyleSheet.absoluteFill, headingStyle]}>
        <Svg width={cellSize} height={cellSize} viewBox="0 0 20 20">
          <Path d="m16.5 6.5 3.5 3.5-3.5 3.5z" fill={colors.primary} />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

export function Warehouse({
  level,
  frame,
  hasCrashed,
}: WarehouseProps): ReactElement {
  const { t } = useTranslation('games');
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const columnCount = getItemAt(level.rows, 0).length;
  const cellSize =
    area &&
    Math.floor(
      Math.min(
        MAX_CELL_SIZE,
        (area.width - spacing.lg) / columnCount,
        (area.height - spacing.lg) / level.rows.length,
      ),
    );

  function getTileName(
    tile: string,
    column: number,
    row: number,
  ): 'robot' | 'parcel' | 'wall' | 'floor' {
    if (column === frame.column && row === frame.row) {
      return 'robot';
    }
    if (
      frame.parcels.some(
        parcel => parcel.column === column && parcel.row === row,
      )
    ) {
      return 'parcel';
    }
    return tile === TILE.wall ? 'wall' : 'floor';
  }

  return (
    <GradientPanel
      stops={gamePalettes['robot-route'].panel}
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      {cellSize !== null && (
        <View style={styles.grid}>
          {level.rows.map((text, row) => {
            const tileNames = [...text].map((tile, column) =>
              getTileName(tile, column, row),
            );
            return (
              <Row
                key={row}
                gap={0}
                accessible
                role="img"
                aria-label={tileNames
                  .map(name => t(`robotRoute.tiles.${name}`))
                  .join(', ')}
              >
                {tileNames.map((name, column) => (
                  <View
                    key={column}
                    style={{ width: cellSize, height: cellSize }}
                  >
                    <View
                      style={[
                        styles.tile,
                        name === 'wall' ? styles.wall : styles.floor,
                      ]}
                    >
                      {name === 'wall' && (
                        <>
                          <View style={styles.shelf} />
                          <View style={styles.shelf} />
                        </>
                      )}
                      {name === 'parcel' && (
                        <Art name="package" size={cellSize * 0.66} />
                      )}
                    </View>
                  </View>
                ))}
              </Row>
            );
          })}
          <Robot frame={frame} cellSize={cellSize} hasCrashed={hasCrashed} />
        </View>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 176 },
  // Out of the flow, so that the cell size cannot change the area from which it is computed.
  grid: { position: 'absolute' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.5,
    borderRadius: radii.small,
  },
  floor: {
    borderWidth: 1.5,
    borderColor: gamePalettes['robot-route'].accent,
    backgroundColor: applyOpacity(gamePalettes['robot-route'].accent, 0.28),
  },
  wall: {
    justifyContent: 'space-evenly',
    backgroundColor: applyOpacity(colors.tabBar, 0.55),
  },
  shelf: {
    width: '70%',
    height: '10%',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.orange, 0.45),
  },
  robot: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
