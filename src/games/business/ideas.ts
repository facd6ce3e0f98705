import type { ArtName } from '../../theme/art.generated';
import type { GroupId, IdeaId } from './types';

/** All figures are part of the game's fiction. Money is in whole pounds. */
export interface Idea {
  art: ArtName;
  unitCost: number;
  typicalPrice: number;
  priceStep: number;
  orderStep: number;
  /** Monthly sales at the typical price if everybody knew the brand. */
  marketSize: number;
  /** Units that one person can make and sell in a month. */
  capacityPerPerson: number;
  /** The fraction of unsold stock that is lost each month. */
  wasteRate: number;
  rent: number;
  /** The zero-based calendar month with the highest demand. */
  peakMonthIndex: number;
  seasonAmplitude: number;
  /** Relative demand from each customer group. */
  groupDemand: Record<GroupId, number>;
}

export const IDEAS: Record<IdeaId, Idea> = {
  brownies: {
    art: 'chocolate_bar',
    unitCost: 5,
    typicalPrice: 14,
    priceStep: 1,
    orderStep: 10,
    marketSize: 1130,
    capacityPerPerson: 250,
    wasteRate: 0.8,
    rent: 450,
    peakMonthIndex: 11,
    seasonAmplitude: 0.15,
    groupDemand: {
      students: 1.2,
      families: 1.1,
      professionals: 0.85,
      'eco-shoppers': 0.9,
    },
  },
  tshirts: {
    art: 't_shirt',
    unitCost: 9,
    typicalPrice: 22,
    priceStep: 1,
    orderStep: 10,
    marketSize: 700,
    capacityPerPerson: 160,
    wasteRate: 0.1,
    rent: 500,
    peakMonthIndex: 6,
    seasonAmplitude: 0.25,
    groupDemand: {
      students: 1.35,
      families: 1,
      professionals: 0.8,
      'eco-shoppers': 0.95,
    },
  },
  'dog-treats': {
    art: 'dog_face',
    unitCost: 6,
    typicalPrice: 16,
    priceStep: 1,
    orderStep: 10,
    marketSize: 900,
    capacityPerPerson: 200,
    wasteRate: 0.3,
    rent: 450,
    peakMonthIndex: 11,
    seasonAmplitude: 0.05,
    groupDemand: {
      students: 0.9,
      families: 1.2,
      professionals: 0.9,
      'eco-shoppers': 1,
    },
  },
  plants: {
    art: 'potted_plant',
    unitCost: 7,
    typicalPrice: 20,
    priceStep: 1,
    orderStep: 10,
    marketSize: 720,
    capacityPerPerson: 170,
    wasteRate: 0.4,
    rent: 450,
    peakMonthIndex: 4,
    seasonAmplitude: 0.35,
    groupDemand: {
      students: 1.05,
      families: 1,
      professionals: 0.85,
      'eco-shoppers': 1.15,
    },
  },
  bikes: {
    art: 'bicycle',
    unitCost: 55,
    typicalPrice: 130,
    priceStep: 5,
    orderStep: 2,
    marketSize: 128,
    capacityPerPerson: 28,
    wasteRate: 0,
    rent: 550,
    peakMonthIndex: 5,
    seasonAmplitude: 0.3,
    groupDemand: {
      students: 1.25,
      families: 1,
      professionals: 0.85,
      'eco-shoppers': 1.1,
    },
  },
  'board-game': {
    art: 'game_die',
    unitCost: 12,
    typicalPrice: 30,
    priceStep: 1,
    orderStep: 5,
    marketSize: 500,
    capacityPerPerson: 130,
    wasteRate: 0,
    rent: 450,
    peakMonthIndex: 11,
    seasonAmplitude: 0.4,
    groupDemand: {
      students: 1.2,
      families: 1.2,
      professionals: 0.8,
      'eco-shoppers': 0.85,
    },
  },
};

export const IDEA_IDS = Object.keys(IDEAS) as IdeaId[];
