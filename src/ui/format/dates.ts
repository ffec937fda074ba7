// Constructing an Intl object is slow on Android, so each is created once.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatDateTime(date: Date): string {
  return `${dateFormat.format(date)}, ${timeFormat.format(date)}`;
}

/** "today, 06:40", "yesterday", "4 Jan" or "4 Jan 2026", in the device locale. */
export function formatRelativeDate(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return `today, ${timeFormat.format(date)}`;
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  return (date.getFullYear() === now.getFullYear() ? dayFormat : dateFormat).format(date);
}
