import type { ReactNode } from 'react';
import { EMPTY_VALUE } from '../../utils/formatters';
import classes from './FieldGrid.module.css';

interface Props {
  fields: { label: string; value: ReactNode; isFullWidth?: boolean }[];
}

export function FieldGrid({ fields }: Props): ReactNode {
  return (
    <dl className={classes.grid}>
      {fields.map(({ label, value, isFullWidth }) => (
        <div key={label} className={isFullWidth ? classes.fullWidth : undefined}>
          <dt>{label}</dt>
          <dd>{value || value === 0 ? value : EMPTY_VALUE}</dd>
        </div>
      ))}
    </dl>
  );
}
