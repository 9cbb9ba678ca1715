import { useDidUpdate } from '@mantine/hooks';
import { isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { useUrlParams } from './useUrlParams';

const DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

export interface DateParam {
  /** The last complete date, which is kept in the URL. */
  date: string;
  inputProps: { value: string | null; onChange(value: string | null): void };
}

/** A date input reports years such as 0002 while the user types, so only complete dates reach the query. */
export function useDateParam(name: string, defaultDate: string): DateParam {
  const { getParam, setParams } = useUrlParams();
  const param = getParam(name);
  const date = isCompleteDate(param) ? param : defaultDate;
  const [typedDate, setTypedDate] = useState<string | null>(date);
  // A link or the Back button can also change the date.
  useDidUpdate(() => setTypedDate(date), [date]);

  function changeDate(value: string | null): void {
    setTypedDate(value);
    if (isCompleteDate(value)) {
      setParams({ [name]: value });
    }
  }

  return { date, inputProps: { value: typedDate, onChange: changeDate } };
}

function isCompleteDate(text: string | null): text is string {
  return text !== null && DATE_PATTERN.test(text) && isValid(parseISO(text));
}
