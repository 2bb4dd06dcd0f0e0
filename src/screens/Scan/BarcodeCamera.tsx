import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { BARCODE_TYPES, parseScannedBarcode } from '@/domain/food/barcodes';
import { useCameraAccess } from '@/hooks/foods/useCameraAccess';

import { CameraPermissionMessage } from './CameraPermissionMessage';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };

interface BarcodeCameraProps {
  /** Receives the readings of each new code. It must be stable: on the web the first one is kept. */
  onScan(barcodes: string[]): void;
}

export function BarcodeCamera({ onScan }: BarcodeCameraProps): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const previousData = useRef<string>(null);

  // The camera reports a code several times a second for as long as it is in view.
  function handleScan({ data, type }: BarcodeScanningResult): void {
    const barcodes = parseScannedBarcode(data, type);
    if (barcodes.length === 0 || data === previousData.current) return;
    previousData.current = data;
    onScan(barcodes);
  }

  if (access.status !== 'granted') return <CameraPermissionMessage access={access} />;
  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('scan.camera.failed')}
        message={t('scan.camera.failedMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => setHasMountError(false)}
        />
      </EmptyState>
    );
  }

  return (
    <View className="gap-3">
      <View className="h-80 items-center justify-center overflow-hidden rounded-card bg-card">
        <CameraView
          testID="barcode-camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasMountError(true)}
        />
        {/* A light and a dark line, so that the frame is visible on any packaging. */}
        <View className="h-40 w-3/4 max-w-[320px] rounded-row border-2 border-action">
          <View className="flex-1 rounded-[14px] border border-onAction" />
        </View>
        <View className="absolute bottom-3 right-3">
          <IconButton
            isFilled
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text color="textSecondary" className="text-center">
        {t('scan.instruction')}
      </Text>
    </View>
  );
}
