// Writes the subsets of Inter that browsers download, and the icon font, to assets/fonts/.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { generateIconFont } from './generate-icon-font';

const WEIGHT_NAMES = ['500Medium', '700Bold', '800ExtraBold'];

const CODE_POINT_RANGES: Record<string, [number, number]> = {
  latinWithExtendedAAndB: [0x20, 0x24f],
  combiningDiacritics: [0x300, 0x328],
  latinExtendedAdditional: [0x1e00, 0x1eff],
  generalPunctuation: [0x2000, 0x206f],
  currencySymbols: [0x20a0, 0x20bf],
  tradeMarkSign: [0x2122, 0x2122],
  arrows: [0x2190, 0x2193],
  minusSign: [0x2212, 0x2212],
};

// The OpenType features that browsers apply by default, and tabular figures.
const LAYOUT_FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

function resolvePackageFile(path: string): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${path}`);
}

function resolveOutputFile(filename: string): URL {
  return new URL(`../assets/fonts/${filename}`, import.meta.url);
}

const codePoints = Object.values(CODE_POINT_RANGES).flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_value, index) => first + index),
);

for (const weightName of WEIGHT_NAMES) {
  const font = await readFile(resolvePackageFile(`${weightName}/Inter_${weightName}.ttf`));
  const options = { targetFormat: 'sfnt', keepFeatures: LAYOUT_FEATURES } as const;
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), options);
  await writeFile(resolveOutputFile(`Inter_${weightName}-latin.ttf`), subset);
}
await copyFile(resolvePackageFile('LICENSE_FONT'), resolveOutputFile('Inter-LICENSE'));
await generateIconFont();
