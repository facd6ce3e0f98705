import account from './locales/en-GB/account.json';
import apprenticeships from './locales/en-GB/apprenticeships.json';
import arcade from './locales/en-GB/arcade.json';
import business from './locales/en-GB/business.json';
import careers from './locales/en-GB/careers.json';
import chat from './locales/en-GB/chat.json';
import common from './locales/en-GB/common.json';
import courses from './locales/en-GB/courses.json';
import cv from './locales/en-GB/cv.json';
import dorm from './locales/en-GB/dorm.json';
import games from './locales/en-GB/games.json';
import grades from './locales/en-GB/grades.json';
import guide from './locales/en-GB/guide.json';
import interviews from './locales/en-GB/interviews.json';
import leaderboards from './locales/en-GB/leaderboards.json';
import lifeDesign from './locales/en-GB/lifeDesign.json';
import matching from './locales/en-GB/matching.json';
import membership from './locales/en-GB/membership.json';
import moderation from './locales/en-GB/moderation.json';
import onboarding from './locales/en-GB/onboarding.json';
import quests from './locales/en-GB/quests.json';
import settings from './locales/en-GB/settings.json';
import skills from './locales/en-GB/skills.json';
import statement from './locales/en-GB/statement.json';
import tasks from './locales/en-GB/tasks.json';
import teacher from './locales/en-GB/teacher.json';
import world from './locales/en-GB/world.json';

/** One namespace per area. */
export const namespaces = {
  account,
  apprenticeships,
  arcade,
  business,
  careers,
  chat,
  common,
  courses,
  cv,
  dorm,
  games,
  grades,
  guide,
  interviews,
  leaderboards,
  lifeDesign,
  matching,
  membership,
  moderation,
  onboarding,
  quests,
  settings,
  skills,
  statement,
  tasks,
  teacher,
  world,
};
