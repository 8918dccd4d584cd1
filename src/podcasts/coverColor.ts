export interface CoverAdapters {
  /** Returns the average colour of an image as `#RRGGBB`. Rejects if the image cannot be loaded. */
  readAverageColor(imageUrl: string): Promise<string>;
}
