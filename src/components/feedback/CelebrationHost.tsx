import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import {
  type Celebration,
  celebrationDismissed,
  selectVisibleCelebration,
} from '../../store/celebrationsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors, sizes } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { Button } from '../common/Button';
import { Glim } from '../common/Glim';
import { DialogPanel } from '../layout/DialogPanel';
import { Row } from '../layout/Row';
import { Confetti } from './Confetti';

function CelebrationDialog({
  celebration,
}: {
  celebration: Celebration;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const playFeedback = useFeedback();
  const dismissCelebration = useCallback(
    () => dispatch(celebrationDismissed()),
    [dispatch],
  );

  useEffect(() => playFeedback('levelUp'), [playFeedback]);
  // The keyboard would cover the dialog's button.
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(celebration.title);
  useHardwareBack(dismissCelebration);

  // A plain overlay, so that toasts stay above it.
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={celebration.title}
      style={styles.overlay}
    >
      <DialogPanel
        title={celebration.title}
        message={celebration.message}
        picture={
          <Row gap={0} style={styles.picture}>
            <Glim pose="cheer" size={88} />
            <ArtTile
              name={celebration.art}
              size={sizes.artLarge}
              color={colors.lilac}
            />
          </Row>
        }
      >
        <Button label={t('rewards.dismiss')} onPress={dismissCelebration} />
      </DialogPanel>
      <Confetti />
    </View>
  );
}

/** Shows queued celebrations one at a time over `children`, which screen readers skip meanwhile. */
export function CelebrationHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const celebration = useAppSelector(selectVisibleCelebration);
  const isCovered = celebration !== undefined;
  // `View` ignores `aria-modal`. Without `collapsable`, each change would reparent the native screens.
  return (
    <>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      {celebration && (
        <CelebrationDialog key={celebration.id} celebration={celebration} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  picture: { alignItems: 'flex-end' },
});
