import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WordPuzzle } from '../../../games/jargon-buster/rules';
import { sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';
import { KeyRow } from '../KeyRow';

const TILES_PER_ROW = 5;

interface TileRackProps {
  puzzle: WordPuzzle;
  onPlace: (tileIndex: number) => void;
}

export function TileRack({
  puzzle: { tiles, placedTileIndexes },
  onPlace,
}: TileRackProps): ReactElement {
  const tileIndexes = [...tiles.keys()];
  return (
    <View style={styles.rack}>
      {[
        tileIndexes.slice(0, TILES_PER_ROW),
        tileIndexes.slice(TILES_PER_ROW),
      ].map((row, rowIndex) => (
        <KeyRow key={rowIndex}>
          {row.map(tileIndex => {
            const isPlaced = placedTileIndexes.includes(tileIndex);
            return (
              <SpringPressable
                key={tileIndex}
                disabled={isPlaced}
                onPress={() => onPlace(tileIndex)}
                style={[styles.tile, isPlaced && styles.placed]}
              >
                <ThemedText
                  variant="title"
                  color={colors.textOnAccent}
                  maxFontSizeMultiplier={1}
                >
                  {tiles[tileIndex]}
                </ThemedText>
              </SpringPressable>
            );
          })}
        </KeyRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rack: { gap: spacing.sm },
  tile: {
    height: sizes.control + sizes.buttonEdge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: sceneColors.woodEdge,
    backgroundColor: sceneColors.wood,
  },
  placed: { opacity: 0.2 },
});
