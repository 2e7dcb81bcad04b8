import { chatTitleSchema, emailSchema, handleSchema, signInCodeSchema } from './fields';
import { formatStoragePath, parseStoragePath } from './storage-path';

const SCHEMAS = {
  email: emailSchema,
  handle: handleSchema,
  code: signInCodeSchema,
  title: chatTitleSchema,
};

test.each([
  ['email', "  Maya.O'Neil+app@Example.COM ", "maya.o'neil+app@example.com"],
  ['email', '@maya@example.com', 'maya@example.com'],
  ['handle', ' @Maya_99 ', 'maya_99'],
  ['handle', '＠ｍａｙａ', 'maya'],
  ['code', ' 012 345\n', '012345'],
  ['code', '012-345', '012345'],
  ['title', ' 家族\n <b>2027</b> ', '家族 <b>2027</b>'],
] as const)('the %s %j is read as %j', (name, text, expected) => {
  expect(SCHEMAS[name].parse(text)).toBe(expected);
});

test.each([
  ['email', 'maya@example'],
  ['email', 'maya@example.com\r\nBcc: leo@example.com'],
  ['email', 'maya@example.com,leo@example.com'],
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'ma/ya'],
  ['handle', '__maya__'],
  ['code', '12345'],
  ['title', ' \n '],
  ['title', 'a'.repeat(61)],
] as const)('the %s %j is refused', (name, text) => {
  expect(SCHEMAS[name].safeParse(text).success).toBe(false);
});

test('a storage path names one MP4 below its chat and sender', () => {
  const location = { chatId: 'a-1', senderId: 'B2', copyId: 'c-3' };
  expect(parseStoragePath(formatStoragePath(location))).toEqual(location);
  for (const path of [
    'chats/a/../c.mp4',
    'chats/a/b/c.json',
    '/chats/a/b/c.mp4',
    'chats/a/b/c/d.mp4',
  ]) {
    expect(parseStoragePath(path)).toBeNull();
  }
});
