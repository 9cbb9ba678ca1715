import { buildMeterPlot } from './meterPlot';

function buildReading(day, hours, fields = {}) {
  return {
    takenAt: `2026-03-0${day}T12:00:00Z`,
    hours,
    replacedMeterHours: null,
    isVoided: false,
    ...fields,
  };
}

test('needs two unvoided readings', () => {
  expect(
    buildMeterPlot([buildReading(2, 9000, { isVoided: true }), buildReading(1, 100)]),
  ).toBeNull();
});

test('starts a new line at a meter replacement', () => {
  const plot = buildMeterPlot([
    buildReading(5, 25),
    buildReading(2, 0, { replacedMeterHours: 100 }),
    buildReading(1, 50),
  ]);

  expect(plot.lines).toEqual([
    [
      { x: 0, y: 0.5 },
      { x: 0.25, y: 1 },
    ],
    [
      { x: 0.25, y: 0 },
      { x: 1, y: 0.25 },
    ],
  ]);
});

test('centers the line of an idle machine', () => {
  const plot = buildMeterPlot([buildReading(2, 100), buildReading(1, 100)]);

  expect(plot.lines).toMatchObject([[{ y: 0.5 }, { y: 0.5 }]]);
});
