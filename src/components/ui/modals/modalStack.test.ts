import { reduceModalStack } from './modalStack';

const openFirst = { type: 'open', entry: { id: 'first' } };
const openSecond = { type: 'open', entry: { id: 'second' } };
const closeFirst = { type: 'close', id: 'first' };
const removeFirst = { type: 'remove', id: 'first' };

function getStatuses(actions) {
  return Object.fromEntries(
    actions.reduce(reduceModalStack, []).map(entry => [entry.id, entry.status]),
  );
}

test('opens a modal above one that stays open', () => {
  expect(getStatuses([openFirst, openSecond])).toEqual({ first: 'open', second: 'open' });
});

test('queues a modal while another is closing', () => {
  expect(getStatuses([openFirst, closeFirst, openSecond])).toEqual({
    first: 'closing',
    second: 'queued',
  });
});

test('opens a queued modal once the other has closed', () => {
  expect(getStatuses([openFirst, closeFirst, openSecond, removeFirst])).toEqual({ second: 'open' });
});
