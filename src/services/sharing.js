// Shares a deep link into the app.
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** Opens the share sheet, or copies the link where there is none. Resolves to `{ isCopied }`. */
export async function shareLink({ path, title }) {
  const url = createURL(path);
  try {
    // Android ignores Share's `url` field.
    await Share.share({ title, message: `${title}\n${url}` });
    return { isCopied: false };
  } catch {
    return { isCopied: await setStringAsync(url) };
  }
}
