import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvSection, CvSectionKind } from '../../api/generated/cvApi';
import { useDocument } from '../../hooks/useDocument';
import { cvDocument } from '../../store/writes/cvWrites';
import {
  findSection,
  hasContent,
  saveSection,
  usesEntries,
} from '../../utils/cv/cvSections';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { GlimPrompt } from '../common/GlimPrompt';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { QueryContent } from '../feedback/QueryContent';
import { Section } from '../layout/Section';
import { CvEntryList } from './CvEntryList';
import { CvPaperSection } from './CvPaperSection';
import { CvTextField } from './CvTextField';

export function CvSectionEditor({
  kind,
}: {
  kind: CvSectionKind;
}): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const navigation = useNavigation();
  const { query, saveContent, updateContent } = useDocument(cvDocument);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function updateSection(update: (section: CvSection) => CvSection): void {
    updateContent(cv => saveSection(cv, update(findSection(cv, kind))));
  }

  return (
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
                onUpdate={update =>
                  updateSection(latest => ({
                    ...latest,
                    entries: update(latest.entries),
                  }))
                }
              />
            ) : (
              <CvTextField
                kind={kind}
                savedText={section.text}
                maxLength={limits.maxTextLength}
                onCommit={text =>
                  updateSection(latest => ({ ...latest, text }))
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
                  sections: content.sections.filter(item => item.kind !== kind),
                });
                navigation.goBack();
              }}
              onCancel={() => setIsConfirmingRemoval(false)}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
