import { formatBytes, formatDuration, formatEditTime, formatTimecode } from './format';

it.each([
    [14_125, 0, '0:14'],
    [59_960, 1, '1:00.0'],
    [601_042, 2, '10:01.04'],
])('formats %d ms with %d decimals as %s', (timeMs, fractionDigits, expected) => {
    expect(formatTimecode(timeMs, fractionDigits)).toBe(expected);
});

it.each([
    [500, '0.5 s'],
    [59_960, '1:00'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
    [24e6, '24 MB'],
    [23.64e6, '23.6 MB'],
    [184.4e6, '184 MB'],
    [999.9e6, '1.0 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
    ['2027-01-09T12:00:20', 'just now'],
    ['2027-01-09T11:58:00', '2 min ago'],
    ['2027-01-09T08:30:00', '3 h ago'],
    ['2027-01-08T23:00:00', 'yesterday'],
    ['2027-01-03T10:00:00', '3 Jan'],
    ['2026-12-28T10:00:00', '28 Dec 2026'],
])('formats an edit at %s as "%s"', (editedAt, expected) => {
    expect(formatEditTime(editedAt, new Date('2027-01-09T12:00:00'))).toBe(expected);
});
