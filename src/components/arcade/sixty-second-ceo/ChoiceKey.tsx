import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CeoChoice } from '../../../api/generated/arcadeApi';
import { METER_NAMES, type Side } from '../../../games/sixty-second-ceo/rules';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Row } from '../../layout/Row';
import { GameKey } from '../GameKey';
import { METER_APPEARANCE } from './meterAppearance';

interface ChoiceKeyProps {
  choice: CeoChoice;
  side: Side;
  onPress: () => void;
}

/** Shows which meters a choice raises and lowers, but not by how much. */
export function ChoiceKey({
  choice: { label, effects },
  side,
  onPress,
}: ChoiceKeyProps): ReactElement {
  const { t } = useTranslation('games');
  const changedMeters = METER_NAMES.filter(name => effects[name] !== 0);
  const effectLabels = changedMeters.map(name =>
    t(effects[name] > 0 ? 'ceo.rises' : 'ceo.falls', {
      meter: t(`ceo.meters.${name}`),
    }),
  );

  return (
    <GameKey
      label={label}
      accessibilityLabel={[label, ...effectLabels].join(', ')}
      color={side === 'left' ? colors.paper : colors.lilac}
      onPress={onPress}
    >
      <Row gap={0} style={styles.effects}>
        {changedMeters.map(name => {
          const Arrow = effects[name] > 0 ? ArrowUp : ArrowDown;
          return (
            <Fragment key={name}>
              <Art name={METER_APPEARANCE[name].art} size={sizes.icon} />
              <Arrow
                size={spacing.md}
                strokeWidth={4}
                color={
                  effects[name] > 0
                    ? colors.successOnPaper
                    : colors.errorOnPaper
                }
              />
            </Fragment>
          );
        })}
      </Row>
    </GameKey>
  );
}

const styles = StyleSheet.create({
  effects: { marginVertical: spacing.xs },
});
