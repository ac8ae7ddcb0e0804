// The gateway's hosted card form. Card details go to the gateway and never pass through the app.
import { WebView } from 'react-native-webview';

/** `onMessage` receives the string that the form posts. */
export function CardForm({ url, title, onMessage, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      incognito
      startInLoadingState
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
    />
  );
}
