import { MAX_CLIP_COUNT, MAX_TRIMMED_DURATION_MS } from '@mosh-engine';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

export const CLIP_LIMIT_MESSAGE = `A project holds up to ${MAX_CLIP_COUNT} clips.`;
export const DURATION_LIMIT_MESSAGE = `A project holds up to ${millisecondsToMinutes(MAX_TRIMMED_DURATION_MS)} minutes.`;

/** Formats as m:ss, with `fractionDigits` decimals: "1:05", "0:05.2". */
export function formatTimecode(timeMs: number, fractionDigits = 0): string {
    const precisionMs = 1000 / 10 ** fractionDigits;
    const roundedMs = Math.round(timeMs / precisionMs) * precisionMs;
    const seconds = (roundedMs % 60_000) / 1000;
    const padding = seconds < 10 ? '0' : '';
    return `${millisecondsToMinutes(roundedMs)}:${padding}${seconds.toFixed(fractionDigits)}`;
}

/** Formats as "4.0 s" below one minute and as a timecode above. */
export function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / 100) / 10;
    return seconds < 60 ? `${seconds.toFixed(1)} s` : formatTimecode(durationMs);
}

export function formatBytes(byteCount: number): string {
    const megabytes = byteCount / 1e6;
    if (megabytes >= 999.5) return `${(megabytes / 1000).toFixed(1)} GB`;
    return `${Number(megabytes.toFixed(megabytes < 100 ? 1 : 0))} MB`;
}

export function formatSize(size: { width: number; height: number }): string {
    return `${size.width} × ${size.height}`;
}

export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatEditTime(editedAt: string, now: Date): string {
    const minuteCount = differenceInMinutes(now, editedAt);
    if (minuteCount < 1) return 'just now';
    if (minuteCount < 60) return `${minuteCount} min ago`;
    const dayCount = differenceInCalendarDays(now, editedAt);
    if (dayCount === 0) return `${differenceInHours(now, editedAt)} h ago`;
    if (dayCount === 1) return 'yesterday';
    return format(editedAt, isSameYear(now, editedAt) ? 'd MMM' : 'd MMM yyyy');
}
