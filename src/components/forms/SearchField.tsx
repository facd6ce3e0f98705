import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { colors, radii, sizes, spacing, typography } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  initialText?: string;
  /** Receives the trimmed text after a pause in typing. Must keep its identity between renders. */
  onSearch: (query: string) => void;
}

/** Holds its own text, so that a keystroke re-renders nothing else. */
export function SearchField({
  label,
  initialText = '',
  onSearch,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onSearch(query), [onSearch, query]);

  return (
    <View style={styles.box}>
      <Search color={colors.textOnAccent} size={sizes.icon} strokeWidth={2.4} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMutedOnPaper}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {text !== '' && (
        <SpringPressable
          aria-label={t('fields.clearSearch')}
          onPress={() => setText('')}
          style={styles.clearButton}
        >
          <X color={colors.textOnAccent} size={sizes.icon} strokeWidth={2.4} />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg - 2,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    color: colors.textOnAccent,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
