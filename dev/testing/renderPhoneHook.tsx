import { configure, renderHook, type RenderHookResult } from '@testing-library/react-native';
import { RuntimeProvider } from '../../src/hooks';
import { createFakeServices } from '../standIns/fakeServices';
import type { TestPhone } from './TestPhone';

// These hooks wait for a real server.
configure({ asyncUtilTimeout: 30_000 });

export function renderPhoneHook<Result>(
  phone: TestPhone,
  useHook: () => Result,
): RenderHookResult<Result, unknown> {
  const runtime = { ...phone.runtime, services: createFakeServices(phone.device) };
  return renderHook(useHook, {
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
}
