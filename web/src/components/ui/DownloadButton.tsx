import { Button, DownloadTrigger, type ButtonProps } from '@mantine/core';
import type { AxiosRequestConfig } from 'axios';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { fetchBlob } from '../../api/files';
import { useSession } from '../../hooks';
import { showErrorToast } from '../../utils/toasts';

interface Props extends ButtonProps {
  request: AxiosRequestConfig;
  fileName: string;
}

/** Saves the response of an authenticated request, which a plain link cannot send. */
export function DownloadButton({ request, fileName, ...buttonProps }: Props): ReactNode {
  const { client } = useSession();

  return (
    <DownloadTrigger
      data={() => fetchBlob(client, request)}
      fileName={fileName}
      onError={showErrorToast}
    >
      {({ download, loading }) => (
        <Button
          variant="default"
          leftSection={<Download size={16} />}
          {...buttonProps}
          loading={loading}
          onClick={download}
        />
      )}
    </DownloadTrigger>
  );
}
