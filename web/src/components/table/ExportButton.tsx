import { Button, DownloadTrigger } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompany, useFormatters } from '../../hooks';
import { showErrorToast } from '../../utils/toasts';
import type { Column } from './columns';
import { buildCsv } from './csv';

interface Props<Row> {
  /** Names the file. */
  name: string;
  columns: Column<Row>[];
  loadRows(): Row[] | Promise<Row[]>;
}

export function ExportButton<Row>({ name, columns, loadRows }: Props<Row>): ReactNode {
  const formatters = useFormatters();
  const { companyDate } = useCompany();

  return (
    <DownloadTrigger
      data={async () => buildCsv(columns, await loadRows(), formatters)}
      fileName={`${name.toLowerCase().replaceAll(' ', '-')}-${companyDate}.csv`}
      mimeType="text/csv"
      onError={showErrorToast}
    >
      {({ download, loading }) => (
        <Button
          variant="subtle"
          size="compact-sm"
          leftSection={<Download size={15} />}
          loading={loading}
          onClick={download}
        >
          Export CSV
        </Button>
      )}
    </DownloadTrigger>
  );
}
