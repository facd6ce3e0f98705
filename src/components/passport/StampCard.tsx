import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PassportStamp } from '../../api/generated/passportApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { describeStamp } from '../../utils/passport/describeStamp';
import { CATEGORY_ART } from '../../utils/passport/experienceCategories';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

interface StampCardProps {
  stamp: PassportStamp;
  onEdit: () => void;
}

export function StampCard({ stamp, onEdit }: StampCardProps): ReactElement {
  const { t } = useTranslation();
  const { art, color } = SKILL_APPEARANCE[stamp.skill];
  const tilt = `${(stamp.title.length % 5) * 6 - 12}deg`;

  return (
    <Card
      isPaper
      onPress={stamp.category ? onEdit : undefined}
      style={styles.card}
    >
      <View
        style={[
          styles.outerRing,
          { borderColor: color, transform: [{ rotate: tilt }] },
        ]}
      >
        <View
          style={[
            styles.innerRing,
            { backgroundColor: applyOpacity(color, 0.3) },
          ]}
        >
          <Art
            name={stamp.category ? CATEGORY_ART[stamp.category] : art}
            size={36}
          />
        </View>
      </View>
      <View style={styles.text}>
        <ThemedText variant="captionStrong" color={colors.textMutedOnPaper}>
          {t(`skills.${stamp.skill}`)}
        </ThemedText>
        <ThemedText variant="bodyStrong" color={colors.textOnAccent}>
          {stamp.title}
        </ThemedText>
        {stamp.note !== '' && (
          <ThemedText variant="caption" color={colors.textOnAccent}>
            {stamp.note}
          </ThemedText>
        )}
        <ThemedText variant="caption" color={colors.textMutedOnPaper}>
          {describeStamp(stamp)}
        </ThemedText>
      </View>
      {stamp.category && (
        <Pencil color={colors.textMutedOnPaper} size={sizes.iconSmall} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  outerRing: {
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderStyle: 'dashed',
  },
  innerRing: { padding: spacing.sm + 2, borderRadius: radii.pill },
  text: { flex: 1 },
});
