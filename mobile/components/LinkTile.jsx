import { getFaviconUrl } from '@hopword/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { LetterTile } from './LetterTile';

/** The link's favicon, from its own origin, which covers the letter tile once it has loaded. */
export function LinkTile({ link, isLarge }) {
  const styles = useStyles(createStyles);
  const faviconUrl = getFaviconUrl(link.url);
  // FlashList recycles rows, so the state names the URL that it is about.
  const [loadedUrl, setLoadedUrl] = useState(null);

  return (
    <LetterTile text={link.keyword} isLarge={isLarge}>
      {faviconUrl && (
        <View
          style={[StyleSheet.absoluteFill, styles.frame, loadedUrl === faviconUrl && styles.loaded]}
        >
          <Image
            testID="favicon"
            source={{ uri: faviconUrl }}
            recyclingKey={faviconUrl}
            cachePolicy="memory-disk"
            contentFit="contain"
            onLoad={() => setLoadedUrl(faviconUrl)}
            style={styles.favicon}
          />
        </View>
      )}
    </LetterTile>
  );
}

const createStyles = ({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  loaded: { backgroundColor: colors.faviconBackground },
  favicon: { width: '66%', height: '66%' },
});
