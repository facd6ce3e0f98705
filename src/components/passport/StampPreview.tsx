import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExperienceInput } from '../../api/generated/passportApi';
import { inkPalette } from '../../theme/gardenPalette';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { InkSeal } from './InkSeal';

/** The stamp that the form will make. */
export function StampPreview({
  control,
}: {
  control: Control<ExperienceInput>;
}): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const [title, category, skill] = useWatch({
    control,
    name: ['title', 'category', 'skill'],
  });

  return (
    <Card isPaper style={styles.card}>
      <PopIn key={`${category}/${skill}`} initialScale={1.6}>
        <InkSeal skill={skill} category={category} size={92} />
      </PopIn>
      <View accessible style={styles.text}>
        <ThemedText
          variant="subheading"
          color={inkPalette[skill]}
          maxFontSizeMultiplier={1.3}
        >
          {t(`common:skills.${skill}`)}
        </ThemedText>
        <ThemedText
          variant="bodyStrong"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1.3}
        >
          {title.trim() || t('entry.previewTitle')}
        </ThemedText>
      </View>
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
