import { createTestApp } from '../support/createTestApp';

test('rejects a tag name over 30 characters', async () => {
  const { tags } = await createTestApp();

  await expect(tags.saveTag({ name: 'x'.repeat(31), color: 'red' })).rejects.toThrow('30');
});

test('lets a tag keep its name when its colour changes', async () => {
  const { tags } = await createTestApp();
  const tag = await tags.saveTag({ name: 'Travel', color: 'red' });

  const updatedTag = await tags.saveTag({ ...tag, color: 'blue' });

  expect(updatedTag).toEqual({ id: tag.id, name: 'Travel', color: 'blue' });
});
