import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import type { StepDocument } from '../../../api/generated/activitiesApi';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';

export function DocumentExhibit({
  exhibit: { title, isCode, lines },
}: {
  exhibit: StepDocument;
}): ReactElement {
  if (isCode) {
    return (
      <Card style={styles.editor}>
        <ThemedText variant="captionStrong" color={colors.textMuted}>
          {title}
        </ThemedText>
        <ScrollView horizontal tabIndex={0}>
          <ThemedText
            variant="caption"
            color={colors.green}
            style={styles.code}
          >
            {lines.join('\n')}
          </ThemedText>
        </ScrollView>
      </Card>
    );
  }

  return (
    <Card isPaper>
      <Row>
        <FileText color={colors.textMutedOnPaper} size={sizes.icon} />
        <ThemedText
          variant="bodyStrong"
          color={colors.textOnAccent}
          style={styles.title}
        >
          {title}
        </ThemedText>
      </Row>
      <View>
        {lines.map(line => (
          <ThemedText
            key={line}
            color={colors.textOnAccent}
            style={styles.line}
          >
            {line}
          </ThemedText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  editor: { backgroundColor: colors.tabBar },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: spacing.xl,
  },
  title: { flex: 1 },
  line: {
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.paperLine,
  },
});
