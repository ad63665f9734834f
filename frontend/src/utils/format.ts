import { DAY_MS, formatInstant, GIBIBYTE, HOUR_MS, MEBIBYTE, MINUTE_MS, type Instant } from "@moonthread/core/base";

const numberFormatter = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** For example "1 photo" or "1,200 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatBytes(byteCount: number): string {
  if (byteCount >= GIBIBYTE) return `${formatNumber(byteCount / GIBIBYTE)} GB`;
  if (byteCount >= MEBIBYTE || byteCount === 0) return `${formatNumber(byteCount / MEBIBYTE)} MB`;
  return `${Math.ceil(byteCount / 1024)} KB`;
}

/** For example "0:07". A clip shorter than one second shows "0:01". */
export function formatDuration(durationSec: number): string {
  const seconds = durationSec > 0 ? Math.max(1, Math.round(durationSec)) : 0;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatTimeAgo(instant: Instant, now: Date = new Date()): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return "Just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  if (elapsedMs < 7 * DAY_MS) return `${formatCount(Math.floor(elapsedMs / DAY_MS), "day")} ago`;
  return formatInstant(instant, "D MMM YYYY");
}
