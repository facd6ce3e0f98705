import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listShareholdings } from '../../games/business/business';
import type { Deal } from '../../games/business/types';
import { shareholderColors } from '../../theme/businessPalette';
import { radii, spacing } from '../../theme/tokens';
import { formatPercent } from '../../utils/business/formatBusiness';
import { Tag } from '../common/Tag';
import { Row } from '../layout/Row';

/** `pendingPercent` adds a share that has been offered to an investor who is not yet known. */
export function OwnershipBar({
  deals,
  pendingPercent = 0,
}: {
  deals: Deal[];
  pendingPercent?: number;
}): ReactElement {
  const { t } = useTranslation('business');
  const shares = listShareholdings(deals).map(({ holderId, percent }) => ({
    name:
      holderId === 'founder'
        ? t('ownership.you')
        : t(`investors.${holderId}.name`),
    percent: (percent * (100 - pendingPercent)) / 100,
  }));
  const allShares =
    pendingPercent > 0
      ? [
          ...shares,
          { name: t('ownership.newInvestor'), percent: pendingPercent },
        ]
      : shares;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {allShares.map(({ name, percent }, index) => (
          <View
            key={name}
            style={{
              flexGrow: percent,
              backgroundColor: shareholderColors[index],
            }}
          />
        ))}
      </View>
      <Row isWrapping gap={spacing.xs}>
        {allShares.map(({ name, percent }, index) => (
          <Tag
            isSolid
            key={name}
            label={`${name} ${formatPercent(percent)}`}
            color={shareholderColors[index]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.xl,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.small,
  },
});
