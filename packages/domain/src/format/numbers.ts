/** `84210` becomes `84,210`. */
export function formatNumber(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `84210` becomes `84k`, and `1250000` becomes `1.3M`. */
export function formatCompactNumber(value: number): string {
  if (value < 1_000) return String(value);
  if (value < 10_000) return `${Math.round(value / 100) / 10}k`;
  if (value < 999_500) return `${Math.round(value / 1_000)}k`;
  return `${Math.round(value / 100_000) / 10}M`;
}

/** Returns `1 story` or `1,204 stories`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatStoryCount(count: number): string {
  return formatCount(count, 'story', 'stories');
}

/** Rounds down, so that only the end of a story reads `100%`. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}

export function formatFileSize(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.max(1, Math.round(byteCount / 1_000))} KB`;
  if (byteCount < 999_950_000) return `${Math.round(byteCount / 100_000) / 10} MB`;
  return `${Math.round(byteCount / 100_000_000) / 10} GB`;
}

/** Returns `24 min`, `2 h` or `2 h 5 min`. */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
