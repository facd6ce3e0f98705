import i18next from 'i18next';
import type { CvContent, CvEntry, CvSection } from '../../api/generated/cvApi';
import { colors } from '../../theme/tokens';
import { escapeHtml } from '../escapeHtml';
import { hasContent, splitLines } from './cvSections';

// iOS prints with WebKit, which reads only the page-break properties.
const BASE_STYLES = `
  @page { size: A4; margin: 18mm; }
  body { margin: 0; font-size: 11pt; line-height: 1.4; color: ${colors.textOnAccent}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  h1 { margin: 0; font-size: 24pt; }
  h2 { margin: 16pt 0 6pt; font-size: 13pt; }
  h3 { display: flex; justify-content: space-between; margin: 0; font-size: 11pt; }
  h3 span + span { padding-left: 12pt; font-weight: normal; white-space: nowrap; }
  p, ul { margin: 2pt 0 0; }
  ul { padding-left: 14pt; }
  .block { margin-bottom: 8pt; break-inside: avoid; page-break-inside: avoid; }
`;
const LAYOUT_STYLES = {
  classic: `body { font-family: Georgia, serif; } header { text-align: center; } h2 { border-bottom: 1pt solid; }`,
  modern: `body { font-family: Helvetica, Arial, sans-serif; }
    header { padding: 16pt; border-radius: 8pt; background: ${colors.textOnAccent}; color: ${colors.white}; }
    h2 { padding-left: 8pt; border-left: 4pt solid ${colors.violet}; }`,
};

function buildList(text: string): string {
  return `<ul>${splitLines(text)
    .map(line => `<li>${escapeHtml(line)}</li>`)
    .join('')}</ul>`;
}

function buildEntry({ title, dates, details }: CvEntry): string {
  return `<h3><span>${escapeHtml(title)}</span><span>${escapeHtml(dates)}</span></h3>${buildList(details)}`;
}

function buildText({ kind, text }: CvSection): string {
  const isProse = kind === 'profile' || kind === 'references';
  return isProse
    ? splitLines(text)
        .map(line => `<p>${escapeHtml(line)}</p>`)
        .join('')
    : buildList(text);
}

/** The heading shares an unbreakable block with the first entry, so that it never ends a page. */
function buildSection(section: CvSection): string {
  const heading = `<h2>${i18next.t(`cv:sections.${section.kind}.name`)}</h2>`;
  const blocks =
    section.entries.length > 0
      ? section.entries.map(buildEntry)
      : [buildText(section)];
  return blocks
    .map(
      (block, index) =>
        `<div class="block">${index === 0 ? heading : ''}${block}</div>`,
    )
    .join('');
}

export function buildCvHtml({
  layout,
  fullName,
  contact,
  sections,
}: CvContent): string {
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><style>${BASE_STYLES}${LAYOUT_STYLES[layout]}</style></head><body>
    <header><h1>${escapeHtml(fullName)}</h1><p>${escapeHtml(contact)}</p></header>
    ${sections.filter(hasContent).map(buildSection).join('')}
  </body></html>`;
}
