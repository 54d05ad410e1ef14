import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, size = 'lg', ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const createStyles = ({ sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
