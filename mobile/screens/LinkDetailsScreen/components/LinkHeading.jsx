import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip, ChipGroup } from '../../../components/Chip';
import { KeywordText } from '../../../components/KeywordText';
import { LinkTile } from '../../../components/LinkTile';
import { useStyles } from '../../../context/ThemeContext';

export function LinkHeading({ link, tags }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.heading}>
      <LinkTile link={link} isLarge />
      <KeywordText variant="title" role="heading" keyword={link.keyword} style={styles.keyword} />
      <AppText variant="subheading">{link.title}</AppText>
      {link.description && (
        <AppText color="secondaryText" selectable>
          {link.description}
        </AppText>
      )}
      <ChipGroup>
        {link.pinned && <Chip variant="selected" icon="pin" label="Pinned" />}
        {link.locked && <Chip variant="selected" icon="lock" label="Locked" />}
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            aria-label={`Show links tagged ${tag.name}`}
            onPress={() => navigation.push('TagLinks', { tagId: tag.id })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing.xs, marginBottom: -spacing.xs },
  keyword: { marginTop: spacing.sm },
});
