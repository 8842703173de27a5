import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { minify } from '@swc/core';

async function minifyScript(path: string): Promise<void> {
  const { code } = await minify(await readFile(path, 'utf8'), {
    compress: true,
    mangle: true,
    // "some" keeps the license notices.
    format: { asciiOnly: true, comments: 'some' },
  });
  await writeFile(path, code);
}

/**
 * Minifies Metro's scripts in place. Metro's own minifier sees one module at a time, which takes
 * much longer and compresses worse.
 */
export async function minifyScripts(outputDirectory: string): Promise<void> {
  const scriptDirectory = join(outputDirectory, '_expo/static/js/web');
  const fileNames = await readdir(scriptDirectory);
  await Promise.all(fileNames.map((fileName) => minifyScript(join(scriptDirectory, fileName))));
}
