import { getLetterTile } from '@hopword/core';
import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';

/** A coloured square with the first letter of `text`. `children` are drawn over it. */
export function LetterTile({ text, isLarge, children }) {
  const styles = useStyles(createStyles);
  const { letter, color } = getLetterTile(text);
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.large, { backgroundColor: color }]}>
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        color="onAccentText"
        allowFontScaling={false}
      >
        {letter}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = ({ radii, sizes }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  large: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radii.md },
});
