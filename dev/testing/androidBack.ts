import { BackHandler } from 'react-native';

const backListeners = new Set<() => unknown>();

beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    const backListener = listener as () => unknown;
    backListeners.add(backListener);
    return { remove: () => backListeners.delete(backListener) };
  });
});

/** Android calls the newest listener first, and stops at one that returns true. */
export function pressAndroidBack(): void {
  [...backListeners].reverse().some(listener => listener());
}
