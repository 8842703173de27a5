// Exports the iOS and Android JavaScript bundles, which needs neither platform's SDK.
import { requireHttpsUrl } from '../src/utils/https-url';
import { runExpoExport } from './run-expo-export';

const OUTPUT_DIRECTORY = '.cache/phone-bundles';

requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);

const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT_DIRECTORY];
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');

runExpoExport(args);
console.log(`Exported the iOS and Android bundles to app/${OUTPUT_DIRECTORY}`);
