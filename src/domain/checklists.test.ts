import { buildPmJob } from '../../dev/testing/recordBuilders';
import { isChecklistComplete } from './checklists';

test.each([
  [['pass', 'fail', 'na'], true],
  [['pass', null], false],
  [[], false],
])('a checklist with results %j is complete: %p', (results, expected) => {
  const pmJob = buildPmJob({ checklist: results.map(result => ({ result })) });

  expect(isChecklistComplete(pmJob)).toBe(expected);
});
