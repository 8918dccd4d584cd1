import { createTestApp } from '../support/createTestApp';

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
  [' news ', '“News” already exists.'],
])('rejects the folder name "%s"', async (name, expectedMessage) => {
  const { folders } = await createTestApp();
  await folders.saveFolder({ name: 'News' });

  await expect(folders.saveFolder({ name })).rejects.toThrow(expectedMessage);
});
