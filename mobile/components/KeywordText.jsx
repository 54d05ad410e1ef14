import { Text } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';

export function KeywordText({ keyword, terms, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <AppText variant="strong" {...props}>
      <Text style={styles.prefix}>go/</Text>
      <HighlightedText text={keyword} terms={terms} />
    </AppText>
  );
}

const createStyles = ({ colors, fonts }) => ({
  prefix: { fontFamily: fonts.regular, color: colors.secondaryText },
});
