import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../assets/fonts/Ionicons-subset.json';
import font from '../../assets/fonts/Ionicons-subset.ttf';

/** The Ionicons that the app uses. Another name is a type error until `npm run fonts` adds it. */
export const Ionicons = createIconSet(glyphMap, 'ionicons', font);
