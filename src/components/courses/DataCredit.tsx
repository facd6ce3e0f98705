import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { colors, sizes } from '../../theme/tokens';
import { Footnote } from '../common/Footnote';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The attribution that the dataset's licence requires. */
export function DataCredit(): ReactElement {
  const { t } = useTranslation('courses');
  const openLink = useOpenLink(t('detail.linkFailed'));

  return (
    <SpringPressable
      role="link"
      onPress={() => openLink(LICENCE_URL)}
      style={styles.credit}
    >
      <Footnote>
        {t('detail.credit')}{' '}
        <ThemedText variant="captionStrong" color={colors.lilac}>
          {t('detail.licence')}
        </ThemedText>
      </Footnote>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
