import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '../format';
import type { CalendarDate } from '../story';

export const STATS_RANGES = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;
export type StatsRange = (typeof STATS_RANGES)[number]['value'];

export interface ChartBar {
  date: CalendarDate;
  minutes: number;
  axisLabel: string;
  /** Names the day or week in full. */
  name: string;
}

export interface StatsChart {
  title: string;
  bars: ChartBar[];
  /** The text alternative, which states every value. */
  description: string;
}

interface ReadingMinutes {
  days: readonly { date: CalendarDate; minutes: number }[];
  weeks: readonly { startDate: CalendarDate; minutes: number }[];
}

function createBar(
  date: CalendarDate,
  minutes: number,
  axisPattern: string,
  namePattern: string,
): ChartBar {
  const localMidnight = parseISO(date);
  return {
    date,
    minutes: Math.round(minutes),
    axisLabel: format(localMidnight, axisPattern),
    name: format(localMidnight, namePattern),
  };
}

function createChart(period: 'day' | 'week', bars: ChartBar[]): StatsChart {
  const title = `Minutes per ${period}`;
  const values = bars
    .filter((bar) => bar.minutes > 0)
    .map((bar) => `${bar.name}: ${formatCount(bar.minutes, 'minute')}`);
  if (values.length === 0) values.push('No reading');
  else if (values.length < bars.length) values.push(`All remaining ${period}s: none`);
  return { title, bars, description: `${[title, ...values].join('. ')}.` };
}

export function listStatsCharts(range: StatsRange, { days, weeks }: ReadingMinutes): StatsChart[] {
  const createDayChart = (axisPattern: string) =>
    createChart(
      'day',
      days.map((day) => createBar(day.date, day.minutes, axisPattern, 'EEEE d MMMM')),
    );
  if (range === 'week') return [createDayChart('EEEEE')];

  const weekChart = createChart(
    'week',
    weeks.map((week) =>
      createBar(
        week.startDate,
        week.minutes,
        range === 'year' ? 'MMM yyyy' : 'd MMM',
        "'Week of' d MMMM",
      ),
    ),
  );
  return range === 'month' ? [createDayChart('d MMM'), weekChart] : [weekChart];
}
