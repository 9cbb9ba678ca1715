import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { JobType } from '../../api/schema';

const DETAIL_ROUTES = { call: 'CallDetail', pm: 'PmDetail' } as const;

export function useOpenJob(): (target: { jobId: string; jobType: JobType }) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ jobId, jobType }) => navigation.navigate(DETAIL_ROUTES[jobType], { jobId }, { pop: true }),
    [navigation],
  );
}
