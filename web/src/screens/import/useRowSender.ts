import { useEffect, useRef, useState } from 'react';
import type { ImportKind } from '../../../../src/api/schema';
import { useApiMutation } from '../../hooks';
import type { ImportRow } from './parsing/rows';
import { sendRows, type RowReport } from './sendRows';

export interface RowProgress {
  sentCount: number;
  totalCount: number;
}

interface RowSender {
  send(rows: ImportRow[]): Promise<RowReport>;
  /** Null while nothing is being sent. */
  progress: RowProgress | null;
}

/** Sends rows with progress, and stops when the component unmounts. */
export function useRowSender(kind: ImportKind, { isDryRun }: { isDryRun: boolean }): RowSender {
  const [sentCount, setSentCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useApiMutation((client, rows: ImportRow[]) => {
    abortController.current = new AbortController();
    return sendRows(client, {
      kind,
      isDryRun,
      rows,
      signal: abortController.current.signal,
      onProgress: setSentCount,
    });
  });

  return {
    send: mutation.mutateAsync,
    progress: mutation.isPending ? { sentCount, totalCount: mutation.variables.length } : null,
  };
}
