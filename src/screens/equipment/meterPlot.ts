import type { MeterReading } from '../../api/schema';

/** Each coordinate is from 0 to 1. `y` grows with the hours. */
export interface PlotPoint {
  x: number;
  y: number;
}

interface MeterPlot {
  /** One line for each meter that the machine has had. */
  lines: PlotPoint[][];
  minimumHours: number;
  maximumHours: number;
  startAt: string;
  endAt: string;
}

/** Takes readings newest first. Returns null when fewer than two are unvoided. */
export function buildMeterPlot(readings: MeterReading[]): MeterPlot | null {
  const validReadings = readings.filter(reading => !reading.isVoided).reverse();
  if (validReadings.length < 2) {
    return null;
  }
  const plottedHours = validReadings.flatMap(({ hours, replacedMeterHours }) => [
    hours,
    replacedMeterHours ?? hours,
  ]);
  const minimumHours = Math.floor(Math.min(...plottedHours));
  const maximumHours = Math.ceil(Math.max(...plottedHours));
  const startAt = validReadings[0].takenAt;
  const endAt = validReadings[validReadings.length - 1].takenAt;

  const lines: PlotPoint[][] = [[]];
  for (const { takenAt, hours, replacedMeterHours } of validReadings) {
    const x = normalizeValue(Date.parse(takenAt), Date.parse(startAt), Date.parse(endAt));
    if (replacedMeterHours !== null) {
      lines[lines.length - 1].push({
        x,
        y: normalizeValue(replacedMeterHours, minimumHours, maximumHours),
      });
      lines.push([]);
    }
    lines[lines.length - 1].push({ x, y: normalizeValue(hours, minimumHours, maximumHours) });
  }
  return { lines, minimumHours, maximumHours, startAt, endAt };
}

function normalizeValue(value: number, minimum: number, maximum: number): number {
  return minimum === maximum ? 0.5 : (value - minimum) / (maximum - minimum);
}
