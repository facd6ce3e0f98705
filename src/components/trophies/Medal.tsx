import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type { Trophy } from '../../api/generated/trophiesApi';
import { DISTRICTS } from '../../config/districts';
import { useSvgId } from '../../hooks/useSvgId';
import { medalPalette } from '../../theme/dormPalette';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';

const RIM_RADIUS = 38;
const RIM_LENGTH = 2 * Math.PI * RIM_RADIUS;
const RIBBON_PATH = 'M26 66 14 94l14-3 8 9 12-24ZM74 66l12 28-14-3-8 9-12-24Z';

interface MedalProps {
  badge: Trophy;
  size: number;
}

/** A badge as a gold medal. Until it is earned, its rim fills with the player's progress. */
export function Medal({ badge, size }: MedalProps): ReactElement {
  const id = useSvgId();
  const { requirement, district } = badge;
  const color = district ? DISTRICTS[district].color : colors.lilac;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {requirement ? (
          <G>
            <Path d={RIBBON_PATH} fill={colors.surfaceRaised} />
            <Circle
              cx={50}
              cy={44}
              r={RIM_RADIUS}
              fill={colors.surfaceRaised}
              stroke={colors.secondary}
              strokeWidth={6}
            />
            {requirement.progress > 0 && (
              <Circle
                cx={50}
                cy={44}
                r={RIM_RADIUS}
                fill="none"
                stroke={color}
                strokeWidth={6}
                strokeLinecap="round"
                strokeDasharray={[
                  (RIM_LENGTH * requirement.progress) / requirement.target,
                  RIM_LENGTH,
                ]}
                transform="rotate(-90 50 44)"
              />
            )}
          </G>
        ) : (
          <G>
            <Defs>
              <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
                <Stop offset={0} stopColor={medalPalette.rimLight} />
                <Stop offset={0.5} stopColor={colors.primary} />
                <Stop offset={1} stopColor={medalPalette.rimDark} />
              </LinearGradient>
            </Defs>
            <Path d={RIBBON_PATH} fill={color} />
            <Circle cx={50} cy={44} r={42} fill={`url(#${id})`} />
            <Circle
              cx={50}
              cy={44}
              r={33}
              fill={colors.paper}
              stroke={medalPalette.rimDark}
              strokeWidth={2}
            />
            <Circle cx={50} cy={44} r={32} fill={color} opacity={0.3} />
          </G>
        )}
      </Svg>
      <Art
        name={badge.art}
        size={size * 0.48}
        style={[styles.art, requirement && styles.lockedArt]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', left: '26%', top: '20%' },
  lockedArt: { opacity: 0.55 },
});
