import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

interface PdfDocument {
  title: string;
  /** Without an extension. */
  fileName: string;
  html: string;
}

interface PdfExport {
  /** Resolves to false if the export failed. */
  exportPdf: (pdfDocument: PdfDocument) => Promise<boolean>;
  isExporting: boolean;
}

/** Renders HTML to a PDF and opens the share sheet with it. */
export function usePdfExport(): PdfExport {
  const { t } = useTranslation();
  const { pdf, share } = useServices();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf({
    title,
    fileName,
    html,
  }: PdfDocument): Promise<boolean> {
    setIsExporting(true);
    try {
      const uri = await pdf.createPdf({ html, fileName });
      await share.shareFile({ title, uri, mimeType: 'application/pdf' });
      return true;
    } catch {
      showToast('error', t('errors.pdf'));
      return false;
    } finally {
      setIsExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
