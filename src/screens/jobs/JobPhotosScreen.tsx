import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { PhotoField } from '../../components/photos/PhotoField';
import { AppText, BackHeader, Card, Screen, ScrollBody } from '../../components/ui';
import type { JobScreenProps } from './routes';

export function JobPhotosScreen({ route }: JobScreenProps<'JobPhotos'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, isReadOnly }) => (
        <Screen>
          <BackHeader title="Photos" />
          <ScrollBody>
            <Card>
              <PhotoField job={job} isReadOnly={isReadOnly} />
              <AppText variant="detail" color="textSecondary">
                {isReadOnly
                  ? 'Photos can no longer be added to this job.'
                  : 'Photos are saved on this phone and upload when there is a connection.'}
              </AppText>
            </Card>
          </ScrollBody>
        </Screen>
      )}
    </JobLoader>
  );
}
