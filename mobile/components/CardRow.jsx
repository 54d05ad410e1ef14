import { useStyles } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** A pressable card that lays its children out in a row. */
export function CardRow({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <Touchable style={[styles.row, style]} {...props} />;
}

const createStyles = ({ card, sizes, spacing }) => ({
  row: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
});
