import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExamplePassage } from '../../api/generated/statementApi';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

export function AnnotatedAnswer({
  passages,
}: {
  passages: readonly ExamplePassage[];
}): ReactElement {
  const { t } = useTranslation('statement');

  return (
    <Card isPaper style={styles.paper}>
      {passages.map(({ text, note }) => (
        <Fragment key={text}>
          <ThemedText color={colors.textOnAccent}>{text}</ThemedText>
          <View
            accessible
            aria-label={`${t('examples.note')}: ${note}`}
            style={styles.note}
          >
            <Art name="light_bulb" size={sizes.icon} />
            <ThemedText
              variant="captionStrong"
              color={colors.textOnAccent}
              style={styles.noteText}
            >
              {note}
            </ThemedText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { gap: spacing.md },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm + 2,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.violet, 0.28),
  },
  noteText: { flex: 1 },
});
