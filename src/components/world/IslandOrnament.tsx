import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { DistrictId, Landmark } from '../../config/districts';
import { Floating } from '../common/Floating';
import { Island } from './Island';

interface IslandOrnamentProps {
  districtId: DistrictId;
  landmarks?: Landmark[];
}

/** Fills the space under a short form. */
export function IslandOrnament(islandProps: IslandOrnamentProps): ReactElement {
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
