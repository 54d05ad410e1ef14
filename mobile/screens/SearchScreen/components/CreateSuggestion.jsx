import { useAccess, useLibraryState } from '@hopword/client/react';
import { canCreateLink } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/AppText';
import { CardRow } from '../../../components/CardRow';
import { Icon } from '../../../components/Icon';

export function CreateSuggestion({ keyword }) {
  const navigation = useNavigation();
  const access = useAccess();
  const isReady = useLibraryState((state) => state.status === 'ready');
  if (!isReady || !canCreateLink(access)) return null;
  return (
    <CardRow
      requiresConnection
      onPress={() => navigation.push('LinkForm', { initialValues: { keyword } })}
    >
      <Icon name="plus" color="accentText" />
      <AppText variant="strong" color="accentText">{`Create go/${keyword}?`}</AppText>
    </CardRow>
  );
}
