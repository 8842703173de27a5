import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from '@lintel/dev/seed/logins';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { build, type Plugin } from 'esbuild';
import { describe, expect, test } from 'vitest';

const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

const skipThirdPartyPackages: Plugin = {
  name: 'skip-third-party-packages',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@lintel/') ? undefined : { external: true },
    ),
};

function listWorkspaces(paths: string[]) {
  return new Set(paths.map((path) => path.split('/')[0]));
}

/** Follows every import from `entryPath`, preferring the files with a platform's suffix. */
async function traceImports(entryPath: string, suffixes: string[]) {
  const { metafile } = await build({
    absWorkingDir: resolveProjectPath('.'),
    entryPoints: [`./${entryPath}`],
    bundle: true,
    write: false,
    metafile: true,
    format: 'esm',
    resolveExtensions: [...suffixes, ''].flatMap((suffix) => [
      `${suffix}.tsx`,
      `${suffix}.ts`,
      `${suffix}.js`,
    ]),
    loader: { '.png': 'dataurl', '.ttf': 'dataurl' },
    plugins: [skipThirdPartyPackages],
  });
  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => PACKAGE_NAME.exec(path)![0]);
  return { workspaces: listWorkspaces(Object.keys(metafile.inputs)), packageNames };
}

function listDependencies(workspace: string) {
  const json = readFileSync(resolveProjectPath(`${workspace}/package.json`), 'utf8');
  return Object.keys(JSON.parse(json).dependencies);
}

function readBuiltFiles(directory: string, extension: string) {
  return readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(resolveProjectPath(`${directory}/${path}`), 'utf8'));
}

describe.each([
  ['server', 'server', 'server/src/main.ts', []],
  ['web app', 'app', 'app/index.web.ts', ['.web']],
  ['iOS app', 'app', 'app/index.ts', ['.ios', '.native']],
  ['Android app', 'app', 'app/index.ts', ['.android', '.native']],
])('the release %s', (_name, workspace, entryPath, suffixes) => {
  test('imports only its own workspace and core', async () => {
    const { workspaces } = await traceImports(entryPath, suffixes);

    expect(workspaces).toEqual(new Set([workspace, 'core']));
  });

  test('imports only their production dependencies', async () => {
    const { packageNames } = await traceImports(entryPath, suffixes);
    const dependencies = [workspace, 'core'].flatMap(listDependencies);

    expect(packageNames).toContain('zod');
    expect(packageNames.filter((name) => !dependencies.includes(name))).toEqual([]);
  });
});

test('the import trace detects development code', async () => {
  const { workspaces } = await traceImports('dev/index.ts', ['.native']);

  expect(workspaces).toEqual(new Set(['dev', 'app', 'core']));
});

test('the server bundles were built from server and core only', () => {
  const sourcePaths = readBuiltFiles('server/dist', '.map')
    .flatMap((json) => JSON.parse(json).sources)
    .map((path) => join('server/dist', path));

  expect(listWorkspaces(sourcePaths)).toEqual(new Set(['server', 'core']));
});

test.each(['server/dist', 'app/dist'])('%s holds no test login or stand-in', (directory) => {
  const code = readBuiltFiles(directory, '.js').join('\n');
  const markers = [
    TEST_PASSWORD,
    TEST_LOGINS.tomas.email,
    'development-only',
    'notifee',
    'maildev',
  ];

  expect(code).toContain('parking_limit');
  expect(markers.filter((marker) => code.includes(marker))).toEqual([]);
});
