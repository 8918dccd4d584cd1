const SAMPLE_SIZE = 32;

export async function readAverageColor(imageUrl: string): Promise<string> {
  const response = await fetch(imageUrl, { cache: 'no-store' });
  const context = new OffscreenCanvas(SAMPLE_SIZE, SAMPLE_SIZE).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(await createImageBitmap(await response.blob()), 0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const { data } = context.getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const channels = [0, 1, 2].map((channelIndex) => {
    const total = data.reduce(
      (sum, value, index) => (index % 4 === channelIndex ? sum + value : sum),
      0,
    );
    return Math.round(total / SAMPLE_SIZE ** 2)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
