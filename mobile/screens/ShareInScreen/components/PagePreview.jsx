import { formatUrl, getDefaultTitle } from '@hopword/core';
import { View } from 'react-native';
import { LinkTile } from '../../../components/LinkTile';
import { RowText } from '../../../components/RowText';
import { useStyles } from '../../../context/ThemeContext';

export function PagePreview({ url, title }) {
  const styles = useStyles(createStyles);
  const label = title || getDefaultTitle(url);
  return (
    <View accessible style={styles.card}>
      <LinkTile link={{ url, keyword: label }} />
      <RowText label={label} caption={formatUrl(url)} numberOfLines={2} />
    </View>
  );
}

const createStyles = ({ card, sizes, spacing }) => ({
  card: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.cardPadding,
  },
});
