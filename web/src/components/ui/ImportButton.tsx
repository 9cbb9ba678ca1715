import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { ImportKind } from '../../../../src/api/schema';

interface Props {
  kind: ImportKind;
}

export function ImportButton({ kind }: Props): ReactNode {
  return (
    <Button
      component={Link}
      to={`/import?kind=${kind}`}
      variant="default"
      leftSection={<Upload size={16} />}
    >
      Import
    </Button>
  );
}
