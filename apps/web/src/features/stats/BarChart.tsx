import type { StatsChart } from '@tuckleaf/domain/account';
import { formatMinutes, formatNumber } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';

import { Section } from '../../components/Section';
import styles from './Stats.module.css';

/** With more bars than this, only the tallest shows its value, and only the ends have a label. */
const MAX_LABELED_BAR_COUNT = 7;

export function BarChart({ chart: { title, bars, description } }: { chart: StatsChart }) {
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const isDense = bars.length > MAX_LABELED_BAR_COUNT;
  const tallestBar = bars.find((bar) => bar.minutes === maxMinutes);
  const axisBars = bars.filter((_, index) => !isDense || index === 0 || index === bars.length - 1);

  return (
    <div className="card">
      <Section title={title}>
        <div
          role="img"
          aria-label={description}
          className={clsx('text-mono', isDense && styles.dense)}
        >
          <div className={styles.bars}>
            {bars.map((bar) => (
              <div
                key={bar.date}
                title={`${bar.name}: ${formatMinutes(bar.minutes)}`}
                className={clsx(styles.bar, bar.minutes === 0 && styles.emptyBar)}
                style={{ height: `${(100 * bar.minutes) / maxMinutes}%` }}
              >
                {(!isDense || bar === tallestBar) && <span>{formatNumber(bar.minutes)}</span>}
              </div>
            ))}
          </div>
          <div className={styles.axis}>
            {axisBars.map((bar) => (
              <span key={bar.date}>{bar.axisLabel}</span>
            ))}
          </div>
        </div>
        <details className={styles.table}>
          <summary>Show as a table</summary>
          <table aria-label={title}>
            <tbody>
              {bars.map(({ date, name, minutes }) => (
                <tr key={date}>
                  <th scope="row">{name}</th>
                  <td className="text-mono">{formatMinutes(minutes)}</td>
                </tr>
              ))}
            </tbody>
          </table>
        </details>
      </Section>
    </div>
  );
}
