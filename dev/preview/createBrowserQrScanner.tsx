import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { QrCameraProps, QrScanner } from '@/adapters/QrScanner';

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'slategray' },
  input: { width: 190, padding: 12, borderRadius: 12, backgroundColor: 'white', textAlign: 'center' },
});

function PayloadInput({ onScan }: QrCameraProps): ReactNode {
  return (
    <View style={styles.camera}>
      <TextInput aria-label="QR payload" placeholder="Paste a QR payload" onChangeText={onScan} style={styles.input} />
    </View>
  );
}

/** A text field stands in for the camera. `sessionStorage.qrCameraPermission = 'denied'` denies the permission. */
export function createBrowserQrScanner(): QrScanner {
  async function hasPermission(): Promise<boolean> {
    return sessionStorage.getItem('qrCameraPermission') !== 'denied';
  }
  return { hasPermission, requestPermission: hasPermission, Camera: PayloadInput };
}
