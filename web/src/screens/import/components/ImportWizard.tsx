import { Stack, Stepper } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';
import type { ImportKind } from '../../../../../src/api/schema';
import { useNewId } from '../../../hooks';
import type { RowReport } from '../sendRows';
import { FileStep, type ChosenFile } from './FileStep';
import classes from './Import.module.css';
import { MappingStep } from './MappingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

interface Props {
  kind: ImportKind;
  onKindChange(kind: ImportKind): void;
  onRestart(): void;
}

export function ImportWizard({ kind, onKindChange, onRestart }: Props): ReactNode {
  const starterTemplateId = useNewId();
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [preview, setPreview] = useState<RowReport | null>(null);
  const [result, setResult] = useState<RowReport | null>(null);
  const completedStepCount = [file, preview, result].filter(Boolean).length;

  // The button that ended a step is gone, so focus and scrolling restart at the top.
  const rootRef = useRef<HTMLDivElement>(null);
  useDidUpdate(() => {
    rootRef.current?.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [completedStepCount]);

  return (
    <Stack ref={rootRef} tabIndex={-1} className={classes.wizard}>
      <Stepper active={completedStepCount} size="sm" iconSize={30} className={classes.stepper}>
        <Stepper.Step label="Choose a file" />
        <Stepper.Step label="Match columns" />
        <Stepper.Step label="Review and import" />
      </Stepper>
      {!file && <FileStep kind={kind} onKindChange={onKindChange} onRead={setFile} />}
      {file && (
        // The step stays mounted so that going back finds its choices.
        <div hidden={preview !== null}>
          <MappingStep
            file={file}
            starterTemplateId={starterTemplateId}
            onChecked={setPreview}
            onBack={onRestart}
          />
        </div>
      )}
      {file && preview && !result && (
        <ReviewStep
          kind={file.kind}
          preview={preview}
          starterTemplateId={starterTemplateId}
          onImported={setResult}
          onBack={() => setPreview(null)}
        />
      )}
      {file && result && <ResultStep kind={file.kind} result={result} onRestart={onRestart} />}
    </Stack>
  );
}
