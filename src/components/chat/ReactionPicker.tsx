import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReactionKind } from '../../api/generated/chatApi';
import { REACTION_ART, REACTION_KINDS } from '../../config/chat';
import { colors, radii, sizes } from '../../theme/tokens';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { Row } from '../layout/Row';

interface ReactionPickerProps {
  value: ReactionKind | null;
  /** Receives null when the current reaction is pressed again. */
  onChange: (kind: ReactionKind | null) => void;
}

export function ReactionPicker({
  value,
  onChange,
}: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Row>
      {REACTION_KINDS.map(kind => (
        <SpringPressable
          key={kind}
          role="checkbox"
          aria-checked={kind === value}
          aria-label={t(`reactions.${kind}`)}
          onPress={() => onChange(kind === value ? null : kind)}
          style={[styles.reaction, kind === value && styles.selected]}
        >
          <Art name={REACTION_ART[kind]} size={36} />
        </SpringPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reaction: {
    flex: 1,
    height: sizes.control + 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary },
});
