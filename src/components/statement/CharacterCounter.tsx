import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { DocumentStatus } from '../feedback/DocumentStatus';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { useStatementDraft } from './StatementDraftContext';

interface CharacterCounterProps {
  max: number;
}

export function CharacterCounter({
  max,
}: CharacterCounterProps): ReactElement | null {
  const { t } = useTranslation('statement');
  const {
    query,
    totalCharacters: count,
    excessCount,
    status,
  } = useStatementDraft();
  if (!query.data) {
    return null;
  }
  const isFull = count >= max;
  const isOneKeyOver = isFull && excessCount === 1;

  return (
    <>
      {excessCount > 0 && (
        <Notice
          tone="error"
          message={
            isOneKeyOver
              ? t('editor.atLimit')
              : t('editor.overLimit', { count: excessCount })
          }
        />
      )}
      <Row isWrapping style={styles.row}>
        <Row isWrapping style={styles.count}>
          <ThemedText
            variant="subheading"
            color={isFull ? colors.error : colors.text}
          >
            {t('counter.value', { count, max })}
          </ThemedText>
          {isFull && (
            <ThemedText variant="captionStrong" color={colors.error}>
              {t('counter.full')}
            </ThemedText>
          )}
        </Row>
        {count > 0 && <DocumentStatus status={status} />}
      </Row>
      <ProgressBar
        fraction={count / max}
        label={t('counter.label', { count, max })}
        color={isFull ? colors.error : colors.violet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, rowGap: 0 },
  row: { minHeight: sizes.artSmall, justifyContent: 'space-between' },
});
