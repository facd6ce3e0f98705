import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';

interface ActivityStageProps {
  hostArt: string;
  activityArt: string;
  size: number;
}

/** The host in a spotlight, beside the object of their activity. */
export function ActivityStage({
  hostArt,
  activityArt,
  size,
}: ActivityStageProps): ReactElement {
  const innerSize = size * 0.8;
  return (
    <View style={[styles.glow, { width: size, height: size }]}>
      <View style={[styles.spotlight, { width: innerSize, height: innerSize }]}>
        <Art
          name={hostArt}
          size={innerSize * 0.92}
          style={{ marginBottom: -size * 0.04 }}
        />
      </View>
      <Floating style={[styles.object, { right: -size * 0.14 }]}>
        <Art name={activityArt} size={size * 0.42} />
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.white, 0.08),
  },
  spotlight: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.lilac,
  },
  object: { position: 'absolute', bottom: 0 },
});
