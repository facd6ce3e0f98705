import { useRef } from 'react';
import type { Profile } from '../api/generated/profileApi';
import { useAppSelector } from '../store/hooks';

/** Returns the signed-in user's profile. A screen that is unmounting after sign-out keeps the last one. */
export function useProfile(): Profile {
  const profile = useAppSelector(state => state.session.profile);
  const lastProfile = useRef(profile);
  lastProfile.current = profile ?? lastProfile.current;
  if (!lastProfile.current) {
    throw new Error('useProfile requires session.profile to be set');
  }
  return lastProfile.current;
}
