import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatPhrase } from '../../api/generated/chatApi';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';

interface PhrasePickerProps {
  phrases: ChatPhrase[];
  isSending: boolean;
  onPick: (phraseId: string) => void;
}

export function PhrasePicker({
  phrases,
  isSending,
  onPick,
}: PhrasePickerProps): ReactElement {
  const { t } = useTranslation('chat');
  const [isOpen, setIsOpen] = useState(false);

  function pickPhrase(phraseId: string): void {
    setIsOpen(false);
    onPick(phraseId);
  }

  return (
    <>
      <Button
        label={t('phrases.open')}
        icon={MessageCircleHeart}
        isLoading={isSending}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('phrases.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ThemedText color={colors.textMuted}>
          {t('phrases.explanation')}
        </ThemedText>
        <Row isWrapping>
          {phrases.map(({ id, text }) => (
            <Chip
              key={id}
              role="button"
              label={text}
              onPress={() => pickPhrase(id)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
