import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { selectIsBannerVisible } from './OfflineBanner';

/** Speaks the offline banner once for the app. Every mounted screen has a banner of its own. */
export function OfflineAnnouncer(): null {
  const { t } = useTranslation();
  const isBannerVisible = useAppSelector(selectIsBannerVisible);
  useAnnouncement(isBannerVisible ? t('states.offline') : undefined);
  return null;
}
