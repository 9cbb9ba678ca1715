import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useClosedJobs } from '../../hooks';
import { ListRow, RowGroup } from '../ui';

export function RecentWorkLink(): ReactElement | null {
  const navigation = useNavigation();
  const closedJobs = useClosedJobs();

  if (closedJobs.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={CircleCheck}
        label="Recently closed"
        value={String(closedJobs.length)}
        onPress={() => navigation.navigate('RecentWork')}
      />
    </RowGroup>
  );
}
