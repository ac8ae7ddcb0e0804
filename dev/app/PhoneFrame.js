// Shows the app at a phone's size in a wide browser window, with the dev panel beside it.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DevPanel } from './DevPanel';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PHONE_RADIUS = 28;
const MIN_FRAMED_WINDOW_WIDTH = 600;
const MIN_PANEL_WINDOW_WIDTH = 780;

const PANEL_POSITION = {
  position: 'absolute',
  top: 24,
  left: `calc(50% + ${PHONE_WIDTH / 2 + 24}px)`,
};

// Korean wraps between words, as it does on a phone.
const TEXT_CSS = 'body { word-break: keep-all; }';

// A covered screen keeps its layout, as on a phone. Otherwise a list would lose its position.
const COVERED_SCREEN_CSS = `[aria-hidden=true][style*="display: none"] {
  display: flex !important; visibility: hidden;
}`;

// A modal mounts beside #root with fixed positioning. A transform confines it to the frame.
const FRAMED_MODAL_CSS = `body > div:not(#root):has([aria-modal]) {
  position: fixed; top: 50%; left: 50%; transform: translate(-50%, -50%); overflow: hidden;
  width: ${PHONE_WIDTH}px; height: min(${PHONE_HEIGHT}px, 100%); border-radius: ${PHONE_RADIUS}px;
}`;

export function PhoneFrame({ children }) {
  const { width } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.window]}>
      <style>{TEXT_CSS + COVERED_SCREEN_CSS + (isFramed ? FRAMED_MODAL_CSS : '')}</style>
      <View style={[styles.fill, isFramed && styles.phone]}>{children}</View>
      {width >= MIN_PANEL_WINDOW_WIDTH && <DevPanel style={PANEL_POSITION} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  window: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9D7E2' },
  phone: { width: PHONE_WIDTH, maxHeight: PHONE_HEIGHT, borderRadius: PHONE_RADIUS },
});
