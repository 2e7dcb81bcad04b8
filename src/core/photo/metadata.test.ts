import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

import { parseCaptureTime, toCoordinates } from './metadata';

test.each([
  ['2024:05:31 23:30:00', '2024-05-31T23:30:00'],
  ['2022-01-10T15:15:44.31-04:00', '2022-01-10T15:15:44'],
  ['2022-01-10T15:15+09:00', '2022-01-10T15:15:00'],
  ['1969-07-20', '1969-07-20T00:00:00'],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['2023:02:29 10:00:00', null],
  ['2023:02:28 25:00:00', null],
  [20240531, null],
])('parses the capture time %p as %p', (value, expected) => {
  expect(parseCaptureTime(value)).toBe(expected);
});

test('falls back to the first valid date', () => {
  expect(parseCaptureTime('0000:00:00 00:00:00', undefined, '2020-02-02', '2021-01-01')).toBe(
    '2020-02-02T00:00:00',
  );
});

test('photos from 23:30 and 00:30 keep their date from UTC-11 to UTC+14', () => {
  // Jest cannot change its own time zone, so the module runs in a child process.
  const contents = `
    import { formatLocalTime, getCaptureTimeMs, parseCaptureTime } from './metadata';
    const times = ['2024:05:31 23:30:00', '2024:06:01 00:30:00'].map((tag) =>
      formatLocalTime(getCaptureTimeMs(parseCaptureTime(tag))));
    console.log(JSON.stringify([new Date(2024, 5).getTimezoneOffset() / -60, ...times]));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
  });
  for (const [TZ, offsetHours] of [
    ['Pacific/Pago_Pago', -11],
    ['Pacific/Kiritimati', 14],
  ] as const) {
    const output = execFileSync(process.execPath, {
      input: outputFiles[0]!.text,
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(String(output))).toEqual([
      offsetHours,
      '2024-05-31T23:30:00',
      '2024-06-01T00:30:00',
    ]);
  }
});

test('accepts only coordinates of a real position fix', () => {
  expect(toCoordinates(0, -78.5)).toEqual({ latitude: 0, longitude: -78.5 });
  for (const [latitude, longitude] of [
    [0, 0],
    [NaN, 3],
    [91, 3],
    [3, -181],
    [undefined, 3],
  ]) {
    expect(toCoordinates(latitude, longitude)).toBeNull();
  }
});
