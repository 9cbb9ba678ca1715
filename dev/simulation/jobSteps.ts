import { randomUUID } from 'node:crypto';
import type { PmJob, ServiceCall } from '../../src/api/schema';
import { canWorkOnJob, getCompletionError, type Job } from '../../src/domain/jobs';
import { selectChecklistNoteText, selectFindingsText } from '../../src/redux/drafts/selectors';
import { selectJobPhotos } from '../../src/redux/photos/selectors';
import { selectListedJobs, selectRunningTimer } from '../../src/redux/records/jobSelectors';
import { changeDraft, queueDrafts, startTimer, stopTimer } from '../../src/sync/saveOperation';
import type { StepContext } from './step';

type JobStep<JobKind extends Job> = (context: StepContext, job: JobKind) => Promise<void>;

const COMMON_STEPS: JobStep<Job>[] = [
  toggleTimer,
  toggleTimer,
  addPart,
  addPart,
  removePart,
  recordReading,
  addPhoto,
  addPhoto,
  removePhoto,
];
const CALL_STEPS = [...COMMON_STEPS, typeFindings, typeFindings, toggleHold, completeCall];
const PM_STEPS = [...COMMON_STEPS, answerItem, answerItem, answerItem, addItem, completePmJob];

/** Performs one action on a job that the phone shows as open to its user. */
export async function workOnJob(context: StepContext): Promise<void> {
  const { phone, random } = context;
  const jobs = selectListedJobs(phone.state).filter(job => canWorkOnJob(job, phone.state.user));
  if (jobs.length === 0) {
    return;
  }
  const job = random.drawItem(jobs);
  await (job.type === 'call'
    ? random.drawItem(CALL_STEPS)(context, job)
    : random.drawItem(PM_STEPS)(context, job));
}

async function toggleTimer({ phone, ledger }: StepContext, job: Job): Promise<void> {
  const timer = selectRunningTimer(phone.state);
  if (timer) {
    await stopTimer(phone.session);
    const { laborEntries } = phone.view.jobs[timer.job.id]!;
    const { id, minutes } = laborEntries.find(entry => entry.id === timer.entry.id)!;
    // A clock that was set back past the start gives no duration to compare.
    ledger.laborMinutes.set(id, minutes > 0 ? minutes : null);
  } else {
    await startTimer(phone.session, job.id);
    ledger.laborMinutes.set(selectRunningTimer(phone.state)!.entry.id, null);
  }
}

async function addPart({ phone, ledger }: StepContext, { id: jobId }: Job): Promise<void> {
  const name = ledger.createText();
  const id = randomUUID();
  await phone.saveOperation('addPart', {
    id,
    jobId,
    name,
    quantity: 1,
    unit: 'ea',
    isFluid: false,
  });
  ledger.partNames.add(name);
}

async function removePart({ phone, ledger }: StepContext, job: Job): Promise<void> {
  const part = job.parts.find(({ addedBy }) => addedBy === phone.state.user.id);
  if (part) {
    await phone.saveOperation('removePart', { jobId: job.id, partId: part.id });
    ledger.partNames.delete(part.name);
  }
}

async function recordReading({ phone, ledger, random }: StepContext, job: Job): Promise<void> {
  const { machineId } = job;
  const id = randomUUID();
  const hours = (phone.view.machines[machineId]?.lastMeterHours ?? 500) + random.drawInteger(200);
  await phone.saveOperation('recordReading', { id, machineId, hours, sourceJobId: job.id });
  ledger.readingIds.push(id);
}

async function addPhoto({ phone, ledger, random }: StepContext, job: Job): Promise<void> {
  const checklistItemId = job.type === 'pm' ? random.drawItem(job.checklist).id : null;
  ledger.photoIds.add(await phone.takePhoto(job, checklistItemId));
}

async function removePhoto({ phone, ledger }: StepContext, job: Job): Promise<void> {
  const photos = selectJobPhotos(phone.state, job);
  const photo = photos.findLast(({ takenBy }) => takenBy === phone.state.user.id);
  if (photo) {
    await phone.saveOperation('removePhoto', { jobId: job.id, photoId: photo.id });
    ledger.photoIds.delete(photo.id);
  }
}

async function typeFindings(context: StepContext, { id: jobId }: ServiceCall): Promise<void> {
  const { phone, ledger } = context;
  const findings = ledger.createText();
  ledger.releaseTexts(selectFindingsText(phone.state, jobId));
  changeDraft(phone.session, jobId, { op: 'saveFindings', payload: { jobId, findings } });
  await queueDrafts(phone.session);
  ledger.texts.add(findings);
}

async function toggleHold({ phone }: StepContext, call: ServiceCall): Promise<void> {
  if (call.status === 'in_progress') {
    await phone.saveOperation('holdCall', { jobId: call.id, reason: 'Waiting for parts' });
  } else if (call.status === 'on_hold') {
    await phone.saveOperation('resumeCall', { jobId: call.id });
  }
}

async function completeCall({ phone }: StepContext, call: ServiceCall): Promise<void> {
  const findings = selectFindingsText(phone.state, call.id);
  if (getCompletionError(findings, call.laborEntries) === null) {
    await phone.saveOperation('completeCall', { jobId: call.id, findings });
  }
}

async function answerItem({ phone, ledger, random }: StepContext, job: PmJob): Promise<void> {
  const item = job.checklist.find(({ result }) => !result) ?? random.drawItem(job.checklist);
  const note = ledger.createText();
  const displayedNote = selectChecklistNoteText(phone.state, job.id, item.id);
  const result = random.drawItem(['pass', 'fail', 'na'] as const);
  await phone.saveOperation('answerChecklistItem', {
    jobId: job.id,
    itemId: item.id,
    result,
    note,
  });
  ledger.releaseTexts(displayedNote);
  ledger.texts.add(note);
}

async function addItem({ phone, ledger }: StepContext, job: PmJob): Promise<void> {
  const text = ledger.createText();
  await phone.saveOperation('addChecklistItem', { id: randomUUID(), jobId: job.id, text });
  ledger.addedItemTexts.push(text);
}

async function completePmJob(
  { phone }: StepContext,
  { id: jobId, checklist }: PmJob,
): Promise<void> {
  for (const { id: itemId, note } of checklist.filter(({ result }) => !result)) {
    await phone.saveOperation('answerChecklistItem', { jobId, itemId, result: 'pass', note });
  }
  await phone.saveOperation('completePmJob', { jobId });
}
