import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useCurrentModal } from './modalContexts';

interface Props {
  title: string;
  /** Makes Close, the backdrop and Android Back ask before discarding. */
  hasUnsavedChanges?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root element of content passed to `openModal`. */
export function BottomSheet({
  title,
  hasUnsavedChanges = false,
  footer,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { dismissModal, setHasUnsavedChanges } = useCurrentModal();

  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );

  return (
    <View
      style={[
        styles.sheet,
        { marginTop: top + theme.spacing.lg, paddingBottom: Math.max(bottom, theme.spacing.md) },
      ]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={theme.maxFontScale.compact}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon={X} label="Close" onPress={dismissModal} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.xl,
    borderTopRightRadius: theme.radius.xl,
    backgroundColor: theme.colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
  },
  title: { flex: 1 },
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
  },
});
