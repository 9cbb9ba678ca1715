import { Alert, Group, Select, Stack, Tabs } from '@mantine/core';
import { differenceInYears, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import {
  getPresetRange,
  RANGE_PRESET_LABELS,
  type DateRange,
  type RangePreset,
} from '../../../../../src/domain/dateRanges';
import { DateRangeInputs, Page } from '../../../components';
import { useCompany, useDateParam, useUrlParams } from '../../../hooks';

const MAX_RANGE_YEARS = 30;
const PRESETS = Object.keys(RANGE_PRESET_LABELS) as RangePreset[];

const REPORT_TABS = [
  { path: '/reports', label: 'Service' },
  { path: '/reports/pm-on-time', label: 'PM on time' },
  { path: '/reports/labor', label: 'Labor' },
  { path: '/reports/revenue', label: 'Revenue' },
  { path: '/reports/maintenance-cost', label: 'Maintenance cost' },
  { path: '/reports/damage', label: 'Damage' },
  { path: '/reports/unbilled', label: 'Unbilled work' },
];

interface Props {
  /** Says what the report counts. */
  description: string;
  filters?: ReactNode;
  children(range: DateRange): ReactNode;
}

/** The tabs and the date range, which stays in the URL from one report to the next. */
export function ReportPage({ description, filters, children }: Props): ReactNode {
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const { setParams } = useUrlParams();
  const { companyDate } = useCompany();
  const defaultRange = getPresetRange('last90Days', companyDate);
  const from = useDateParam('from', defaultRange.from);
  const to = useDateParam('to', defaultRange.to);
  const range = { from: from.date, to: to.date };
  const isTooLong = differenceInYears(parseISO(range.to), parseISO(range.from)) >= MAX_RANGE_YEARS;
  const selectedPreset = PRESETS.find(preset => {
    const presetRange = getPresetRange(preset, companyDate);
    return presetRange.from === range.from && presetRange.to === range.to;
  });

  return (
    <Page title="Reports" subtitle={description}>
      <Tabs
        activateTabWithKeyboard={false}
        value={pathname}
        onChange={path => navigate(`${path}?${new URLSearchParams(range)}`)}
      >
        <Tabs.List mb="md">
          {REPORT_TABS.map(({ path, label }) => (
            <Tabs.Tab key={path} value={path} px="sm">
              {label}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={pathname}>
          <Stack gap="md">
            <Group gap="xs" align="flex-start">
              <Select
                label="Date range"
                placeholder="Custom"
                w={150}
                maxDropdownHeight={300}
                comboboxProps={{ width: 180, position: 'bottom-start' }}
                data={PRESETS.map(value => ({ value, label: RANGE_PRESET_LABELS[value] }))}
                value={selectedPreset ?? null}
                onChange={preset => setParams({ ...getPresetRange(preset!, companyDate) })}
              />
              <DateRangeInputs from={from} to={to} />
              {filters}
            </Group>
            {isTooLong ? (
              <Alert color="yellow">Choose a range of {MAX_RANGE_YEARS} years or less.</Alert>
            ) : (
              range.from <= range.to && children(range)
            )}
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
