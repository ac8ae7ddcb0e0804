import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/ThemeContext';

const MAX_SCALED_SIZE = 26;

/** Decorative: the enclosing control carries the label. A small icon grows with the text. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors, textScale } = useTheme();
  const scaledSize = Math.max(size, Math.min(size * textScale, MAX_SCALED_SIZE));
  return <Ionicons name={name} size={scaledSize} color={colors[color]} aria-hidden />;
}
