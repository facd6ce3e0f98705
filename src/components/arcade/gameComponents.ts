import { type ComponentType, lazy } from 'react';
import type { GameId } from '../../games/gameCatalogue';
import type { GameProps } from './gameTypes';

/** A game's module is evaluated when it is first played. */
export const gameComponents: Record<GameId, ComponentType<GameProps>> = {
  'higher-or-lower': lazy(async () => ({
    default: (await import('./higher-or-lower/HigherOrLowerGame'))
      .HigherOrLowerGame,
  })),
  'salary-or-bluff': lazy(async () => ({
    default: (await import('./salary-or-bluff/SalaryOrBluffGame'))
      .SalaryOrBluffGame,
  })),
  'sixty-second-ceo': lazy(async () => ({
    default: (await import('./sixty-second-ceo/SixtySecondCeoGame'))
      .SixtySecondCeoGame,
  })),
  'survival-simulator': lazy(async () => ({
    default: (await import('./survival-simulator/SurvivalSimulatorGame'))
      .SurvivalSimulatorGame,
  })),
  'who-am-i': lazy(async () => ({
    default: (await import('./who-am-i/WhoAmIGame')).WhoAmIGame,
  })),
  'sector-sort': lazy(async () => ({
    default: (await import('./sector-sort/SectorSortGame')).SectorSortGame,
  })),
  'route-builder': lazy(async () => ({
    default: (await import('./route-builder/RouteBuilderGame'))
      .RouteBuilderGame,
  })),
  'tool-match': lazy(async () => ({
    default: (await import('./tool-match/ToolMatchGame')).ToolMatchGame,
  })),
  'cv-doctor': lazy(async () => ({
    default: (await import('./cv-doctor/CvDoctorGame')).CvDoctorGame,
  })),
  'inbox-rush': lazy(async () => ({
    default: (await import('./inbox-rush/InboxRushGame')).InboxRushGame,
  })),
  'scam-spotter': lazy(async () => ({
    default: (await import('./scam-spotter/ScamSpotterGame')).ScamSpotterGame,
  })),
  'jargon-buster': lazy(async () => ({
    default: (await import('./jargon-buster/JargonBusterGame'))
      .JargonBusterGame,
  })),
  'robot-route': lazy(async () => ({
    default: (await import('./robot-route/RobotRouteGame')).RobotRouteGame,
  })),
  'market-stall': lazy(async () => ({
    default: (await import('./market-stall/MarketStallGame')).MarketStallGame,
  })),
};
