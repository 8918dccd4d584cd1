import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Funnel from 'lucide-react-native/icons/funnel';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';

/** An illustrated list row, which changes to its `result` partway through the scene. */
export interface SceneRow {
  source: string;
  title: string;
  result: { icon: LucideIcon; label: string; title?: string; isStruckOut?: boolean };
}

export interface Scene {
  icon: LucideIcon;
  title: string;
  message: string;
  rows: SceneRow[];
}

export const SCENES: Scene[] = [
  {
    icon: Sparkles,
    title: 'A week of news in minutes',
    message: 'Summarize one story, several or a whole week with your own AI key, then press play.',
    rows: [
      {
        source: 'City',
        title: '31 unread stories',
        result: {
          icon: Sparkles,
          label: 'Summary · 2 min',
          title: 'The new tram line opens in May',
        },
      },
      {
        source: 'Science',
        title: '18 unread stories',
        result: { icon: Sparkles, label: 'Summary · 1 min', title: 'A comet is visible all month' },
      },
      {
        source: 'Sport',
        title: '44 unread stories',
        result: { icon: Sparkles, label: 'Summary · 2 min', title: 'The final goes to a replay' },
      },
    ],
  },
  {
    icon: Languages,
    title: 'Any source, in your language',
    message: 'New stories arrive translated, and are read in a voice to match.',
    rows: [
      {
        source: 'Berlin',
        title: 'Der Nachtzug ist zurück',
        result: { icon: Languages, label: 'From German', title: 'The night train is back' },
      },
      {
        source: 'Lyon',
        title: 'Un jardin sur chaque toit',
        result: { icon: Languages, label: 'From French', title: 'A garden on every roof' },
      },
      {
        source: 'Madrid',
        title: 'Por fin llega la lluvia',
        result: { icon: Languages, label: 'From Spanish', title: 'The rain arrives at last' },
      },
    ],
  },
  {
    icon: Funnel,
    title: 'Only what matters to you',
    message: 'Filter each source by title, text or author, and choose which ones alert you.',
    rows: [
      {
        source: 'Tech',
        title: 'Sponsored: ten top deals',
        result: { icon: EyeOff, label: 'Hidden', isStruckOut: true },
      },
      {
        source: 'City',
        title: 'Bridge closed until Monday',
        result: { icon: Bell, label: 'Alert with headline' },
      },
      {
        source: 'Sport',
        title: 'Live: transfer rumours',
        result: { icon: Check, label: 'Marked read', isStruckOut: true },
      },
    ],
  },
  {
    icon: Download,
    title: 'No signal needed',
    message: 'Whole sources saved with their pictures. Plus several accounts at once, and no ads.',
    rows: [
      {
        source: 'Travel',
        title: 'Across the Alps by post bus',
        result: { icon: Download, label: 'Full text and 9 pictures' },
      },
      {
        source: 'Food',
        title: 'What to cook in a cold week',
        result: { icon: Download, label: 'Full text and 4 pictures' },
      },
      {
        source: 'Science',
        title: 'How bees find their way home',
        result: { icon: Download, label: 'Full text and 6 pictures' },
      },
    ],
  },
];
