import { useCoverColorQuery } from '../../queries/showQueries';
import { FIXED_COLORS } from '../../theme';
import { selectBackgroundColor } from './Monogram';

/** The colour of what `Artwork` shows: the image's average, or else the monogram's. */
export function useCoverColor(name: string, imageUrl: string | null): string {
  const { data: imageColor, isPending } = useCoverColorQuery(imageUrl);
  if (imageUrl !== null && isPending) return FIXED_COLORS.black;
  return imageColor ?? selectBackgroundColor(name) ?? FIXED_COLORS.black;
}
