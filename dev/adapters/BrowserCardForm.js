// The hosted card form in an iframe, since react-native-webview has no web build.
import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function BrowserCardForm({ url, title, onMessage }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} src={url} title={title} style={FRAME_STYLE} />;
}
