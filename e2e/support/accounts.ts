import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { format, sub } from 'date-fns';
import demoAccounts from '../../dev/accounts.json';
import { SECRET_KEY } from '../../dev/services/createStorageServices';
import type { SignInResponse } from '../../src/api/generated/authApi';
import type { OnboardingChoices } from '../../src/api/generated/onboardingApi';
import { callApi } from './api';

export const DEMO_SCHOOL_CODE = 'AB3K9X';

export interface Session extends SignInResponse {
  email: string;
  password: string;
}

interface StudentOptions {
  /** An age below 13 also needs `schoolCode`. */
  age?: number;
  schoolCode?: string;
  regionCode?: string;
  isOnboarded?: boolean;
}

async function completeOnboarding(session: Session, regionCode: string) {
  const { questions } = await callApi<OnboardingChoices>(
    session,
    'GET',
    '/onboarding',
  );
  await callApi(session, 'POST', '/onboarding/house', {
    answers: questions.map(question => question.options[0].id),
  });
  const user = await callApi(session, 'PUT', '/onboarding', {
    avatar: session.user.avatar,
    regionCode,
  });
  return { ...session, user };
}

/** Creates a student with no history through the API. */
export async function createStudent({
  age = 16,
  schoolCode,
  regionCode = 'yorkshire',
  isOnboarded = true,
}: StudentOptions = {}): Promise<Session> {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const response = await callApi<SignInResponse>(null, 'POST', '/auth/signup', {
    ...credentials,
    birthDate: format(sub(new Date(), { years: age, months: 6 }), 'yyyy-MM-dd'),
    schoolCode,
  });
  const session = { ...response, ...credentials };
  return isOnboarded ? completeOnboarding(session, regionCode) : session;
}

/** Returns a session of the first demo account with this role or email. */
export async function createDemoSession(roleOrEmail: string): Promise<Session> {
  const account = demoAccounts.find(({ role, email }) =>
    [role, email].includes(roleOrEmail),
  );
  if (!account) {
    throw new Error(`dev/accounts.json has no role or email '${roleOrEmail}'.`);
  }
  const { email, password } = account;
  const response = await callApi<SignInResponse>(null, 'POST', '/auth/login', {
    email,
    password,
  });
  return { ...response, email, password };
}

/** Replaces the device's data with the tokens of `session`, for the next launch. */
export async function signIn(page: Page, session: Session) {
  const { accessToken, refreshToken, user } = session;
  // This page shares the app's origin and does not run the app.
  await page.goto('/api/health');
  await page.evaluate(
    ([key, secret]) => {
      localStorage.clear();
      localStorage.setItem(key, secret);
    },
    [
      SECRET_KEY,
      JSON.stringify({ accessToken, refreshToken, userId: user.id }),
    ],
  );
  return session;
}

export async function signInAsNewStudent(page: Page, options?: StudentOptions) {
  return signIn(page, await createStudent(options));
}

/** Tests share the demo accounts, so a test that changes data needs a new student. */
export async function signInAsDemo(page: Page, roleOrEmail: string) {
  return signIn(page, await createDemoSession(roleOrEmail));
}
