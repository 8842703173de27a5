// Writes the subset of Ionicons that the app uses, and its glyph map, to assets/fonts/.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/fonts/', import.meta.url);
const PACKAGE_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const QUOTED_NAME = /(?<=['"])[a-z\d-]+(?=['"])/g;

function readPackageFile(path: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(`${PACKAGE_DIRECTORY}/${path}`));
}

/** Every string literal of the app that could name an icon. */
async function listQuotedNames(): Promise<Set<string>> {
  const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    paths
      .filter((path) => /\.tsx?$/.test(path))
      .map((path) => readFile(new URL(path, SOURCE_DIRECTORY), 'utf8')),
  );
  return new Set(sources.flatMap((source) => source.match(QUOTED_NAME) ?? []));
}

export async function generateIconFont(): Promise<void> {
  const glyphMap: Record<string, number> = JSON.parse(
    String(await readPackageFile('glyphmaps/Ionicons.json')),
  );
  const quotedNames = await listQuotedNames();
  const glyphs = Object.entries(glyphMap).filter(([name]) => quotedNames.has(name));
  const subset = await subsetFont(
    await readPackageFile('Fonts/Ionicons.ttf'),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'sfnt' },
  );
  await writeFile(new URL('Ionicons-subset.ttf', OUTPUT_DIRECTORY), subset);
  await writeFile(
    new URL('Ionicons-subset.json', OUTPUT_DIRECTORY),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}
