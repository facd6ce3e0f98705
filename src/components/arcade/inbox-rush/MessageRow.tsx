import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxMessage } from '../../../api/generated/arcadeApi';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

interface MessageRowProps {
  message: InboxMessage;
  isSelected: boolean;
  onPress: () => void;
}

export function MessageRow({
  message,
  isSelected,
  onPress,
}: MessageRowProps): ReactElement {
  const textColor = isSelected ? colors.textOnAccent : colors.text;
  return (
    <PopIn initialScale={0.9}>
      <SpringPressable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.row, isSelected && styles.selected]}
      >
        <Art name={message.art} size={sizes.touchTarget} />
        <View style={styles.text}>
          <ThemedText variant="captionStrong" color={textColor}>
            {message.sender}
          </ThemedText>
          <ThemedText color={textColor}>{message.text}</ThemedText>
        </View>
      </SpringPressable>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.transparent,
    backgroundColor: colors.glass,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.white },
  text: { flex: 1 },
});
