import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` are `{ id, label }`, and `value` is the selected id. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.id === value;
        return (
          <Touchable
            key={option.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.id)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'accentText' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  control: {
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  selected: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
    borderWidth: 1,
  },
});
