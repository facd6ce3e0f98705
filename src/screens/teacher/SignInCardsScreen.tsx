import type { ReactElement } from 'react';
import { SignInCardsView } from '../../components/teacher/SignInCardsView';
import type { ScreenProps } from '../../navigation/types';

export function SignInCardsScreen({
  route,
}: ScreenProps<'SignInCards'>): ReactElement {
  return <SignInCardsView signInCards={route.params.signInCards} />;
}
