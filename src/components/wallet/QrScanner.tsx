// A viewfinder that reports each QR once as it comes into view. It asks for the camera on opening.
import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DONE, type Result } from '@domain/result';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePermissions } from '@/hooks/usePermissions';
import { useLocale } from '@/i18n/locale';
import { RefusalNotice } from '../RefusalNotice';
import { Notice } from '../ui/Notice';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrScanner({ onScan }: { onScan(text: string): void }): ReactNode {
  const { t } = useLocale();
  const permissions = usePermissions();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useState<Result | null>(null);
  const [hasFailed, setFailed] = useState(false);
  const [text, setText] = useState<string | null>(null);
  const report = useEffectEvent(onScan);

  useEffect(() => void permissions.ask('camera').then(setPermission), [permissions]);
  // It may have been allowed in Settings meanwhile.
  useEffect(() => {
    if (isInForeground)
      void permissions.isGranted('camera').then((isGranted) => isGranted && setPermission(DONE));
  }, [permissions, isInForeground]);
  useEffect(() => {
    if (text !== null) report(text);
  }, [text]);

  if (permission?.ok === false) return <RefusalNotice refusal={permission} />;
  if (hasFailed) return <Notice icon="camera-outline" text={t('wallet.noCamera')} />;
  return (
    <View role="img" aria-label={t('wallet.viewfinder')} style={styles.frame}>
      {permission && isFocused && (
        <CameraView
          testID="camera"
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => setText(data)}
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 230,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.card,
    backgroundColor: INK.scrim,
  },
  target: {
    width: 170,
    height: 170,
    borderWidth: 3,
    borderRadius: CORNER.row,
    borderColor: INK.white,
  },
});
