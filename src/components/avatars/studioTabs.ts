import type { StudioOption } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';

/** An avatar category, or `headwear`, which shares the category `top` with hairstyles. */
export type OptionGroup = keyof Avatar | 'headwear';

export const STUDIO_TABS = {
  hair: ['top', 'hairColor'],
  skin: ['skinColor'],
  headwear: ['headwear', 'hatColor'],
  outfit: ['clothing', 'clothesColor'],
  face: ['eyes', 'eyebrows', 'mouth'],
  extras: ['accessories', 'facialHair'],
  backdrop: ['backgroundColor'],
} as const satisfies Record<string, readonly OptionGroup[]>;

export type StudioTab = keyof typeof STUDIO_TABS;

export const STUDIO_TAB_NAMES = Object.keys(STUDIO_TABS) as StudioTab[];

export function getOptionGroup(option: StudioOption): OptionGroup {
  return option.isHeadwear ? 'headwear' : option.category;
}

export function isInTab(option: StudioOption, tab: StudioTab): boolean {
  return STUDIO_TABS[tab].some(group => group === getOptionGroup(option));
}

export function applyOption(avatar: Avatar, option: StudioOption): Avatar {
  return { ...avatar, [option.category]: option.value };
}
