import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePhotoUri, type JobPhoto, type UploadState } from '../../hooks';
import { theme, type Tone } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

const UPLOAD_STATES: Record<UploadState, { caption: string; tone: Tone }> = {
  pending: { caption: 'Pending', tone: 'warning' },
  uploading: { caption: 'Uploading', tone: 'primary' },
  done: { caption: 'Uploaded', tone: 'success' },
  failed: { caption: 'Failed', tone: 'danger' },
};

interface Props {
  photo: JobPhoto;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, label, onPress }: Props): ReactElement {
  const { uri, hasFailed } = usePhotoUri(photo.id, 'thumbnail');
  const { caption, tone } = UPLOAD_STATES[photo.uploadState];
  const { foreground, background } = theme.tones[tone];

  return (
    <Touchable aria-label={`${label}: ${caption}`} onPress={onPress} style={styles.thumbnail}>
      <View style={styles.imageFrame}>
        {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
        {hasFailed && <Icon icon={ImageOff} />}
        {!uri && !hasFailed && <ActivityIndicator color={theme.colors.textSecondary} />}
      </View>
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={theme.maxFontScale.compact}
        style={[styles.caption, { backgroundColor: theme.colors[background] }]}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: theme.radius.md, overflow: 'hidden' },
  imageFrame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.divider,
  },
  caption: { paddingVertical: theme.spacing.xs, textAlign: 'center' },
});
