import { useState, type ReactNode } from 'react';
import type { ImportKind } from '../../../../src/api/schema';
import { Page } from '../../components';
import { useUrlParams } from '../../hooks';
import { ImportWizard } from './components/ImportWizard';
import { KINDS } from './kinds';

export function ImportScreen(): ReactNode {
  const { getParam, setParams } = useUrlParams();
  const [restartCount, setRestartCount] = useState(0);
  const requestedKind = getParam('kind') ?? '';
  const kind = Object.hasOwn(KINDS, requestedKind) ? (requestedKind as ImportKind) : 'machines';

  return (
    <Page title="Import" subtitle="Bring in a spreadsheet. Nothing is saved until you confirm.">
      <ImportWizard
        key={restartCount}
        kind={kind}
        onKindChange={nextKind => setParams({ kind: nextKind })}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </Page>
  );
}
