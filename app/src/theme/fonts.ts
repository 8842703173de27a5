import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Ionicons } from './icon-set';

export const fontAssets = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };
