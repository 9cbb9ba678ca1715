import { useCurrentUser, useOpenJobs, useTechnicians } from '../../../hooks';
import { isDispatcher } from '../../../domain/roles';
import { formatCount } from '../../../utils/formatCount';
import type { Option } from '../../ui';

export const UNASSIGNED_OPTION: Option<null> = { value: null, label: 'Unassigned' };

/** Only a dispatcher's phone has every job, so only a dispatcher sees each technician's load. */
export function useTechnicianOptions(): Option<string>[] {
  const user = useCurrentUser();
  const technicians = useTechnicians();
  const { calls, pmJobs } = useOpenJobs();
  const openJobs = [...calls, ...pmJobs];

  return technicians.map(({ id, name }) => ({
    value: id,
    label: id === user.id ? `${name} (me)` : name,
    description: isDispatcher(user)
      ? formatCount(openJobs.filter(job => job.assigneeId === id).length, 'open job')
      : undefined,
  }));
}
