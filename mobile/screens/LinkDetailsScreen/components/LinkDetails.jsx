import { useLinkDetails } from '@hopword/client/react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useStyles } from '../../../context/ThemeContext';
import { useLinkMenu } from '../../../hooks/useLinkMenu';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { LinkHeading } from './LinkHeading';
import { LinkProperties } from './LinkProperties';
import { ManagementButtons } from './ManagementButtons';

export function LinkDetails({ link }) {
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();
  const getMenu = useLinkMenu();
  const { aliasResolution, tags, isFavorite } = useLinkDetails(link);
  const actions = Object.fromEntries(
    getMenu(link, isFavorite).map((action) => [action.name, action]),
  );

  return (
    <Screen>
      <NavigationBar>
        <IconButton
          icon="content-copy"
          size="md"
          label={actions.copy.label}
          onPress={actions.copy.onPress}
        />
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'accentText' : 'primaryText'}
          label={actions.favorite.label}
          requiresConnection
          onPress={actions.favorite.onPress}
        />
      </NavigationBar>
      <OfflineBanner />
      <ScrollContent>
        <LinkHeading link={link} tags={tags} />
        <View style={styles.buttons}>
          <Button
            icon="open-in-new"
            label="Open"
            onPress={() => openLink(link.keyword)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon={actions.share.icon}
            label="Share"
            onPress={actions.share.onPress}
            style={styles.button}
          />
        </View>
        <LinkProperties link={link} aliasResolution={aliasResolution} />
        <ManagementButtons actions={actions} />
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
