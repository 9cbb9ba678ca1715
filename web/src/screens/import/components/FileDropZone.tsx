import { Button, FileButton } from '@mantine/core';
import { FileSpreadsheet } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { formatDecimal } from '../../../../../src/domain/numbers';
import { EmptyState } from '../../../components';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../parsing/readSheets';
import classes from './Import.module.css';

interface Props {
  isReading: boolean;
  onChoose(file: File): void;
}

export function FileDropZone({ isReading, onChoose }: Props): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const resetInput = useRef<() => void>(null);

  function chooseFile(file: File | null): void {
    if (file) {
      onChoose(file);
    }
    // An input reports no change when the same file is chosen again after a correction.
    resetInput.current?.();
  }

  return (
    <div
      className={classes.dropZone}
      data-dragging={isDragging || undefined}
      onDragOver={event => {
        event.preventDefault();
        setIsDragging(true);
      }}
      onDragLeave={() => setIsDragging(false)}
      onDrop={event => {
        event.preventDefault();
        setIsDragging(false);
        chooseFile(event.dataTransfer.files.item(0));
      }}
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Drop a CSV or Excel file here"
        description={`Up to ${MAX_FILE_MEGABYTES} MB and ${formatDecimal(MAX_ROW_COUNT)} rows`}
        action={
          <FileButton
            accept=".csv,.tsv,.txt,.xlsx,.xlsm"
            resetRef={resetInput}
            onChange={chooseFile}
          >
            {buttonProps => (
              <Button {...buttonProps} loading={isReading}>
                Choose file
              </Button>
            )}
          </FileButton>
        }
      />
    </div>
  );
}
