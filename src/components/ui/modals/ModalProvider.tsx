import { useCallback, useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { OpenModalContext, type OpenModal } from './modalContexts';
import { ModalLayer } from './ModalLayer';
import { reduceModalStack } from './modalStack';

/**
 * Stacks sheets and dialogs above its children in the app's own window. A native modal would cover
 * toasts, and iOS drops one that is presented while another is being dismissed.
 */
export function ModalProvider({ children }: PropsWithChildren): ReactElement {
  const [stack, dispatch] = useReducer(reduceModalStack, []);
  const mountedEntries = stack.filter(entry => entry.status !== 'queued');

  const openModal = useCallback<OpenModal>((content, options) => {
    Keyboard.dismiss();
    dispatch({ type: 'open', entry: { id: generateUuid(), content, ...options } });
  }, []);

  return (
    <OpenModalContext value={openModal}>
      <View collapsable={false} aria-hidden={stack.length > 0} style={styles.content}>
        {children}
      </View>
      {mountedEntries.map((entry, index) => (
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={index < mountedEntries.length - 1}
          style={[
            StyleSheet.absoluteFill,
            styles.layer,
            entry.status === 'closing' && styles.closing,
          ]}
        >
          <ModalLayer entry={entry} dispatch={dispatch} />
        </View>
      ))}
    </OpenModalContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
  // A second tap on Save during the exit animation must not save again.
  closing: { pointerEvents: 'box-only' },
});
