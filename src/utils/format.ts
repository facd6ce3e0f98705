const UK_TIME_ZONE = 'Europe/London';

const numberFormat = new Intl.NumberFormat('en-GB');
const poundsFormat = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: UK_TIME_ZONE,
});
const shortDateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: UK_TIME_ZONE,
});
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  timeZone: UK_TIME_ZONE,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatPounds(value: number): string {
  return poundsFormat.format(value);
}

/** Formats an ISO date or timestamp as "5 March 2027", in UK time. */
export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}

/** Formats an ISO date or timestamp as "5 Mar", in UK time. */
export function formatShortDate(isoDate: string): string {
  return shortDateFormat.format(new Date(isoDate));
}

/** Formats an ISO timestamp as "14:05", in UK time. */
export function formatTime(isoTimestamp: string): string {
  return timeFormat.format(new Date(isoTimestamp));
}

/** Formats an ISO timestamp as "5 Mar, 14:05", in UK time. */
export function formatDateTime(isoTimestamp: string): string {
  return `${formatShortDate(isoTimestamp)}, ${formatTime(isoTimestamp)}`;
}
