import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 7000;

/** `tone` is "success" or "error". `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, { tone = 'success', action = null } = {}) {
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}
