import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PassportStamp } from '../../api/generated/passportApi';
import { inkPalette } from '../../theme/gardenPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { describeStamp } from '../../utils/passport/describeStamp';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { InkSeal } from './InkSeal';

interface StampCardProps {
  stamp: PassportStamp;
  onEdit: () => void;
}

export function StampCard({ stamp, onEdit }: StampCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      isPaper
      onPress={stamp.category ? onEdit : undefined}
      style={styles.card}
    >
      <InkSeal skill={stamp.skill} category={stamp.category} size={68} />
      <View style={styles.text}>
        <ThemedText variant="captionStrong" color={inkPalette[stamp.skill]}>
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
  text: { flex: 1 },
});
