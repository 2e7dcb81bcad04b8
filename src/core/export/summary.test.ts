import { buildProject } from '../../../dev/testing/project-builders';
import { summarizeExport } from './summary';

test.each([
  [720, 40, 4],
  [1080, 63, 4],
  [1080, 40, 7],
  [2160, 250, 4],
  [2160, 40, 25],
] as const)('4 Mbps at %ip and %i ms becomes %i Mbps', (resolution, msPerPhoto, expected) => {
  const { encoderSettings } = summarizeExport({
    project: buildProject(3, { timingMode: 'ms', msPerPhoto }),
    tier: 'pro',
    requestedSettings: { resolution, bitrateMbps: 4 },
  });
  expect(encoderSettings.bitrateMbps).toBe(expected);
});
