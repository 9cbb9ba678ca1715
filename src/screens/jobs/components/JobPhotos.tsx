import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import type { LoadedJob } from '../../../components/jobs';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { usePhotoGroup } from '../../../components/photos/usePhotoGroup';
import {
  ActionBar,
  AppText,
  BackHeader,
  Button,
  Card,
  EmptyState,
  Screen,
  ScrollBody,
} from '../../../components/ui';

export function JobPhotos({ job, isReadOnly }: LoadedJob): ReactElement {
  const { photos, addPhoto } = usePhotoGroup(job, 'general');
  return (
    <Screen>
      <BackHeader title="Photos" />
      <ScrollBody>
        {photos.length === 0 ? (
          <EmptyState
            icon={Camera}
            title="No photos"
            message="Photos taken on this job appear here."
          />
        ) : (
          <Card>
            <PhotoGrid photos={photos} canRemove={!isReadOnly} />
            {photos.some(photo => photo.uploadState !== 'done') && (
              <AppText variant="detail" color="textSecondary">
                Photos are saved on this phone and upload when there is a connection.
              </AppText>
            )}
          </Card>
        )}
      </ScrollBody>
      {!isReadOnly && (
        <ActionBar>
          <Button label="Take photo" icon={Camera} onPress={addPhoto} />
        </ActionBar>
      )}
    </Screen>
  );
}
