import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { InterviewFormatId } from '../../api/generated/interviewsApi';
import { useServices } from '../../services/ServicesContext';
import { roomPalettes } from '../../theme/interviewPalette';
import { radii } from '../../theme/tokens';

interface RoomWallProps {
  formatId: InterviewFormatId;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A panel in the wall colours of a format's room. */
export function RoomWall({
  formatId,
  children,
  style,
}: RoomWallProps): ReactElement {
  const { Gradient } = useServices();
  return (
    <View style={[styles.wall, style]}>
      <Gradient
        colors={roomPalettes[formatId].wall}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { overflow: 'hidden', borderRadius: radii.dialog },
});
