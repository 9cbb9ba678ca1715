import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function BackHeader({ title, trailing }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        color="text"
        isFilled
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={3}
        maxFontSizeMultiplier={theme.maxFontScale.compact}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  title: { flex: 1 },
});
