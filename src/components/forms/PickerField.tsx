import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme/tokens';
import { Button } from '../common/Button';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../layout/Sheet';
import { FieldFrame, type FieldProps, fieldStyles } from './FieldFrame';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  /** The label of the empty value. */
  placeholder: string;
  value: Value | '';
  onChange: (value: Value | '') => void;
}

/** Opens the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerField<Value extends string>({
  options,
  placeholder,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? placeholder;
  const boxStyle = [
    fieldStyles.box,
    styles.box,
    Boolean(fieldProps.error) && fieldStyles.invalidBox,
  ];
  const items = [{ value: '', label: placeholder }, ...options].map(option => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const summary = (
    <>
      <ThemedText
        aria-hidden
        color={value ? colors.text : colors.textMuted}
        style={styles.summary}
      >
        {selectedLabel}
      </ThemedText>
      <ChevronDown color={colors.textMuted} size={sizes.icon} />
    </>
  );

  if (Platform.OS === 'ios') {
    return (
      <FieldFrame {...fieldProps}>
        <SpringPressable
          aria-label={`${fieldProps.label}: ${selectedLabel}`}
          onPress={() => setIsWheelOpen(true)}
          style={boxStyle}
        >
          {summary}
        </SpringPressable>
        <Sheet
          title={fieldProps.label}
          isOpen={isWheelOpen}
          onClose={() => setIsWheelOpen(false)}
          footer={
            <Button
              label={t('actions.done')}
              onPress={() => setIsWheelOpen(false)}
            />
          }
        >
          <Picker
            selectedValue={value}
            onValueChange={nextValue => onChange(nextValue)}
            itemStyle={styles.wheelItem}
          >
            {items}
          </Picker>
        </Sheet>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={boxStyle}>
        {summary}
        <View style={styles.pickerOverlay}>
          <Picker
            aria-label={fieldProps.label}
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            selectedValue={value}
            onValueChange={nextValue => onChange(nextValue)}
            style={styles.picker}
          >
            {items}
          </Picker>
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  summary: { flex: 1 },
  wheelItem: { color: colors.text, fontFamily: typography.body.fontFamily },
  // Android's closed picker cannot take the app's font, so it lies nearly transparent over the summary.
  // TalkBack skips a view whose opacity is 0.
  pickerOverlay: { position: 'absolute', inset: 0, opacity: 0.01 },
  picker: { flex: 1 },
});
