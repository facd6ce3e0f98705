import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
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
  const openLink = useOpenLink(t('linkFailed'));

  return (
    <RowCard
      {...rowProps}
      accentColor={colors.lilac}
      trailing={<ExternalLink color={colors.textMuted} size={sizes.icon} />}
      onPress={() => openLink(url)}
    />
  );
}
