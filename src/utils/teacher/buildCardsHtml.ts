import type { TFunction } from 'i18next';
import type { SignInCard, SignInCards } from '../../api/generated/classesApi';
import { colors } from '../../theme/tokens';
import { escapeHtml } from '../escapeHtml';

const STYLE = `
  @page { size: A4; margin: 12mm; }
  body { margin: 0; font-family: sans-serif; color: ${colors.textOnAccent}; }
  section { display: inline-block; box-sizing: border-box; width: 50%; padding: 6mm; vertical-align: top;
    border: 1px dashed ${colors.textMutedOnPaper}; page-break-inside: avoid; }
  h1 { margin: 1mm 0 3mm; font-size: 15pt; overflow-wrap: anywhere; }
  p, th { margin: 0; font-size: 9pt; font-weight: normal; text-align: left; color: ${colors.textMutedOnPaper}; }
  table { margin-bottom: 3mm; }
  th { padding-right: 3mm; white-space: nowrap; }
  td { font: bold 11pt monospace; overflow-wrap: anywhere; }
`;

export function listCardFields(
  card: SignInCard,
  schoolCode: string,
  t: TFunction<'teacher'>,
): { label: string; value: string }[] {
  return [
    { label: t('cards.schoolCode'), value: schoolCode },
    { label: t('cards.username'), value: card.username },
    { label: t('cards.password'), value: card.password },
  ];
}

/** Returns A4 pages of cards to cut out, two to a row. */
export function buildCardsHtml(
  { schoolName, schoolCode, cards }: SignInCards,
  t: TFunction<'teacher'>,
): string {
  const sections = cards.map(card => {
    const rows = listCardFields(card, schoolCode, t).map(
      ({ label, value }) =>
        `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
    );
    return [
      `<section><p>${escapeHtml(t('cards.heading', { schoolName }))}</p>`,
      `<h1>${escapeHtml(card.name)}</h1><table>${rows.join('')}</table>`,
      `<p>${escapeHtml(t('cards.instructions'))}</p></section>`,
    ].join('');
  });
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><title>Someday Isles</title><style>${STYLE}</style></head><body>${sections.join('')}</body></html>`;
}
