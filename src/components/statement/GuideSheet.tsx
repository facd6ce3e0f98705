import Footprints from 'lucide-react-native/icons/footprints';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StatementQuestion } from '../../api/generated/statementApi';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { GlimPrompt } from '../common/GlimPrompt';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';

const PARTS = [
  { name: 'prompts', icon: MessageCircleQuestionMark, color: colors.blue },
  { name: 'steps', icon: Footprints, color: colors.success },
  { name: 'pitfalls', icon: TriangleAlert, color: colors.warning },
] as const;

interface GuideSheetProps {
  question: StatementQuestion;
  isOpen: boolean;
  onClose: () => void;
}

export function GuideSheet({
  question,
  isOpen,
  onClose,
}: GuideSheetProps): ReactElement {
  const { t } = useTranslation('statement');

  return (
    <Sheet title={question.title} isOpen={isOpen} onClose={onClose}>
      <GlimPrompt text={question.purpose} />
      {PARTS.map(({ name, icon: Icon, color }) => (
        <Section key={name} title={t(`guide.${name}`)}>
          <Card>
            {question[name].map(line => (
              <Row key={line} gap={spacing.md} style={styles.line}>
                <Icon color={color} size={sizes.icon} />
                <ThemedText style={styles.text}>{line}</ThemedText>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
