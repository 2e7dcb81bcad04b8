import { getVideoFileName } from './file-name';

test.each([
  ['Zoë’s 1st year 🎂', 'Zoë’s 1st year 🎂.mp4'],
  ['../a\\b:c?\n100%#', 'a b c 100.mp4'],
  [' ... ', 'Beatlock video.mp4'],
  ['🎂'.repeat(80), `${'🎂'.repeat(60)}.mp4`],
])('the title %j gives the file name %j', (title, fileName) => {
  expect(getVideoFileName(title)).toBe(fileName);
});
