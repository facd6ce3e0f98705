import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignInCards } from '../../api/generated/classesApi';
import { usePdfExport } from '../../hooks/usePdfExport';
import { colors, spacing } from '../../theme/tokens';
import {
  buildCardsHtml,
  listCardFields,
} from '../../utils/teacher/buildCardsHtml';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Glim } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';
import { LeaveGuard } from '../feedback/LeaveGuard';
import { Notice } from '../feedback/Notice';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';

/** A whole screen. The passwords exist only in `signInCards`, and are never stored on the device. */
export function SignInCardsView({
  signInCards,
}: {
  signInCards: SignInCards;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const { exportPdf, isExporting } = usePdfExport();
  const [isPrinted, setIsPrinted] = useState(false);
  const { cards, schoolCode } = signInCards;
  const title = t('cards.title', { count: cards.length });

  async function printCards(): Promise<void> {
    const isExported = await exportPdf({
      title,
      fileName: 'sign-in-cards',
      html: buildCardsHtml(signInCards, t),
    });
    setIsPrinted(isPrinted || isExported);
  }

  return (
    <Screen
      title={title}
      leading="close"
      backdrop="sky"
      footer={
        <Button
          label={t('cards.print')}
          icon={Printer}
          isLoading={isExporting}
          onPress={printCards}
        />
      }
    >
      <Notice message={t('cards.notice')} />
      <Grid columnCount={1}>
        {cards.map(card => (
          <Card key={card.username} isPaper style={styles.card}>
            <Row>
              <Glim size={36} />
              <ThemedText
                variant="bodyStrong"
                color={colors.textOnAccent}
                style={styles.name}
              >
                {card.name}
              </ThemedText>
            </Row>
            {listCardFields(card, schoolCode, t).map(({ label, value }) => (
              <Row key={label} gap={0} isWrapping style={styles.field}>
                <ThemedText variant="caption" color={colors.textMutedOnPaper}>
                  {label}
                </ThemedText>
                <ThemedText
                  selectable
                  variant="bodyStrong"
                  color={colors.textOnAccent}
                >
                  {value}
                </ThemedText>
              </Row>
            ))}
          </Card>
        ))}
      </Grid>
      <LeaveGuard
        isEnabled={!isPrinted && cards.length > 1}
        title={t('cards.leaveTitle')}
        message={t('cards.leaveMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  name: { flex: 1 },
  field: {
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.paperLine,
  },
});
