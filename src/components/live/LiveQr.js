import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT } from '../../theme';

/** Dark on white in either theme, with the margin that scanners need counted in `size`. */
export const LiveQr = memo(function LiveQr({ url, size }) {
  const padding = Math.round(size / 12);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the live link"
      style={{ padding, borderRadius: padding, backgroundColor: LIGHT.white }}
    >
      <QRCode value={url} size={size - padding * 2} color={LIGHT.black} />
    </View>
  );
});
