import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../contexts/ThemeContext.jsx';

/** A decorative icon. `color` is a key of `theme.colors`. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
