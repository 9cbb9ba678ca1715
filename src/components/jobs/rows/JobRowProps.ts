import type { Job } from '../../../domain/jobs';

export interface JobRowProps {
  job: Job;
  isReadOnly: boolean;
}
