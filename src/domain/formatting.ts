import dayjs from 'dayjs';

type MeasurementSystem = 'metric' | 'imperial';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const RELATIVE_DATE_UNITS = ['year', 'month', 'week', 'day', 'hour', 'minute'] as const;

function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 place", "2 places", "1,200 places". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function formatLargeUnit(value: number): string {
  return value < 10 ? String(Math.round(value * 10) / 10) : formatInteger(Math.round(value));
}

/** "350 m", "1.2 km", "15 km"; or "330 ft", "0.7 mi". */
export function formatDistance(meters: number, system: MeasurementSystem): string {
  if (system === 'imperial') {
    const feet = roundToTens(meters / METERS_PER_FOOT);
    return feet < 1000 ? `${feet} ft` : `${formatLargeUnit(meters / METERS_PER_MILE)} mi`;
  }
  const roundedMeters = roundToTens(meters);
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${formatLargeUnit(meters / 1000)} km`;
}

/** "12 min", "1 h", "1 h 5 min". Never less than a minute. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Just now", "5 minutes ago", "3 weeks ago". A future `timestamp` (clock skew) is "Just now". */
export function formatRelativeDate(timestamp: string, nowMs: number): string {
  const now = dayjs(nowMs);
  const unit = RELATIVE_DATE_UNITS.find((candidate) => now.diff(timestamp, candidate) >= 1);
  return unit ? `${formatCount(now.diff(timestamp, unit), unit)} ago` : 'Just now';
}
