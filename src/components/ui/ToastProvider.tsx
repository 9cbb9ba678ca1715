import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BOTTOM_BAR_CLEARANCE = theme.sizes.button + theme.spacing.xxl;
const TOAST_KINDS = {
  success: { icon: CircleCheck, backgroundColor: theme.colors.text, durationMs: 3500 },
  error: { icon: CircleAlert, backgroundColor: theme.colors.danger, durationMs: 6000 },
};

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;
type Toast = (typeof TOAST_KINDS)[ToastKind] & { message: string };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useContext(ToastContext)!;
}

/** A toast appears above the tab bar, action bar or keyboard, and passes touches through. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ ...TOAST_KINDS[kind], message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutId = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && (
          <View
            style={[
              styles.toast,
              {
                marginBottom: bottom + BOTTOM_BAR_CLEARANCE,
                backgroundColor: toast.backgroundColor,
              },
            ]}
          >
            <Icon icon={toast.icon} color="onPrimary" />
            <AppText variant="bodyStrong" color="onPrimary" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: theme.spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.xl,
    boxShadow: theme.shadows.bar,
  },
  message: { flexShrink: 1 },
});
