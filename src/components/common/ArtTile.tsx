import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme/tokens';
import { Art, type ArtReference } from './Art';

interface ArtTileProps {
  name: ArtReference;
  size?: number;
  color?: string;
}

export function ArtTile({
  name,
  size = 56,
  color = colors.violet,
}: ArtTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(color, 0.36),
        },
      ]}
    >
      <Art name={name} size={size * 0.78} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
