import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { CvOutline } from '../../components/cv/CvOutline';
import { CvPaper } from '../../components/cv/CvPaper';
import { DocumentConflictSheet } from '../../components/feedback/DocumentConflictSheet';
import { DocumentStatus } from '../../components/feedback/DocumentStatus';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDocument } from '../../hooks/useDocument';
import { usePdfExport } from '../../hooks/usePdfExport';
import { cvDocument } from '../../store/writes/cvWrites';
import { buildCvHtml } from '../../utils/cv/buildCvHtml';
import { hasContent } from '../../utils/cv/cvSections';

const VIEWS = ['build', 'preview'] as const;
const LAYOUTS = ['classic', 'modern'] as const;

export function CvWorkshopScreen(): ReactElement {
  const { t } = useTranslation('cv');
  const { query, saveContent, status, conflict } = useDocument(cvDocument);
  const { exportPdf, isExporting } = usePdfExport();
  const [view, setView] = useState<(typeof VIEWS)[number]>('build');
  const cv = query.data?.content;
  useCelebrationPause();

  const exportButton = cv && view === 'preview' && (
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
      headerRight={cv && <DocumentStatus status={status} />}
      footer={exportButton}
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
              <CvOutline cv={content} limits={limits} onChange={saveContent} />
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
                <CvPaper cv={content} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
