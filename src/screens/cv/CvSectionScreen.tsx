import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { CvEntryList } from '../../components/cv/CvEntryList';
import { CvPaperSection } from '../../components/cv/CvPaperSection';
import { CvTextField } from '../../components/cv/CvTextField';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { DocumentStatus } from '../../components/feedback/DocumentStatus';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDocument } from '../../hooks/useDocument';
import type { ScreenProps } from '../../navigation/types';
import { cvDocument } from '../../store/writes/cvWrites';
import {
  findSection,
  hasContent,
  saveSection,
  usesEntries,
} from '../../utils/cv/cvSections';

export function CvSectionScreen({
  navigation,
  route,
}: ScreenProps<'CvSection'>): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { kind } = route.params;
  const { query, saveContent, status } = useDocument(cvDocument);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  useCelebrationPause();

  return (
    <Screen
      title={t(`sections.${kind}.name`)}
      backdrop="careers"
      headerRight={query.data && <DocumentStatus status={status} />}
    >
      <QueryContent query={query}>
        {({ content, limits }) => {
          const section = findSection(content, kind);
          return (
            <>
              <GlimPrompt text={t(`sections.${kind}.advice`)} />
              {usesEntries(kind) ? (
                <CvEntryList
                  section={section}
                  limits={limits}
                  onChange={entries =>
                    saveContent(saveSection(content, { ...section, entries }))
                  }
                />
              ) : (
                <CvTextField
                  kind={kind}
                  text={section.text}
                  maxLength={limits.maxTextLength}
                  onChange={text =>
                    saveContent(saveSection(content, { ...section, text }))
                  }
                />
              )}
              {hasContent(section) && (
                <Section title={t('onPaper')}>
                  <Card isPaper>
                    <CvPaperSection section={section} layout={content.layout} />
                  </Card>
                </Section>
              )}
              <Button
                label={t('removeSection')}
                variant="link"
                onPress={() => setIsConfirmingRemoval(true)}
              />
              <ConfirmDialog
                isOpen={isConfirmingRemoval}
                title={t('removeSectionTitle')}
                message={t('removeMessage')}
                confirmLabel={t('common:actions.remove')}
                isDestructive
                onConfirm={() => {
                  setIsConfirmingRemoval(false);
                  saveContent({
                    ...content,
                    sections: content.sections.filter(
                      item => item.kind !== kind,
                    ),
                  });
                  navigation.goBack();
                }}
                onCancel={() => setIsConfirmingRemoval(false)}
              />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
