import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/** Returns a function that opens a URL, and shows `failureMessage` in a toast when it cannot. */
export function useOpenLink(failureMessage: string): (url: string) => void {
  const { links } = useServices();
  const showToast = useToast();

  return url => {
    links.openUrl(url).catch(() => showToast('error', failureMessage));
  };
}
