import type { Profile } from '../api/generated/profileApi';
import {
  consentScreens,
  passwordChangeScreens,
  signedOutScreens,
} from './routes/accountRoutes';
import { apprenticeshipsScreens } from './routes/apprenticeshipsRoutes';
import { arcadeScreens } from './routes/arcadeRoutes';
import { businessScreens } from './routes/businessRoutes';
import { careersScreens } from './routes/careersRoutes';
import { chatScreens } from './routes/chatRoutes';
import { coursesScreens } from './routes/coursesRoutes';
import { cvScreens } from './routes/cvRoutes';
import { dormScreens } from './routes/dormRoutes';
import { guideScreens } from './routes/guideRoutes';
import { interviewsScreens } from './routes/interviewsRoutes';
import { lifeDesignScreens } from './routes/lifeDesignRoutes';
import { matchingScreens } from './routes/matchingRoutes';
import { membershipScreens } from './routes/membershipRoutes';
import { moderationScreens } from './routes/moderationRoutes';
import { onboardingScreens } from './routes/onboardingRoutes';
import { settingsScreens } from './routes/settingsRoutes';
import { skillsScreens } from './routes/skillsRoutes';
import { statementScreens } from './routes/statementRoutes';
import { tasksScreens } from './routes/tasksRoutes';
import { teacherScreens } from './routes/teacherRoutes';
import { worldScreens } from './routes/worldRoutes';
import type { ScreenMap } from './screenMap';
import type { RootRoutes } from './types';

type Screens = ScreenMap<RootRoutes>;

const SCREENS_BY_ROLE: Record<Profile['role'], Screens> = {
  student: {
    ...worldScreens,
    ...careersScreens,
    ...matchingScreens,
    ...apprenticeshipsScreens,
    ...lifeDesignScreens,
    ...tasksScreens,
    ...coursesScreens,
    ...statementScreens,
    ...arcadeScreens,
    ...chatScreens,
    ...interviewsScreens,
    ...businessScreens,
    ...dormScreens,
    ...skillsScreens,
    ...guideScreens,
    ...cvScreens,
    ...membershipScreens,
    ...settingsScreens,
  },
  teacher: { ...teacherScreens, ...settingsScreens },
  moderator: { ...moderationScreens, ...settingsScreens },
};

/** Returns the screens that `profile` may open. The first is the initial screen. */
export function selectScreens(profile: Profile | null): Screens {
  if (!profile) {
    return signedOutScreens;
  }
  if (profile.status === 'pending_consent') {
    return consentScreens;
  }
  if (profile.mustChangePassword) {
    return passwordChangeScreens;
  }
  if (profile.role === 'student' && !profile.isOnboarded) {
    return onboardingScreens;
  }
  return SCREENS_BY_ROLE[profile.role];
}
