import { useState, type Dispatch, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { theme } from '../../../theme';
import { CurrentModalContext } from './modalContexts';
import type { ModalAction, ModalEntry } from './modalStack';
import { useDialogs } from './useDialogs';

const ANIMATION_MS = 200;

interface Props {
  entry: ModalEntry;
  dispatch: Dispatch<ModalAction>;
}

export function ModalLayer({ entry, dispatch }: Props): ReactElement {
  const { id, content, status, presentation = 'sheet', onClose } = entry;
  const frame = useSafeAreaFrame();
  const { confirmDiscard } = useDialogs();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  function closeModal(): void {
    Keyboard.dismiss();
    dispatch({ type: 'close', id });
    onClose?.();
  }

  async function dismissModal(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      closeModal();
    }
  }

  return (
    <Modal
      isVisible={status === 'open'}
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      animationIn={presentation === 'sheet' ? 'slideInUp' : 'fadeIn'}
      animationOut={presentation === 'sheet' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={theme.opacity.backdrop}
      onBackdropPress={dismissModal}
      onBackButtonPress={dismissModal}
      onModalHide={() => dispatch({ type: 'remove', id })}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        onAccessibilityEscape={dismissModal}
        style={[styles.container, styles[presentation]]}
      >
        <CurrentModalContext value={{ closeModal, dismissModal, setHasUnsavedChanges }}>
          {content}
        </CurrentModalContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: theme.spacing.xl },
  fullScreen: { backgroundColor: theme.colors.text },
});
