import { waitFor } from '@testing-library/react-native';
import { startPhone, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { renderPhoneHook } from '../../dev/testing/renderPhoneHook';
import { addCalendarDays } from '../domain/nextDue';
import { useSummaryReport } from '.';

const OTHER_RANGE = { from: '2026-01-01', to: '2026-01-31' };

async function loadReport() {
  const { shop, call } = await startPhoneWithCall();
  const phone = await startPhone(shop.dispatcher);
  const range = {
    from: addCalendarDays(call.createdAt, -2),
    to: addCalendarDays(call.createdAt, 2),
  };
  const { result, unmount } = renderPhoneHook(phone, () => useSummaryReport(range));
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  unmount();
  return { phone, range };
}

test('offline, the report is the last one fetched, with its range', async () => {
  const { phone, range } = await loadReport();
  await phone.disconnectNetwork();

  const { result } = renderPhoneHook(phone, () => useSummaryReport(OTHER_RANGE));

  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current.result).toMatchObject({ parameters: range, report: { openCount: 1 } });
});

test('another range’s figures are not shown while a report loads', async () => {
  const { phone } = await loadReport();

  const { result } = renderPhoneHook(phone, () => useSummaryReport(OTHER_RANGE));

  expect(result.current).toMatchObject({ isLoading: true, result: null });
});
