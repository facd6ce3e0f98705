import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DistrictId } from '../../config/districts';
import { useContentLayout } from '../../hooks/useContentLayout';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import { Island } from '../world/Island';

/** Positions and widths are fractions of the square scene's side. */
const ISLANDS: {
  districtId: DistrictId;
  left: number;
  top: number;
  width: number;
}[] = [
  { districtId: 'university', left: 0, top: 0.04, width: 0.36 },
  { districtId: 'startup', left: 0.64, top: 0, width: 0.36 },
  { districtId: 'careers', left: 0.18, top: 0.22, width: 0.64 },
  { districtId: 'skills', left: 0, top: 0.66, width: 0.36 },
  { districtId: 'arcade', left: 0.64, top: 0.68, width: 0.36 },
];

export function WelcomeScene(): ReactElement {
  const side = Math.min(
    useContentLayout().contentWidth,
    useWindowDimensions().height * 0.44,
  );
  return (
    <View style={[styles.scene, { width: side, height: side }]}>
      {ISLANDS.map(({ districtId, left, top, width }, index) => (
        <Floating
          key={districtId}
          durationMs={2400 + 300 * index}
          style={[styles.item, { left: left * side, top: top * side }]}
        >
          <Island districtId={districtId} width={width * side} />
        </Floating>
      ))}
      <Floating
        durationMs={1500}
        style={[styles.item, { left: side * 0.37, top: side * 0.75 }]}
      >
        <Glim size={side * 0.26} />
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  item: { position: 'absolute' },
});
