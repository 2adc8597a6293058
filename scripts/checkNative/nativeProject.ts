import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { PROJECT_DIRECTORY, runExpo } from './expoCli';
import type { AndroidProject, AppVariant, InfoPlist, Manifest, NativePlatform } from './rules';

type ExpoModule = { packageName: string; projects?: { sourceDir: string }[] };
type ReactNativeModule = { name: string; platforms: { android?: { sourceDir: string } } };
type LinkedPackage = { name: string; androidDirectories: string[] };

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

export async function listLinkedPackages(platform: NativePlatform): Promise<LinkedPackage[]> {
  const runAutolinking = async (command: string) =>
    JSON.parse(await runExpo('autolinking', [command, '--platform', platform, '--json']));
  const expoModules: ExpoModule[] = (await runAutolinking('resolve')).modules;
  const reactNativeModules = Object.values<ReactNativeModule>(
    (await runAutolinking('react-native-config')).dependencies,
  );
  return [
    ...expoModules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...reactNativeModules.map(({ name, platforms: { android } }) => ({
      name,
      androidDirectories: android ? [android.sourceDir] : [],
    })),
  ];
}

/** Reads the manifests that Gradle merges into a release build. Those of Maven dependencies are not in node_modules. */
export function readLibraryManifests(packages: LinkedPackage[]): Promise<Manifest[]> {
  const manifestPaths = packages
    .flatMap(({ androidDirectories }) => androidDirectories)
    .flatMap((directory) => [path.join(directory, 'src/main'), path.join(directory, 'src/release')])
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory).map((fileName) => path.join(directory, fileName)))
    .filter((filePath) => /AndroidManifest\w*\.xml$/.test(filePath));
  return Promise.all(
    manifestPaths.map(
      async (manifestPath) => ((await XML.readXMLAsync({ path: manifestPath })).manifest || {}) as Manifest,
    ),
  );
}

/** Runs `expo prebuild` in a temporary directory, so that existing android/ and ios/ directories play no part. */
export async function generateNativeProject(
  variant: AppVariant,
): Promise<{ android: AndroidProject; infoPlist: InfoPlist }> {
  const directory = mkdtempSync(path.join(tmpdir(), 'native-project-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    await runExpo('cli', ['prebuild', directory, '--no-install'], { APP_VARIANT: variant });

    const sourceDirectory = path.join(directory, 'android/app/src/main');
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(sourceDirectory, 'AndroidManifest.xml'),
    );
    const resourcePaths = readdirSync(path.join(sourceDirectory, 'res'), { recursive: true, encoding: 'utf8' });
    return {
      android: { manifest, resourceNames: resourcePaths.map((resourcePath) => path.parse(resourcePath).name) },
      infoPlist: plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(directory), 'utf8')),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
