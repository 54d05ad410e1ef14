import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../context/ThemeContext';

const ICON_SIZES = { xs: 16, sm: 18, md: 20, lg: 24, xl: 28, xxl: 36 };

/** Decorative: the control around it carries the label. `color` is the name of a theme colour. */
export function Icon({ size = 'md', color = 'primaryText', ...props }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden size={ICON_SIZES[size]} color={colors[color]} {...props} />
  );
}
