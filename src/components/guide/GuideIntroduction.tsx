import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';

const HEIGHT_FRACTION = 0.13;

/** Opens every conversation: what Glim is, where answers come from and who can read them. */
export function GuideIntroduction({
  usesModel,
}: {
  usesModel: boolean;
}): ReactElement {
  const { t } = useTranslation('guide');
  const portraitSize = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <View style={styles.introduction}>
      <Floating style={styles.portrait}>
        <Glim size={portraitSize} />
      </Floating>
      <ThemedText role="heading" variant="heading" align="center">
        {t('chat.greeting')}
      </ThemedText>
      <ThemedText color={colors.textMuted} align="center">
        {t(usesModel ? 'chat.modelSource' : 'chat.librarySource')}
      </ThemedText>
      <Notice message={t('chat.privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  portrait: { alignItems: 'center' },
});
