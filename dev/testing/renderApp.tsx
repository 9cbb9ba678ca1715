import { setTimeout as sleep } from 'node:timers/promises';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import type { Credentials } from '../../src/api/schema';
import { createFakeDevice } from '../standIns/fakeDevice';
import { createFakeServices } from '../standIns/fakeServices';
import { startPhone } from './phoneFixtures';
import { waitUntil, type TestPhone } from './TestPhone';

type AccessibleName = string | RegExp;

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

configure({ asyncUtilTimeout: 20_000 });

// The sync loop updates the store whenever the server answers, which no act() scope can cover.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Signs `user` in on a new phone, waits for the first sync, and renders the app. */
export async function renderApp(
  user: Credentials,
  device = createFakeDevice(),
): Promise<TestPhone> {
  const phone = await startPhone(user, device);
  mountApp(phone);
  // The first render compiles React Native's lazy modules, which can block the event loop past a server's
  // idle timeout. The delay lets the HTTP client discard the connections that closed meanwhile.
  await sleep(10);
  return phone;
}

/** Ends the app's process, runs `whileClosed`, and starts the app again. */
export async function restartApp(phone: TestPhone, whileClosed?: () => void): Promise<void> {
  await phone.runtime.stopRuntime();
  screen.unmount();
  whileClosed?.();
  await phone.restartApp();
  mountApp(phone);
}

/** Pulled records and drafts reach storage shortly after they reach the screen. */
export function waitUntilStored(phone: TestPhone, text: string): Promise<void> {
  return waitUntil(() => phone.hasStoredText(text));
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: AccessibleName,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: AccessibleName, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the open scanner with `code`. */
export async function scanBarcode(code: string): Promise<void> {
  fireEvent(await screen.findByLabelText('Barcode'), 'submitEditing', {
    nativeEvent: { text: code },
  });
}

export function waitUntilHidden(text: AccessibleName): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

function mountApp({ runtime, device }: TestPhone): void {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App runtime={{ ...runtime, services: createFakeServices(device) }} />
    </SafeAreaProvider>,
  );
}
