import { appendToTitle, getImageFileName, TITLE_SCHEMA } from './index';

test('counts an emoji in a title as one character', () => {
  expect(TITLE_SCHEMA.validate('🙂'.repeat(60)).error).toBeUndefined();
});

test.each([' \u3000', 'a'.repeat(61)])('refuses the title %j', (title) => {
  expect(TITLE_SCHEMA.validate(title).error).toBeDefined();
});

test('shortens a title to make room for its suffix', () => {
  expect(appendToTitle('🙂'.repeat(60), ' copy')).toBe(`${'🙂'.repeat(55)} copy`);
});

test.each([
  ['肺经 Lesson 1', '肺经 Lesson 1.jpg'],
  ['../a/b:c?', 'a b c.jpg'],
  ['🙂', 'Mingtang.jpg'],
])('names the image of %j as %j', (title, expectedFileName) => {
  expect(getImageFileName(title)).toBe(expectedFileName);
});
