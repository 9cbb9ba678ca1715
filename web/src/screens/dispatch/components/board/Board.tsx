import { useState, type ReactNode } from 'react';
import type { BoardColumn, DispatchBoard, JobSummary } from '../../../../../../src/api/schema';
import { EmptyState } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { formatJobTitle } from '../../jobLabels';
import { AssignDialog } from '../dialogs/AssignDialog';
import { AssigneeColumn } from './AssigneeColumn';
import { BoardCard } from './BoardCard';
import classes from './Board.module.css';

interface Props {
  board: DispatchBoard;
  now: number;
  isSearched: boolean;
}

export function Board({ board, now, isSearched }: Props): ReactNode {
  const assignJob = useOperation('assignJob');
  const [draggedJob, setDraggedJob] = useState<JobSummary | null>(null);
  const [assigningJobId, setAssigningJobId] = useState<string | null>(null);
  const assigningJob = [board.unassigned, ...board.items]
    .flatMap(column => column.jobs)
    .find(job => job.id === assigningJobId);

  function moveJob(job: JobSummary, { assigneeId, assigneeName }: BoardColumn): void {
    setDraggedJob(null);
    const outcome = assigneeId ? `assigned to ${assigneeName}` : 'unassigned';
    assignJob.trySend(
      { jobId: job.id, assigneeId },
      { baseVersion: job.version, successMessage: `${formatJobTitle(job)} ${outcome}` },
    );
  }

  function renderColumn(column: BoardColumn): ReactNode {
    return (
      <AssigneeColumn
        key={column.assigneeId}
        column={column}
        now={now}
        onDrop={
          draggedJob && canMoveJob(draggedJob, column)
            ? () => moveJob(draggedJob, column)
            : undefined
        }
      >
        {column.jobs.map(job => (
          <BoardCard
            key={job.id}
            job={job}
            now={now}
            onAssign={() => setAssigningJobId(job.id)}
            onDragChange={setDraggedJob}
          />
        ))}
      </AssigneeColumn>
    );
  }

  return (
    <div className={classes.board}>
      {renderColumn(board.unassigned)}
      {board.items.length > 0 ? (
        <div role="group" aria-label="Technicians" tabIndex={0} className={classes.assignees}>
          {board.items.map(renderColumn)}
        </div>
      ) : (
        <EmptyState
          title={isSearched ? 'No technician matches' : 'No technicians yet'}
          description={
            isSearched ? 'Try another name.' : 'An administrator adds technicians under Accounts.'
          }
        />
      )}
      {assigningJob && <AssignDialog job={assigningJob} onClose={() => setAssigningJobId(null)} />}
    </div>
  );
}

function canMoveJob(job: JobSummary, column: BoardColumn): boolean {
  const isAllowed = column.assigneeId ? column.isActive : job.startedAt === null;
  return isAllowed && column.assigneeId !== job.assigneeId;
}
