import { formatPounds } from '../format';

const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  timeZone: 'UTC',
});

/** Names the calendar month at the zero-based `monthIndex`. Every business opens in January. */
export function formatMonthName(monthIndex: number): string {
  return monthFormat.format(new Date(Date.UTC(2000, monthIndex % 12, 15)));
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent * 10) / 10}%`;
}

export function formatChange(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

export function formatSignedPounds(value: number): string {
  return value < 0 ? `−${formatPounds(-value)}` : formatPounds(value);
}

export function formatThousandsOfPounds(value: number): string {
  return value === 0 ? formatPounds(0) : `£${value / 1000}k`;
}
