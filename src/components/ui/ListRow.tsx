import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowLabel, rowStyles, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface Props extends RowLabelProps {
  value?: string;
  valueColor?: ColorName;
  /** Without it the row is plain text. */
  onPress?: () => unknown;
}

export function ListRow({
  value,
  valueColor = 'textSecondary',
  onPress,
  ...labelProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="detail" color={valueColor} style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      <RowLabel {...labelProps}>{isLargeText && valueText}</RowLabel>
      {!isLargeText && valueText}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={rowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[labelProps.label, labelProps.description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyles.row}
    >
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%', textAlign: 'right' },
});
