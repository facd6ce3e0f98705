import type { ReactElement } from 'react';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface PriceProps {
  amount: number;
  color?: string;
}

export function Price({
  amount,
  color = colors.text,
}: PriceProps): ReactElement {
  return (
    <Row gap={spacing.xs}>
      <Art name="coin" size={sizes.icon} />
      <ThemedText variant="subheading" color={color}>
        {amount}
      </ThemedText>
    </Row>
  );
}
