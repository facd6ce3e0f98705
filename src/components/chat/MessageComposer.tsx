import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { colors } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { LiveText } from '../feedback/LiveText';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';

const COUNTER_THRESHOLD = 50;

interface MessageComposerProps {
  draftKey: string;
  placeholder?: string;
  maxLength: number;
  isSending: boolean;
  /** Resolves to whether the message was sent. Otherwise the text stays in the field. */
  onSend: (text: string) => Promise<boolean>;
}

export function MessageComposer({
  draftKey,
  placeholder,
  maxLength,
  isSending,
  onSend,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const [text, setText] = useDraft(draftKey, '');
  const latestText = useRef(text);
  latestText.current = text;
  // The server counts code points, not UTF-16 units.
  const remainingCount = maxLength - Array.from(text.trim()).length;
  const canSend = text.trim() !== '' && remainingCount >= 0 && !isSending;

  async function submitText(): Promise<void> {
    if (canSend && (await onSend(text.trim()))) {
      // What was typed during the request stays.
      setText(latestText.current.replace(text, ''));
    }
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && (
        <LiveText
          variant="captionStrong"
          align="right"
          color={remainingCount < 0 ? colors.error : colors.textMuted}
        >
          {t(remainingCount < 0 ? 'composer.over' : 'composer.remaining', {
            count: Math.abs(remainingCount),
          })}
        </LiveText>
      )}
      <Row>
        <View style={styles.field}>
          <TextField
            label={t('composer.label')}
            isLabelHidden
            placeholder={placeholder ?? t('composer.placeholder')}
            value={text}
            onChangeText={setText}
            multiline
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={submitText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('composer.send')}
          isActive
          isDisabled={!canSend}
          onPress={submitText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 0, maxHeight: 120 },
});
