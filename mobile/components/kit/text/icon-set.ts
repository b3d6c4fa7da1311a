import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '@/assets/fonts/icons.json';

export type IconName = keyof typeof glyphs;

/** The Material Design icons that the app uses. To add one, name it in `icons.json` and run `scripts/make-icon-font.ts`. */
export default createIconSet<IconName, 'AppIcons'>(glyphs, 'AppIcons', require('@/assets/fonts/icons.ttf'));
