import type {
  CvContent,
  CvSection,
  CvSectionKind,
} from '../../api/generated/cvApi';
import type { ArtName } from '../../theme/art.generated';

export const SECTION_ART: Record<CvSectionKind, ArtName> = {
  profile: 'waving_hand',
  education: 'school',
  experience: 'toolbox',
  skills: 'glowing_star',
  interests: 'artist_palette',
  references: 'telephone',
};

export const SECTION_KINDS = Object.keys(SECTION_ART) as CvSectionKind[];

export function usesEntries(kind: CvSectionKind): boolean {
  return kind === 'education' || kind === 'experience';
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function hasContent({ text, entries }: CvSection): boolean {
  return (
    text.trim() !== '' ||
    entries.some(entry => (entry.title + entry.details).trim() !== '')
  );
}

export function findSection(cv: CvContent, kind: CvSectionKind): CvSection {
  return (
    cv.sections.find(section => section.kind === kind) ?? {
      kind,
      text: '',
      entries: [],
    }
  );
}

/** Replaces the section of the same kind, or appends `section`. */
export function saveSection(cv: CvContent, section: CvSection): CvContent {
  const isPresent = cv.sections.some(({ kind }) => kind === section.kind);
  const sections = isPresent
    ? cv.sections.map(item => (item.kind === section.kind ? section : item))
    : [...cv.sections, section];
  return { ...cv, sections };
}

/** Returns `items` with the item at `index` moved one position up. */
export function moveItemUp<Item>(items: Item[], index: number): Item[] {
  return [
    ...items.slice(0, index - 1),
    items[index],
    items[index - 1],
    ...items.slice(index + 1),
  ];
}
