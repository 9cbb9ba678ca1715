import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './UserText.module.css';

interface Props {
  lineClamp?: number;
  children: ReactNode;
}

/** Shows typed text with its line breaks. */
export function UserText(props: Props): ReactNode {
  return <Text className={classes.text} {...props} />;
}
