import type { PickerProps } from '../../components';
import { useUrlParams } from '../../hooks';

interface RecordFilter {
  id: string | undefined;
  pickerProps: PickerProps;
  /** Returns the link that drills down to one record. */
  getLink(id: string): string;
}

/** Keeps the technician, customer or machine that narrows a report in the URL. */
export function useRecordFilter(label: 'Technician' | 'Customer' | 'Machine'): RecordFilter {
  const { getParam, setParams, buildLink } = useUrlParams();
  const noun = label.toLowerCase();
  const param = `${noun}Id`;
  const value = getParam(param);

  return {
    id: value ?? undefined,
    pickerProps: {
      label,
      placeholder: `All ${noun}s`,
      flex: '1 1 150px',
      maw: 280,
      value,
      onChange: id => setParams({ [param]: id }),
    },
    getLink: id => buildLink({ [param]: id }),
  };
}
