import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  InterviewFormatId,
  InterviewPerson,
} from '../../api/generated/interviewsApi';
import type { ArtName } from '../../theme/art.generated';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { RoomWall } from './RoomWall';

const DESK_HEIGHT = 34;

const DECORATIONS: Record<
  InterviewFormatId,
  { wall: ArtName; leftDesk: ArtName; rightDesk: ArtName }
> = {
  competency: {
    wall: 'framed_picture',
    leftDesk: 'potted_plant',
    rightDesk: 'books',
  },
  strengths: {
    wall: 'glowing_star',
    leftDesk: 'high_voltage',
    rightDesk: 'trophy',
  },
  video: {
    wall: 'light_bulb',
    leftDesk: 'movie_camera',
    rightDesk: 'studio_microphone',
  },
  group: {
    wall: 'speech_balloon',
    leftDesk: 'hot_beverage',
    rightDesk: 'clipboard',
  },
  technical: {
    wall: 'triangular_ruler',
    leftDesk: 'microscope',
    rightDesk: 'toolbox',
  },
};

interface DeskSceneProps {
  formatId: InterviewFormatId;
  people: InterviewPerson[];
  /** Draws this person larger than the others. */
  speakerName?: string;
  height?: number;
  /** Multiplies the size of each person in a group. */
  personScale?: number;
}

export function DeskScene({
  formatId,
  people,
  speakerName,
  height = 170,
  personScale = 1,
}: DeskSceneProps): ReactElement {
  const decorations = DECORATIONS[formatId];
  const isAlone = people.length === 1;
  const getPersonSize = (person: InterviewPerson) =>
    isAlone
      ? height - 50
      : (person.name === speakerName ? 96 : 76) * personScale;

  return (
    <RoomWall formatId={formatId} style={[styles.scene, { height }]}>
      <View style={styles.desk} />
      {isAlone && (
        <>
          <Art
            name={decorations.wall}
            size={40}
            style={styles.wallDecoration}
          />
          <Art
            name={decorations.leftDesk}
            size={sizes.art + 8}
            style={styles.leftDecoration}
          />
          <Art
            name={decorations.rightDesk}
            size={sizes.art + 4}
            style={styles.rightDecoration}
          />
        </>
      )}
      {people.map(person => (
        <View key={person.name} style={styles.person}>
          <Art name={person.art} size={getPersonSize(person)} />
          <ThemedText
            variant="captionStrong"
            color={colors.textOnAccent}
            maxFontSizeMultiplier={1.3}
            style={styles.namePlate}
          >
            {person.name}
          </ThemedText>
        </View>
      ))}
    </RoomWall>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  desk: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: DESK_HEIGHT + 4,
    borderTopWidth: spacing.sm,
    borderColor: furniturePalette.deskTop,
    backgroundColor: furniturePalette.deskEdge,
  },
  wallDecoration: { position: 'absolute', top: spacing.md, right: '12%' },
  leftDecoration: { position: 'absolute', bottom: DESK_HEIGHT - 2, left: '7%' },
  rightDecoration: {
    position: 'absolute',
    bottom: DESK_HEIGHT - 2,
    right: '7%',
  },
  person: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingBottom: spacing.xs + 2,
  },
  namePlate: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.small,
    backgroundColor: colors.paper,
  },
});
