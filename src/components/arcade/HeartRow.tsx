import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Row } from '../layout/Row';

interface HeartRowProps {
  remainingCount: number;
  totalCount: number;
}

export function HeartRow({
  remainingCount,
  totalCount,
}: HeartRowProps): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <Row
      accessible
      role="img"
      aria-label={t('livesLeft', { count: remainingCount })}
      gap={spacing.xs}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <Art
          key={index}
          name={index < remainingCount ? 'red_heart' : 'cross_mark'}
          size={sizes.icon}
        />
      ))}
    </Row>
  );
}
