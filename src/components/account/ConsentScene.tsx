import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Landmark } from '../../config/districts';
import { useSceneScale } from '../../hooks/useSceneScale';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import { Island } from '../world/Island';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 200;

const HOME_LANDMARKS: Landmark[] = [
  { art: 'deciduous_tree', x: 44, y: 40, size: 60 },
  { art: 'house', x: 112, y: 44, size: 104 },
  { art: 'open_mailbox_with_raised_flag', x: 178, y: 52, size: 52 },
];

/** A letter that flies from the isles to a house. */
export function ConsentScene(): ReactElement {
  const scale = useSceneScale(SCENE_WIDTH, SCENE_HEIGHT);
  const getPosition = (left: number, top: number) => [
    styles.item,
    { left: left * scale, top: top * scale },
  ];

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width={SCENE_WIDTH * scale}
        height={SCENE_HEIGHT * scale}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Path
          d="M76 84Q150 -12 268 58"
          fill="none"
          stroke={colors.lilac}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 11"
        />
      </Svg>
      <Floating style={getPosition(0, 80)}>
        <Island districtId="arcade" width={140 * scale} />
      </Floating>
      <Floating durationMs={3000} style={getPosition(196, 60)}>
        <Island
          districtId="skills"
          width={164 * scale}
          landmarks={HOME_LANDMARKS}
        />
      </Floating>
      <Floating durationMs={1200} style={getPosition(136, 4)}>
        <Art name="love_letter" size={64 * scale} style={styles.letter} />
      </Floating>
      <Floating durationMs={1800} style={getPosition(134, 108)}>
        <Glim pose="point" size={68 * scale} />
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  item: { position: 'absolute' },
  letter: { transform: [{ rotate: '10deg' }] },
});
