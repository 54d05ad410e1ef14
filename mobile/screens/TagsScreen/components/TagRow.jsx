import { formatCount } from '@hopword/core';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RowText } from '../../../components/RowText';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../context/ThemeContext';

export function TagRow({ tag, linkCount, onPress, onManage }) {
  const styles = useStyles(createStyles);
  const countLabel = formatCount(linkCount, 'link');
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Show ${tag.name}, ${countLabel}`}
        onPress={onPress}
        onLongPress={onManage}
        style={[styles.content, !onManage && styles.lastChild]}
      >
        <Icon name="tag-outline" color="accentText" />
        <RowText label={tag.name} numberOfLines={2} />
        <AppText variant="detail" color="secondaryText">
          {countLabel}
        </AppText>
      </Touchable>
      {onManage && (
        <IconButton
          icon="dots-horizontal"
          size="md"
          color="secondaryText"
          label={`Manage tag ${tag.name}`}
          onPress={onManage}
        />
      )}
    </View>
  );
}

const createStyles = ({ card, sizes, spacing }) => ({
  card: { ...card, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.cardPadding,
    paddingVertical: sizes.cardPadding,
  },
  lastChild: { paddingRight: sizes.cardPadding },
});
