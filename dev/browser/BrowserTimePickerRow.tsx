import type { ReactNode } from 'react';
import { RowLayout } from '../../src/components/RowLayout';
import type { TimePickerRowProps } from '../../src/components/TimePickerRow';
import { FONTS, RADII, SPACING, TYPOGRAPHY, useColors } from '../../src/theme';
import { isDarkPalette } from '../../src/theme/libraryThemes';

const MS_PER_MINUTE = 60_000;

export function BrowserTimePickerRow({
  title,
  minuteOfDay,
  onChange,
}: TimePickerRowProps): ReactNode {
  const colors = useColors();
  return (
    <RowLayout
      title={title}
      trailing={
        <input
          type="time"
          aria-label={title}
          defaultValue={new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16)}
          onChange={({ target }) => {
            if (target.value !== '') onChange(target.valueAsNumber / MS_PER_MINUTE);
          }}
          style={{
            padding: SPACING.sm,
            border: 0,
            borderRadius: RADII.thumbnail,
            fontFamily: FONTS.sans,
            fontSize: TYPOGRAPHY.body.fontSize,
            color: colors.onSurface,
            colorScheme: isDarkPalette(colors) ? 'dark' : 'light',
            backgroundColor: colors.surfaceVariant,
          }}
        />
      }
    />
  );
}
