import Flag from 'lucide-react-native/icons/flag';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  FlagReason,
  QueueReportCount,
} from '../../api/generated/moderationApi';
import { colors, spacing } from '../../theme/tokens';
import { Tag } from '../common/Tag';
import { Row } from '../layout/Row';

interface ReasonTagsProps {
  reasons: FlagReason[];
  reports?: QueueReportCount[];
  isUrgent?: boolean;
}

export function ReasonTags({
  reasons,
  reports = [],
  isUrgent = false,
}: ReasonTagsProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Row isWrapping gap={spacing.xs}>
      {isUrgent && (
        <Tag label={t('urgent')} icon={Siren} color={colors.error} isSolid />
      )}
      {reasons.map(reason => (
        <Tag
          key={reason}
          label={t(`reasons.${reason}`)}
          color={colors.warning}
        />
      ))}
      {reports.map(({ reason, count }) => (
        <Tag
          key={reason}
          icon={Flag}
          label={t('reportCount', { count, reason: t(`reports.${reason}`) })}
        />
      ))}
    </Row>
  );
}
