import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentConflict } from '../../hooks/useDocument';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';

interface DocumentConflictSheetProps<Content> {
  conflict: DocumentConflict<Content>;
  renderVersion: (content: Content) => ReactNode;
}

/** Offers both versions of a document. Once closed, it leaves a button that opens it again. */
export function DocumentConflictSheet<Content>({
  conflict,
  renderVersion,
}: DocumentConflictSheetProps<Content>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);

  return (
    <>
      <Button
        label={t('documents.chooseVersion')}
        variant="danger"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('documents.conflictTitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ThemedText color={colors.textMuted}>
          {t('documents.conflictMessage')}
        </ThemedText>
        <Section title={t('documents.localVersion')}>
          <Card>{renderVersion(conflict.localContent)}</Card>
          <Button
            label={t('documents.keepLocal')}
            onPress={conflict.keepLocal}
          />
        </Section>
        <Section title={t('documents.serverVersion')}>
          <Card>{renderVersion(conflict.serverContent)}</Card>
          <Button
            label={t('documents.keepServer')}
            variant="secondary"
            onPress={conflict.keepServer}
          />
        </Section>
      </Sheet>
    </>
  );
}
