import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { theme } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useCurrentModal } from './modalContexts';

interface Props {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The root element of content that `openModal` presents as `fullScreen`, on a dark background. */
export function FullScreenModal({ title, footer, children }: Props): ReactElement {
  const { closeModal } = useCurrentModal();

  return (
    <SafeAreaView style={styles.modal}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          color="onPrimary"
          maxFontSizeMultiplier={theme.maxFontScale.compact}
        >
          {title}
        </AppText>
        <IconButton icon={X} label="Close" color="onPrimary" onPress={closeModal} />
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
  },
  content: { flex: 1, justifyContent: 'center' },
  footer: { gap: theme.spacing.md, padding: theme.spacing.lg },
});
