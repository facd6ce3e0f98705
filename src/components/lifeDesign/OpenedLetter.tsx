import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import type { SavedLetter } from '../../api/generated/lifeDesignApi';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { PopIn } from '../common/PopIn';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { LetterPaper } from './LetterPaper';

interface OpenedLetterProps {
  letter: SavedLetter;
  onDelete: () => void;
}

export function OpenedLetter({
  letter,
  onDelete,
}: OpenedLetterProps): ReactElement {
  const { t } = useTranslation('lifeDesign');
  const { capture, share } = useServices();
  const showToast = useToast();
  const paperRef = useRef<View>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function shareLetter(format: 'image' | 'text'): Promise<void> {
    const title = t('letter.shareTitle');
    try {
      if (format === 'image') {
        await share.shareImage({
          title,
          uri: await capture.captureView(paperRef),
        });
      } else {
        await share.shareText({ title, text: letter.text });
      }
    } catch {
      showToast('error', t('letter.shareFailed'));
    }
  }

  return (
    <Screen
      title={t('letter.title')}
      backdrop="sky"
      headerRight={
        <IconButton
          icon={Trash}
          label={t('letter.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            label={t('letter.shareText')}
            onPress={() => shareLetter('text')}
            style={styles.action}
          />
          <Button
            label={t('letter.shareImage')}
            onPress={() => shareLetter('image')}
            style={styles.action}
          />
        </Row>
      }
    >
      <PopIn initialScale={0.6}>
        <LetterPaper ref={paperRef} letter={letter} />
      </PopIn>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirmingDeletion}
        title={t('letter.deleteTitle')}
        message={t('letter.deleteMessage')}
        confirmLabel={t('letter.deleteConfirm')}
        onConfirm={() => {
          setIsConfirmingDeletion(false);
          onDelete();
        }}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flex: 1 },
});
