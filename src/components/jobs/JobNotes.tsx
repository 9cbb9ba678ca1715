import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs';
import { JobNoteCard } from './JobNoteCard';

interface Props {
  job: Job;
}

export function JobNotes({ job }: Props): ReactElement[] {
  return job.notes.map(note => <JobNoteCard key={note.id} note={note} />);
}
