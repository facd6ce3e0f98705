import { useId } from 'react';

/** Returns an id that is unique to the component and valid in `url(#id)`. */
export function useSvgId(): string {
  return useId().replace(/[^a-zA-Z0-9]/g, '');
}
