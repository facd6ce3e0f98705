import type { ReactElement } from 'react';
import { useDocument } from '../../hooks/useDocument';
import { cvDocument } from '../../store/writes/cvWrites';
import { hasContent } from '../../utils/cv/cvSections';
import { DocumentStatus } from '../feedback/DocumentStatus';

/** Reads the document itself, so that an edit does not render the screen around it. */
export function CvSaveStatus(): ReactElement | null {
  const { query, status } = useDocument(cvDocument);
  const isStarted = query.data?.content.sections.some(hasContent);
  return isStarted ? <DocumentStatus status={status} /> : null;
}
