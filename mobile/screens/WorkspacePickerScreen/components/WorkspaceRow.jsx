import { ROLE_LABELS } from '@hopword/core';
import { CardRow } from '../../../components/CardRow';
import { Icon } from '../../../components/Icon';
import { LetterTile } from '../../../components/LetterTile';
import { RowText } from '../../../components/RowText';

export function WorkspaceRow({ workspace, isActive, onPress }) {
  return (
    <CardRow aria-label={`Open ${workspace.name}`} aria-selected={isActive} onPress={onPress}>
      <LetterTile text={workspace.name} />
      <RowText label={workspace.name} caption={ROLE_LABELS[workspace.role]} numberOfLines={2} />
      <Icon
        name={isActive ? 'check-circle' : 'chevron-right'}
        color={isActive ? 'accentText' : 'secondaryText'}
      />
    </CardRow>
  );
}
