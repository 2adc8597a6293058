import { PermissionsAndroid, type Permission } from 'react-native';

/** Prompts for those of the fully qualified `names` that are not yet granted. Resolves to whether all are granted. */
export async function requestAndroidPermissions(names: string[]): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple(names as Permission[]);
  return names.every((name) => results[name as Permission] === PermissionsAndroid.RESULTS.GRANTED);
}
