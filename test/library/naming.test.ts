import { saveFolder, saveTag } from '../../src/library/naming';
import { createTestCore } from '../support/createTestCore';

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
  [' news ', '“News” already exists.'],
])('rejects the folder name "%s"', async (name, expectedMessage) => {
  const { database } = await createTestCore();
  await saveFolder(database, { name: 'News' });

  await expect(saveFolder(database, { name })).rejects.toThrow(expectedMessage);
});

test('rejects a tag name over 30 characters', async () => {
  const { database } = await createTestCore();

  await expect(saveTag(database, { name: 'x'.repeat(31), color: 'red' })).rejects.toThrow('30');
});

test('lets a tag keep its name when its colour changes', async () => {
  const { database } = await createTestCore();
  const tag = await saveTag(database, { name: 'Travel', color: 'red' });

  const updatedTag = await saveTag(database, { ...tag, color: 'blue' });

  expect(updatedTag).toEqual({ id: tag.id, name: 'Travel', color: 'blue' });
});
