import { Button, Paper } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { ImportKind } from '../../../../../src/api/schema';
import { EmptyState } from '../../../components';
import { useApiQuery } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { KINDS } from '../kinds';
import type { RowReport } from '../sendRows';
import { ErrorTable } from './ErrorTable';

interface Props {
  kind: ImportKind;
  result: RowReport;
  onRestart(): void;
}

export function ResultStep({ kind, result, onRestart }: Props): ReactNode {
  const { noun, listPath } = KINDS[kind];
  const isSettingUp = useApiQuery('/setup-progress').data?.hasCalls === false;

  return (
    <>
      <Paper withBorder role="status">
        <EmptyState
          icon={Check}
          color="green"
          title={`${formatCount(result.acceptedRows.length, noun)} imported`}
          description={
            result.errors.length > 0
              ? 'To add the skipped lines, correct them and import the whole file again. Nothing is added twice.'
              : undefined
          }
          action={
            <>
              <Button variant="default" onClick={onRestart}>
                Import another file
              </Button>
              <Button component={Link} to={listPath} variant={isSettingUp ? 'default' : 'filled'}>
                See the list
              </Button>
              {isSettingUp && (
                <Button component={Link} to="/setup">
                  Continue setup
                </Button>
              )}
            </>
          }
        />
      </Paper>
      <ErrorTable title="Skipped lines" errors={result.errors} />
    </>
  );
}
