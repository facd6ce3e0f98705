import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { notePaperColors } from '../../theme/dormPalette';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { PinnedPaper } from './PinnedPaper';

const SUGGESTIONS = [
  {
    screen: 'CareerBrowser',
    art: 'compass',
    color: notePaperColors[0],
    rotationDegrees: -2.5,
  },
  {
    screen: 'CourseSearch',
    art: 'graduation_cap',
    color: notePaperColors[3],
    rotationDegrees: 2,
  },
] as const;

export function EmptyBoard(): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();

  return (
    <View style={styles.suggestions}>
      <ThemedText
        role="heading"
        variant="heading"
        color={colors.textOnAccent}
        align="center"
      >
        {t('moodBoard.emptyTitle')}
      </ThemedText>
      {SUGGESTIONS.map(({ screen, art, ...paperProps }) => (
        <PinnedPaper
          key={screen}
          {...paperProps}
          onPress={() => navigation.navigate(screen)}
        >
          <Art name={art} />
          <ThemedText variant="subheading" color={colors.textOnAccent}>
            {t(`moodBoard.suggestions.${screen}.title`)}
          </ThemedText>
          <ThemedText variant="caption" color={colors.textOnAccent}>
            {t(`moodBoard.suggestions.${screen}.hint`)}
          </ThemedText>
        </PinnedPaper>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    maxWidth: 240,
    paddingBottom: spacing.md,
  },
});
