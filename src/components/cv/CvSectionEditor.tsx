import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvSectionKind } from '../../api/generated/cvApi';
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

const SectionAdvice = memo(function Advice({
  kind,
}: {
  kind: CvSectionKind;
}): ReactElement {
  const { t } = useTranslation('cv');
  return <GlimPrompt text={t(`sections.${kind}.advice`)} />;
});

export function CvSectionEditor({
  kind,
}: {
  kind: CvSectionKind;
}): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const navigation = useNavigation();
  const { query, saveContent } = useDocument(cvDocument);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <QueryContent query={query}>
      {({ content, limits }) => {
        const section = findSection(content, kind);
        return (
          <>
            <SectionAdvice kind={kind} />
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
