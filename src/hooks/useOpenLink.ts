import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('courses');
  const { links } = useServices();
  const showToast = useToast();

  return url => {
    links.openUrl(url).catch(() => showToast('error', t('detail.linkFailed')));
  };
}
