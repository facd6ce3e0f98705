import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { CvFillButton } from '../../components/cv/CvFillButton';
import { CvPage } from '../../components/cv/CvPage';
import { CvPaper } from '../../components/cv/CvPaper';
import { CvProgress } from '../../components/cv/CvProgress';
import { DocumentConflictSheet } from '../../components/feedback/DocumentConflictSheet';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDocument } from '../../hooks/useDocument';
import { usePdfExport } from '../../hooks/usePdfExport';
import type { ScreenProps } from '../../navigation/types';
import { cvDocument } from '../../store/writes/cvWrites';
import { buildCvHtml } from '../../utils/cv/buildCvHtml';
import { hasContent } from '../../utils/cv/cvSections';

const VIEWS = ['build', 'preview'] as const;
const LAYOUTS = ['classic', 'modern'] as const;

export function CvWorkshopScreen({
  navigation,
}: ScreenProps<'CvWorkshop'>): ReactElement {
  const { t } = useTranslation('cv');
  const { query, saveContent, conflict } = useDocument(cvDocument);
  const { exportPdf, isExporting } = usePdfExport();
  const [view, setView] = useState<(typeof VIEWS)[number]>('build');
  const cv = query.data?.content;
  useCelebrationPause();

  const nextKind = cv?.sections.find(section => !hasContent(section))?.kind;
  const buildButton = nextKind ? (
    <Button
      label={t('workshop.write', {
        name: t(`sections.${nextKind}.name`).toLowerCase(),
      })}
      onPress={() => navigation.navigate('CvSection', { kind: nextKind })}
    />
  ) : (
    <Button
      label={t('workshop.seePreview')}
      onPress={() => setView('preview')}
    />
  );
  const exportButton = cv && (
    <Button
      label={t('workshop.export')}
      icon={FileDown}
      isDisabled={!cv.sections.some(hasContent)}
      isLoading={isExporting}
      onPress={() =>
        exportPdf({
          title: t('workshop.documentTitle'),
          fileName: 'cv',
          html: buildCvHtml(cv),
        })
      }
    />
  );

  return (
    <Screen
      title={t('workshop.title')}
      backdrop="careers"
      footer={cv && (view === 'build' ? buildButton : exportButton)}
    >
      <QueryContent query={query}>
        {({ content, limits }) => (
          <>
            {conflict && (
              <DocumentConflictSheet
                conflict={conflict}
                renderVersion={version => <CvPaper cv={version} />}
              />
            )}
            <SegmentedTabs
              tabs={VIEWS.map(value => ({
                value,
                label: t(`workshop.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
            {view === 'build' ? (
              <>
                <CvProgress sections={content.sections} />
                <CvFillButton
                  cv={content}
                  limits={limits}
                  onChange={saveContent}
                />
                <CvPage cv={content} limits={limits} onChange={saveContent} />
              </>
            ) : (
              <>
                <Row role="radiogroup" aria-label={t('workshop.layout')}>
                  {LAYOUTS.map(layout => (
                    <Chip
                      key={layout}
                      role="radio"
                      label={t(`workshop.${layout}`)}
                      isSelected={layout === content.layout}
                      onPress={() => saveContent({ ...content, layout })}
                    />
                  ))}
                </Row>
                {content.sections.some(hasContent) &&
                  !(content.fullName && content.contact) && (
                    <Notice message={t('workshop.missingDetails')} />
                  )}
                <CvPaper cv={content} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
