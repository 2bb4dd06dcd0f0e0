import { Linking } from 'react-native';

/** Opens the app's page in the system settings. It is null where the platform cannot. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Phones decode barcodes natively; the web implementation configures a WebAssembly decoder. */
export function prepareBarcodeDecoder(): void {}
