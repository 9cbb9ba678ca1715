import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { MachineStatusBadge, Page, QueryView } from '../../components';
import { useApiQuery, useUrlParams } from '../../hooks';
import { JobTable } from '../dispatch/components/JobTable';
import { MachineActions } from './components/MachineActions';
import { MachineSection } from './components/MachineSection';
import { MeterSection } from './components/MeterSection';
import { ReadingTable } from './components/ReadingTable';
import { ScheduleTable } from './components/ScheduleTable';
import classes from './MachineScreen.module.css';

export function MachineScreen(): ReactNode {
  const { id } = useParams();
  const { getParam, setParams } = useUrlParams();
  const detailQuery = useApiQuery('/machines/{id}', { id });

  return (
    <QueryView query={detailQuery}>
      {({ machine, ownerName, latestReading, schedules }) => (
        <Page
          title={machine.unitNumber}
          subtitle={machine.description}
          parent={{ label: 'Machines', path: '/machines' }}
          badges={<MachineStatusBadge status={machine.status} />}
          actions={<MachineActions machine={machine} />}
        >
          <div className={classes.summary}>
            <MachineSection machine={machine} ownerName={ownerName} />
            <MeterSection machine={machine} latestReading={latestReading} />
          </div>
          <ScheduleTable machine={machine} overviews={schedules} />
          <Tabs
            value={getParam('tab') === 'readings' ? 'readings' : 'history'}
            onChange={tab => setParams({ tab })}
            keepMounted={false}
          >
            <Tabs.List mb="sm">
              <Tabs.Tab value="history">Service history</Tabs.Tab>
              <Tabs.Tab value="readings">Meter readings</Tabs.Tab>
            </Tabs.List>
            <Tabs.Panel value="history">
              <JobTable query={{ machineId: machine.id }} />
            </Tabs.Panel>
            <Tabs.Panel value="readings">
              <ReadingTable machineId={machine.id} />
            </Tabs.Panel>
          </Tabs>
        </Page>
      )}
    </QueryView>
  );
}
