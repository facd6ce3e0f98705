import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import type { ArtName } from '../../theme/art.generated';
import { colors, sizes } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';

interface LinkCardProps {
  art: ArtName;
  title: string;
  subtitle: string;
  url: string;
}

/** A row that opens `url` in the browser. */
export function LinkCard({ url, ...rowProps }: LinkCardProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const { links } = useServices();
  const showToast = useToast();

  return (
    <RowCard
      {...rowProps}
      accentColor={colors.lilac}
      trailing={<ExternalLink color={colors.textMuted} size={sizes.icon} />}
      onPress={() =>
        links.openUrl(url).catch(() => showToast('error', t('linkFailed')))
      }
    />
  );
}
