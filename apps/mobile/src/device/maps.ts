import { Linking, Platform } from 'react-native';
import { mapsAddress, type Pin } from './maps-address';

/** Rejects if the phone has no maps app. */
export async function showInMaps(pin: Pin): Promise<void> {
  await Linking.openURL(mapsAddress(pin, Platform.OS === 'ios'));
}
