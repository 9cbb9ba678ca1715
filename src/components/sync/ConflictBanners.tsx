import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useNotices } from '../../hooks';
import { Banner } from '../ui';

interface Props {
  /** Limits the banners to one job. */
  jobId?: string;
}

export function ConflictBanners({ jobId }: Props): ReactElement[] {
  const { notices, dismissNotice } = useNotices();

  return notices
    .filter(notice => notice.kind === 'conflict' && (jobId === undefined || notice.jobId === jobId))
    .map(({ id, title, body }) => (
      <Banner
        key={id}
        tone="warning"
        icon={TriangleAlert}
        title={title}
        message={body}
        action={{ label: 'Dismiss', onPress: () => dismissNotice(id) }}
      />
    ));
}
