import Inter_500Medium from '../../assets/fonts/Inter_500Medium-latin.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold-latin.ttf';
import Inter_800ExtraBold from '../../assets/fonts/Inter_800ExtraBold-latin.ttf';
import { Ionicons } from './icon-set';

/** A browser downloads these before the first screen, so they are subsets: see `npm run fonts`. */
export const fontAssets = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };
