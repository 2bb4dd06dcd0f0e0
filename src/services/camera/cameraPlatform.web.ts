import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** One object for every call, because the decoder is instantiated again when this changes. */
const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderWasm).uri };

/** A page cannot open the browser's site settings. */
export const openCameraSettings = null;

/** Makes expo-camera load its decoder from the app's own assets instead of from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
}
