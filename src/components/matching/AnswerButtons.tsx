import Heart from 'lucide-react-native/icons/heart';
import Meh from 'lucide-react-native/icons/meh';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CardAnswer } from '../../api/generated/matchingApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const DISC_SIZE = 64;
const BUTTONS = [
  { answer: 'no', Icon: X, face: colors.error, edge: colors.errorEdge },
  { answer: 'maybe', Icon: Meh, face: colors.lilac, edge: colors.borderStrong },
  {
    answer: 'yes',
    Icon: Heart,
    face: colors.success,
    edge: colors.successEdge,
  },
] as const;

export function AnswerButtons({
  onAnswer,
}: {
  onAnswer: (answer: CardAnswer) => void;
}): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <Row style={styles.row}>
      {BUTTONS.map(({ answer, Icon, face, edge }) => (
        <SpringPressable
          key={answer}
          aria-label={t(`quiz.answers.${answer}`)}
          onPress={() => onAnswer(answer)}
          style={styles.button}
        >
          <View style={[styles.edge, { backgroundColor: edge }]}>
            <View style={[styles.face, { backgroundColor: face }]}>
              <Icon
                color={colors.textOnAccent}
                size={sizes.artSmall}
                strokeWidth={2.6}
              />
            </View>
          </View>
          <ThemedText variant="subheading" align="center">
            {t(`quiz.answers.${answer}`)}
          </ThemedText>
        </SpringPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  edge: { paddingBottom: sizes.buttonEdge, borderRadius: radii.pill },
  face: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
