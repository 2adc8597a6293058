const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

/** Each UUID may have the 16-, 32- or 128-bit form, in either case. */
export type CharacteristicAddress = { readonly service: string; readonly characteristic: string };

function expandUuid(uuid: string): string {
  return (uuid.length <= 8 ? uuid.padStart(8, '0') + BASE_UUID_SUFFIX : uuid).toLowerCase();
}

/** Android reports the 16-bit form in discovery results and the 128-bit form in notifications. */
export function isSameAddress(first: CharacteristicAddress, second: CharacteristicAddress): boolean {
  return (
    expandUuid(first.characteristic) === expandUuid(second.characteristic) &&
    expandUuid(first.service) === expandUuid(second.service)
  );
}
