import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

export interface ScreenHeaderProps {
  title?: string;
  /** `none` is for a navigator's first screens, whose title is larger. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back when the leading button is pressed. */
  onLeadingPress?: () => void;
  /** Replaces the title, for example with a progress bar. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  headerCenter,
  headerRight,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (leading === 'none' && !title && !headerCenter && !headerRight) {
    return null;
  }

  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`actions.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <View style={styles.center}>
        {headerCenter ??
          (title !== undefined && (
            <ThemedText
              role="heading"
              variant={leading === 'none' ? 'title' : 'heading'}
              numberOfLines={2}
            >
              {title}
            </ThemedText>
          ))}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  center: { flex: 1, marginHorizontal: 2 },
});
