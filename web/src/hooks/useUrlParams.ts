import { useSearchParams } from 'react-router';

interface UrlParams {
  getParam(name: string): string | null;
  /** Returns a link to this page with other values, and with every list on its first page. */
  buildLink(values: Record<string, string>): string;
  /** Replaces the current history entry. A null or empty value removes its parameter. */
  setParams(values: Record<string, string | null>): void;
}

/** Keeps view state in the query string. `prefix` separates two views on one page. */
export function useUrlParams(prefix = ''): UrlParams {
  const [searchParams, setSearchParams] = useSearchParams();

  function mergeParams(
    current: URLSearchParams | string,
    values: Record<string, string | null>,
  ): URLSearchParams {
    const nextParams = new URLSearchParams(current);
    for (const [name, value] of Object.entries(values)) {
      if (value) {
        nextParams.set(prefix + name, value);
      } else {
        nextParams.delete(prefix + name);
      }
    }
    return nextParams;
  }

  return {
    getParam: name => searchParams.get(prefix + name),
    buildLink(values) {
      const entries = [...mergeParams(searchParams, values)];
      return `?${new URLSearchParams(entries.filter(([name]) => !name.endsWith('page')))}`;
    },
    setParams(values) {
      // searchParams lags behind the address bar until the next render.
      const nextParams = mergeParams(window.location.search, values);
      setSearchParams(nextParams, { replace: true, preventScrollReset: true, flushSync: true });
    },
  };
}
