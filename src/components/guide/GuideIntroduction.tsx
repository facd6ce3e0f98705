import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';

/** Opens every conversation: what Glim is, where answers come from and who can read them. */
export function GuideIntroduction({
  usesModel,
}: {
  usesModel: boolean;
}): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <View style={styles.introduction}>
      <Floating style={styles.portrait}>
        <Glim size={140} />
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
  introduction: { gap: spacing.sm, marginBottom: spacing.lg },
  portrait: { alignItems: 'center' },
});
