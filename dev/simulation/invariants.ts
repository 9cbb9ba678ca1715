import assert from 'node:assert/strict';
import { fetchReadingPage } from '../../src/api/machineHistory';
import { fetchSyncPage } from '../../src/api/sync';
import { isJobInScope } from '../../src/domain/jobs';
import { indexById } from '../../src/domain/records';
import { pageReceived } from '../../src/redux/actions';
import { selectListedJobs } from '../../src/redux/records/jobSelectors';
import { recordsReducer } from '../../src/redux/records/slice';
import type { ApiUser } from '../api/apiUser';
import type { TestPhone } from '../testing/TestPhone';
import type { Ledger } from './Ledger';

/** Asserts that the phone shows what a first pull by its user returns. */
export async function assertConvergence(phone: TestPhone, user: ApiUser): Promise<void> {
  const page = await fetchSyncPage(user.client, null);
  const expected = recordsReducer(undefined, pageReceived({ page, isFirstPage: true }));
  const jobs = selectListedJobs(phone.state).filter(job => isJobInScope(job, user, Date.now()));
  assert.deepEqual(indexById(jobs), expected.jobs);
  assert.deepEqual(phone.view.machines, expected.machines);
  assert.deepEqual(phone.view.schedules, expected.schedules);
}

/** Asserts that the server holds each saved item exactly once, and no item that was not saved. */
export async function assertLedger(ledger: Ledger, dispatcher: ApiUser): Promise<void> {
  const { changes } = await fetchSyncPage(dispatcher.client, null);
  const jobs = [...changes.calls, ...changes.pmJobs];
  const laborEntries = jobs.flatMap(job => job.laborEntries);
  const checklistItems = changes.pmJobs.flatMap(job => job.checklist);
  const readingPages = await Promise.all(
    changes.machines.map(({ id }) => fetchReadingPage(dispatcher.client, id, null)),
  );

  const actual = {
    complaints: changes.calls.map(call => call.complaint),
    partNames: jobs.flatMap(job => job.parts).map(part => part.name),
    addedItemTexts: checklistItems.filter(item => item.adHoc).map(item => item.text),
    readingIds: readingPages.flatMap(page => page.readings).map(reading => reading.id),
    photoIds: jobs.flatMap(job => job.photos).map(photo => photo.id),
  };
  for (const name of Object.keys(actual) as (keyof typeof actual)[]) {
    assert.deepEqual({ [name]: actual[name].sort() }, { [name]: [...ledger[name]].sort() });
  }

  const laborMinutes = laborEntries.map(
    ({ id, minutes }) => [id, ledger.laborMinutes.get(id) === null ? null : minutes] as const,
  );
  assert.deepEqual(new Map(laborMinutes), ledger.laborMinutes);

  const storedTexts = [
    ...changes.calls.map(call => call.findings),
    ...checklistItems.map(item => item.note),
    ...jobs.flatMap(job => job.notes).map(note => note.text),
  ];
  for (const text of ledger.texts) {
    const count = storedTexts.filter(storedText => storedText.includes(text)).length;
    assert.equal(count, 1, `${text} is stored ${count} times, expected 1`);
  }
}
