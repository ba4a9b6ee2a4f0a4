import { WebView } from 'react-native-webview';

/** One page in a WebView. The page's viewport tag scales it to fit. */
export const PageFrame = ({ html, label }) => (
  <WebView
    aria-label={label}
    source={{ html }}
    originWhitelist={['about:blank']}
    javaScriptEnabled={false}
    dataDetectorTypes={['none']}
    textZoom={100}
    bounces={false}
    showsHorizontalScrollIndicator={false}
    showsVerticalScrollIndicator={false}
  />
);
