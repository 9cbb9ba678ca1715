import { useSearchParams } from 'react-router';

interface UrlParams {
  getParam(name: string): string | null;
  /** Replaces the current history entry. A null or empty value removes its parameter. */
  setParams(values: Record<string, string | null>): void;
}

/** Keeps view state in the query string. `prefix` separates two views on one page. */
export function useUrlParams(prefix = ''): UrlParams {
  const [searchParams, setSearchParams] = useSearchParams();

  return {
    getParam: name => searchParams.get(prefix + name),
    setParams(values) {
      // searchParams lags behind the address bar until the next render.
      const nextParams = new URLSearchParams(window.location.search);
      for (const [name, value] of Object.entries(values)) {
        if (value) {
          nextParams.set(prefix + name, value);
        } else {
          nextParams.delete(prefix + name);
        }
      }
      setSearchParams(nextParams, { replace: true, preventScrollReset: true, flushSync: true });
    },
  };
}
