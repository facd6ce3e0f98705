import i18next from 'i18next';
import type { PassportStamp } from '../../api/generated/passportApi';
import { SKILL_APPEARANCE, SKILL_IDS, type SkillId } from '../../config/skills';
import { colors } from '../../theme/tokens';
import { escapeHtml } from '../escapeHtml';
import { describeStamp } from './describeStamp';

const STYLESHEET = `
  @page { size: A4; margin: 18mm; }
  body { font: 11pt/1.4 Helvetica, Arial, sans-serif; color: ${colors.textOnAccent}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 3pt solid ${colors.primary}; }
  h1 { margin: 0; font-size: 26pt; }
  h2 { margin: 18pt 0 6pt; font-size: 15pt; break-after: avoid; page-break-after: avoid; }
  h3 { margin: 0; font-size: 11.5pt; }
  p { margin: 2pt 0 0; white-space: pre-wrap; }
  article { margin-bottom: 8pt; padding-left: 10pt; border-left: 4pt solid; break-inside: avoid; page-break-inside: avoid; }
  small, footer { color: ${colors.textMutedOnPaper}; font-size: 9pt; }
  footer { margin-top: 20pt; }
`;

function buildSkillSection(skill: SkillId, stamps: PassportStamp[]): string {
  const articles = stamps
    .filter(stamp => stamp.skill === skill)
    .map(
      stamp => `<article style="border-color: ${SKILL_APPEARANCE[skill].color}">
        <h3>${escapeHtml(stamp.title)}</h3><small>${escapeHtml(describeStamp(stamp))}</small><p>${escapeHtml(stamp.note)}</p>
      </article>`,
    );
  return articles.length === 0
    ? ''
    : `<h2>${i18next.t(`skills.${skill}`)}</h2>${articles.join('')}`;
}

export function buildPassportHtml(
  holderName: string,
  stamps: PassportStamp[],
): string {
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><style>${STYLESHEET}</style></head><body>
    <header><h1>${i18next.t('skills:passport.title')}</h1><p>${escapeHtml(holderName)}</p></header>
    ${SKILL_IDS.map(skill => buildSkillSection(skill, stamps)).join('')}
    <footer>${i18next.t('skills:passport.pdfFooter')}</footer>
  </body></html>`;
}
