export const loadedImage = { release: jest.fn() };

export const Image = {
  loadAsync: jest.fn(async (_url: string, _options: object) => loadedImage),
  /** BlurhashEncoder.kt writes a size flag, a maximum, and then #974695 in four digits. */
  generateBlurhashAsync: jest.fn(async () => '00HS8:'),
};
