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
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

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

/** A toast appears at the top, clear of the keyboard, and passes touches through. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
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
      {toast && (
        <View style={[styles.toast, { top, backgroundColor: toast.backgroundColor }]}>
          <Icon icon={toast.icon} color="onPrimary" />
          <AppText variant="bodyStrong" color="onPrimary" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: theme.spacing.md,
    right: theme.spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    marginTop: theme.spacing.xs,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.md,
    boxShadow: theme.shadows.bar,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
