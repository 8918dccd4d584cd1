import { VIEWPORTS } from './viewports';

export const VARIANTS = [
  { name: 'light', theme: 'light', viewport: VIEWPORTS.phone },
  { name: 'dark', theme: 'dark', viewport: VIEWPORTS.phone },
  { name: 'amoled', theme: 'amoled', viewport: VIEWPORTS.phone },
  { name: 'small', theme: 'light', viewport: VIEWPORTS.smallPhone },
  { name: 'tablet', theme: 'light', viewport: VIEWPORTS.tablet },
] as const;
