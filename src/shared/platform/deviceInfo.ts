import {
  getBrand,
  getModel,
  getReadableVersion,
  getSystemName,
  getSystemVersion,
} from 'react-native-device-info';

/** The kind of device, for crash reports. Nothing here identifies one device. */
export function deviceDetails(): Record<string, string> {
  return {
    brand: getBrand(),
    model: getModel(),
    system: `${getSystemName()} ${getSystemVersion()}`,
    appVersion: getReadableVersion(),
  };
}
