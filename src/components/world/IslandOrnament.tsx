import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Floating } from '../common/Floating';
import { Island, type IslandProps } from './Island';

/** Fills the space under a short form. */
export function IslandOrnament(
  islandProps: Omit<IslandProps, 'width'>,
): ReactElement {
  const width = useWindowDimensions().height * 0.31;
  return (
    <Floating style={styles.ornament}>
      <Island {...islandProps} width={width} />
    </Floating>
  );
}

const styles = StyleSheet.create({
  ornament: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
