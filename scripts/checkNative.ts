import { buildNativeBundles } from './checkNative/bundles';
import { generateNativeProject, listLinkedPackages, readLibraryManifests } from './checkNative/nativeProject';
import {
  APP_VARIANTS,
  findAndroidViolations,
  findBundleViolations,
  findInfoPlistViolations,
  findLinkingViolations,
  PLATFORMS,
} from './checkNative/rules';

function reportResult(subject: string, violations: string[]): void {
  console.log(`${violations.length > 0 ? 'FAIL' : 'ok  '} ${subject}`);
  for (const violation of violations) console.log(`       ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function checkNativeProjects(): Promise<void> {
  const linkedPackages = { android: await listLinkedPackages('android'), ios: await listLinkedPackages('ios') };
  for (const platform of PLATFORMS) {
    const packageNames = [...new Set(linkedPackages[platform].map(({ name }) => name))];
    reportResult(
      `${platform} autolinking: ${packageNames.length} packages`,
      findLinkingViolations(platform, packageNames),
    );
  }

  const libraryManifests = await readLibraryManifests(linkedPackages.android);
  for (const variant of APP_VARIANTS) {
    const { android, infoPlist } = await generateNativeProject(variant);
    reportResult(
      `${variant} AndroidManifest.xml, merged with ${libraryManifests.length} library manifests`,
      findAndroidViolations(variant, android, libraryManifests),
    );
    reportResult(`${variant} Info.plist`, findInfoPlistViolations(variant, infoPlist));
  }
}

async function checkBundles(): Promise<void> {
  for (const { platform, format, sizeBytes, modulePaths } of await buildNativeBundles()) {
    reportResult(
      `${platform} bundle: ${(sizeBytes / 1e6).toFixed(2)} MB of ${format}, ${modulePaths.length} modules`,
      findBundleViolations(modulePaths),
    );
  }
}

checkNativeProjects().catch((error: unknown) => reportResult('native projects', [String(error)]));
checkBundles().catch((error: unknown) => reportResult('bundles', [String(error)]));
