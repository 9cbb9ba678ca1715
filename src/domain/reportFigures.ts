import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TechnicianLoad } from '../api/schema';
import { formatMinutes } from './formatMinutes';
import { formatDays, formatHours } from './numbers';

const NO_VALUE = '–';

/** Keeps one decimal, so that a few open calls among hundreds do not read as 100%. */
export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : `${roundToTenth(rate * 100)}%`;
}

export function formatTurnaround(minutes: number | null): string {
  if (minutes === null) {
    return NO_VALUE;
  }
  if (minutes < minutesInHour) {
    return formatMinutes(Math.round(minutes));
  }
  return minutes < minutesInDay
    ? formatHours(roundToTenth(minutes / minutesInHour))
    : formatDays(roundToTenth(minutes / minutesInDay));
}

export function countOpenJobs({ callCount, pmJobCount }: TechnicianLoad): number {
  return callCount + pmJobCount;
}

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}
