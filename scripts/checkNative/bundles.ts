import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './expoCli';
import { PLATFORMS, type NativePlatform } from './rules';

type NativeBundle = {
  platform: NativePlatform;
  format: 'Hermes bytecode' | 'JavaScript';
  sizeBytes: number;
  /** The `sources` of the source map: paths from the project directory, with a leading slash. */
  modulePaths: string[];
};

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');
/** React Native ships the Linux Hermes compiler for x64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const readOutputJson = (filePath: string) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

/** Builds the release bundles of the production entry for Android and iOS. */
export async function buildNativeBundles(): Promise<NativeBundle[]> {
  await runExpo('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const { fileMetadata } = readOutputJson('metadata.json');
  return PLATFORMS.map((platform) => {
    const bundlePath: string = fileMetadata[platform].bundle;
    return {
      platform,
      format: bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript',
      sizeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size,
      modulePaths: readOutputJson(`${bundlePath}.map`).sources,
    };
  });
}
