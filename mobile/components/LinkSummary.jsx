import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';
import { Icon } from './Icon';
import { KeywordText } from './KeywordText';
import { LinkTile } from './LinkTile';
import { MatchContext } from './MatchContext';

/** A link's tile, keyword, title and badges, as the children of a row. */
export function LinkSummary({ link, isFavorite, terms }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <LinkTile link={link} />
      <View style={styles.text}>
        <KeywordText keyword={link.keyword} terms={terms} numberOfLines={1} />
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          <HighlightedText text={link.title} terms={terms} />
        </AppText>
        {terms && <MatchContext link={link} terms={terms} />}
      </View>
      <View style={styles.badges}>
        {link.urlTemplate && <Icon name="code-braces" size="xs" color="secondaryText" />}
        {link.pinned && <Icon name="pin" size="xs" color="secondaryText" />}
        {link.locked && <Icon testID="lock-badge" name="lock" size="xs" color="secondaryText" />}
        {isFavorite && <Icon name="star" size="xs" color="accentText" />}
      </View>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  text: { flex: 1 },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
