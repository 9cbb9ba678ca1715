import { screen } from '@testing-library/react-native';
import { createSchedule } from '../../../dev/testing/pmFixtures';
import { enterText, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { renderMachineDetail } from '../../../dev/testing/renderMachineDetail';

async function renderSchedules() {
  const rendered = await renderMachineDetail('dispatcher', createSchedule);
  await pressControl('tab', 'Schedules');
  return rendered;
}

async function createTemplate(name) {
  await pressButton('New template');
  await enterText('Name', name);
  await enterText('Item 1', 'Replace fuel filter');
  await pressButton('Save template');
  await screen.findByRole('button', { name: `Template: ${name}` });
}

async function saveSchedule() {
  await pressButton('Save schedule');
  await screen.findByText('Schedule saved');
}

test('adds a schedule that includes a smaller one', async () => {
  const { syncShop } = await renderSchedules();
  const [smallerSchedule] = (await syncShop()).schedules;

  await pressButton('Add schedule');
  await createTemplate('500-hour service');
  await enterText('Interval in hours', '500');
  await enterText('Interval in days', '365');
  await pressControl('switch', '250-hour service');
  await saveSchedule();

  expect((await syncShop()).schedules).toContainEqual(
    expect.objectContaining({
      intervalHours: 500,
      intervalDays: 365,
      includedScheduleIds: [smallerSchedule.id],
    }),
  );
});

test('keeps the baseline when only the interval is edited', async () => {
  const { syncShop } = await renderSchedules();

  await pressButton('Edit 250-hour service');
  await enterText('Interval in hours', '300');
  await saveSchedule();

  expect((await syncShop()).schedules).toMatchObject([{ lastDoneHours: 500, nextDueHours: 800 }]);
});

test.each([
  ['Interval in hours', '0', 'Enter a number from 0.1 to 100,000.'],
  ['Interval in days', '-1', 'Enter a number from 1 to 3,660.'],
  ['Interval in days', '1.5', 'Enter a whole number.'],
  ['Interval in hours', '', 'Enter an interval in hours, days or both.'],
])('rejects %s "%s"', async (label, text, expectedMessage) => {
  await renderSchedules();

  await pressButton('Edit 250-hour service');
  await enterText(label, text);
  await pressButton('Save schedule');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('archives a schedule', async () => {
  const { syncShop } = await renderSchedules();

  await pressButton('Edit 250-hour service');
  await pressButton('Archive schedule');
  await pressButton('Archive');
  await screen.findByText('No PM schedules');

  expect((await syncShop()).schedules).toMatchObject([{ isArchived: true }]);
});

test('reorders the items of a template', async () => {
  const { syncShop } = await renderSchedules();

  await pressButton('Templates');
  await pressButton('250-hour service');
  await pressButton('Move item 2 up');
  await pressButton('Save template');
  await screen.findByText('Template saved');

  expect((await syncShop()).templates[0].items).toMatchObject([
    { text: 'Inspect hoses' },
    { text: 'Change engine oil' },
  ]);
});

test('shows a technician the schedules without their actions', async () => {
  await renderMachineDetail('technician', createSchedule);

  await pressControl('tab', 'Schedules');
  await screen.findByText('250-hour service');

  expect(
    screen.queryByRole('button', { name: /Add schedule|Edit|Start now/ }),
  ).not.toBeOnTheScreen();
});
