import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { readServiceCalls } from './serviceCalls';

/** Prints the HTML that the app last gave to its PDF service, and returns each page's text. */
export async function readExportedPdf(page: Page) {
  const [{ html }] = (await readServiceCalls(page, 'pdf.createPdf')).slice(-1);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })),
  );
  return (await extractText(pdf)).text;
}
