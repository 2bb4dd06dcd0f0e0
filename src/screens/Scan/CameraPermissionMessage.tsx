import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { CameraAccess } from '@/hooks/foods/useCameraAccess';

/** Explains why the camera is needed while the system asks, and how to allow it once denied. */
export function CameraPermissionMessage({ access }: { access: CameraAccess }): ReactNode {
  const { t } = useTranslation();
  const { status, canAskAgain, requestAccess, openSettings } = access;
  const purpose = t('scan.camera.purpose');

  if (status === 'requesting') {
    return (
      <EmptyState icon="camera-outline" title={t('scan.camera.requesting')} message={purpose} />
    );
  }

  const instruction = t(
    openSettings ? 'scan.camera.allowInSettings' : 'scan.camera.allowInBrowser',
  );
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('scan.camera.denied')}
      message={`${instruction} ${purpose}`}
    >
      {openSettings && <Button label={t('scan.camera.openSettings')} onPress={openSettings} />}
      {canAskAgain && (
        <Button variant="secondary" label={t('scan.camera.askAgain')} onPress={requestAccess} />
      )}
    </EmptyState>
  );
}
