import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The label and optional caption that fill the middle of a row. */
export function RowText({ label, caption, color, numberOfLines }) {
  return (
    <View style={styles.container}>
      <AppText variant="strong" color={color} numberOfLines={numberOfLines}>
        {label}
      </AppText>
      {caption && (
        <AppText variant="caption" color="secondaryText" numberOfLines={numberOfLines}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
