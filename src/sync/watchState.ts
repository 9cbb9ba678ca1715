import type { RootState } from '../redux/rootReducer';
import type { AppStore } from '../redux/store';

/** Calls `listener` whenever one of the selected values changes. Returns the unsubscribe function. */
export function watchState(
  store: AppStore,
  selectValues: (state: RootState) => unknown[],
  listener: () => void,
): () => void {
  let previousValues = selectValues(store.getState());
  return store.subscribe(() => {
    const values = selectValues(store.getState());
    if (values.some((value, index) => value !== previousValues[index])) {
      previousValues = values;
      listener();
    }
  });
}
