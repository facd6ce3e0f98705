import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ChoiceStatus,
  CourseChoice,
} from '../../api/generated/choicesApi';
import type { Landmark } from '../../config/districts';
import type { ArtName } from '../../theme/art.generated';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { ChoiceSlot } from '../../utils/courses/choiceSlots';
import { ThemedText } from '../common/ThemedText';
import { Island } from '../world/Island';

const BUILDINGS: ArtName[] = [
  'school',
  'classical_building',
  'castle',
  'office_building',
  'school',
];

const STATUS_ART: Record<ChoiceStatus, ArtName> = {
  considering: 'evergreen_tree',
  applied: 'incoming_envelope',
  offer: 'party_popper',
  unconditional: 'party_popper',
  declined: 'cloud',
  rejected: 'cloud',
};

function listLandmarks({
  slot,
  course,
  status,
  reply,
}: CourseChoice): Landmark[] {
  return [
    { art: BUILDINGS[slot - 1], x: 110, y: 44, size: 100 },
    {
      art: reply === 'firm' ? 'triangular_flag' : STATUS_ART[status],
      x: 182,
      y: 48,
      size: 62,
    },
    // An unknown name is drawn as Art's fallback.
    { art: course.art as ArtName, x: 42, y: 56, size: 68 },
  ];
}

interface ChoiceIslandProps extends ChoiceSlot {
  width: number;
  /** Highlights the empty slot that the next course will fill. */
  isNextFree: boolean;
}

/** A campus that shows the choice's subject and status, or bare ground for an empty slot. */
export function ChoiceIsland({
  slot,
  choice,
  width,
  isNextFree,
}: ChoiceIslandProps): ReactElement {
  const isClosed =
    choice?.status === 'declined' || choice?.status === 'rejected';
  const isDimmed = choice ? isClosed : !isNextFree;

  return (
    <View aria-hidden style={styles.island}>
      <View style={isDimmed && styles.dimmed}>
        <Island
          districtId="university"
          width={width}
          landmarks={choice ? listLandmarks(choice) : []}
        />
      </View>
      {!choice && (
        <View style={[styles.addMark, isNextFree && styles.nextAddMark]}>
          <Plus
            color={isNextFree ? colors.textOnAccent : colors.text}
            size={sizes.icon}
            strokeWidth={3}
          />
        </View>
      )}
      <View style={styles.number}>
        <ThemedText variant="captionStrong" allowFontScaling={false}>
          {slot}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  island: { alignItems: 'center' },
  dimmed: { opacity: 0.45 },
  addMark: {
    position: 'absolute',
    top: '12%',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
  nextAddMark: { backgroundColor: colors.primary },
  number: {
    position: 'absolute',
    bottom: '8%',
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.violet,
    backgroundColor: colors.background,
  },
});
