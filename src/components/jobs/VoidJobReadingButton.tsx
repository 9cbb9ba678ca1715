import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { formatHours } from '../../domain/numbers';
import { canVoidReading, findJobReading } from '../../domain/readings';
import { useCurrentUser, useJob } from '../../hooks';
import { TextButton } from '../ui';
import { useVoidReading } from './useVoidReading';

interface Props {
  jobId: string;
}

export function VoidJobReadingButton({ jobId }: Props): ReactElement | null {
  const user = useCurrentUser();
  const job = useJob(jobId);
  const voidReading = useVoidReading();
  const reading = job && findJobReading(job);
  if (!reading || !canVoidReading(reading, user)) {
    return null;
  }
  return (
    <TextButton
      icon={Eraser}
      label={`Mistyped? Void ${formatHours(reading.hours)}`}
      onPress={() => voidReading(reading)}
    />
  );
}
