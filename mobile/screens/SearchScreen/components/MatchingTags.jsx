import { useTagCounts } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';

const MAX_VISIBLE_TAGS = 12;

export function MatchingTags({ tags }) {
  const navigation = useNavigation();
  const linkCounts = useTagCounts();
  return (
    <View>
      <SectionLabel>Tags</SectionLabel>
      <ChipGroup>
        {tags.slice(0, MAX_VISIBLE_TAGS).map((tag) => (
          <Chip
            key={tag.id}
            label={`${tag.name} · ${linkCounts.get(tag.id) ?? 0}`}
            aria-label={`Show links tagged ${tag.name}`}
            onPress={() => navigation.push('TagLinks', { tagId: tag.id })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
