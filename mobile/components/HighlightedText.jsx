import { highlightMatches } from '@hopword/core';
import { Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Goes inside an AppText, and colours the parts of `text` that match the search `terms`. */
export function HighlightedText({ text, terms = [] }) {
  const { colors } = useTheme();
  return highlightMatches(text, terms).map((part, index) =>
    part.isMatch ? (
      <Text key={index} testID="search-match" style={{ color: colors.accentText }}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}
