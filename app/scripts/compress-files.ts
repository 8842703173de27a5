import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|svg|ttf|webmanifest)$/;

async function compressFile(path: string): Promise<void> {
  const contents = await readFile(path);
  const [brotliContents, gzipContents] = await Promise.all([
    promisify(brotliCompress)(contents),
    promisify(gzip)(contents, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  await writeFile(`${path}.br`, brotliContents);
  await writeFile(`${path}.gz`, gzipContents);
}

/** Writes a .br and a .gz beside each compressible file; the server picks by Accept-Encoding. */
export async function compressFiles(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE.test(path))
      .map((path) => compressFile(join(directory, path))),
  );
}
