import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfService } from '../types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Android's File.createTempFile rejects a shorter prefix.
const MIN_FILE_NAME_LENGTH = 3;

export const pdfService: PdfService = {
  async createPdf({ html, fileName }) {
    // Without `directory`, the file goes to the cache, which can be shared.
    const { filePath } = await generatePDF({
      ...A4_SIZE_POINTS,
      html,
      fileName: fileName
        .replace(/[^\w-]+/g, '-')
        .padEnd(MIN_FILE_NAME_LENGTH, '-'),
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return `file://${filePath}`;
  },
};
