import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { SheetPresenceProvider } from '../context/SheetPresenceContext';
import { AccountScreen } from '../screens/AccountScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { ClassificationFormScreen } from '../screens/ClassificationFormScreen';
import { CreateWorkspaceScreen } from '../screens/CreateWorkspaceScreen';
import { EditNameScreen } from '../screens/EditNameScreen';
import { InviteMembersScreen } from '../screens/InviteMembersScreen';
import { LinkDetailsScreen } from '../screens/LinkDetailsScreen';
import { LinkFormScreen } from '../screens/LinkFormScreen';
import { RenameWorkspaceScreen } from '../screens/RenameWorkspaceScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { ShareInScreen } from '../screens/ShareInScreen';
import { useIncomingShares } from '../screens/ShareInScreen/hooks/useIncomingShares';
import { TagFormScreen } from '../screens/TagFormScreen';
import { TagLinksScreen } from '../screens/TagLinksScreen';
import { WorkspacePickerScreen } from '../screens/WorkspacePickerScreen';
import { WorkspaceSettingsScreen } from '../screens/WorkspaceSettingsScreen';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useDeepLinkNavigation } from './useDeepLinkNavigation';

const Stack = createNativeStackNavigator();

function ExternalRequestHandler({ deepLink, onDeepLinkHandled }) {
  useDeepLinkNavigation(deepLink, onDeepLinkHandled);
  useIncomingShares();
  return null;
}

/** The screens of a signed-in user. Without a workspace, it starts at the picker. */
export function AccountNavigator({ hasWorkspace, ...deepLinkProps }) {
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <SheetPresenceProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {hasWorkspace && (
              <Stack.Group>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen
                  name="Search"
                  component={SearchScreen}
                  options={{ animation: 'fade' }}
                />
                <Stack.Screen name="LinkDetails" component={LinkDetailsScreen} />
                <Stack.Screen name="LinkForm" component={LinkFormScreen} />
                <Stack.Screen name="ShareIn" component={ShareInScreen} />
                <Stack.Screen name="TagLinks" component={TagLinksScreen} />
                <Stack.Screen name="TagForm" component={TagFormScreen} />
                <Stack.Screen name="ClassificationForm" component={ClassificationFormScreen} />
                <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />
                <Stack.Screen name="RenameWorkspace" component={RenameWorkspaceScreen} />
                <Stack.Screen name="InviteMembers" component={InviteMembersScreen} />
              </Stack.Group>
            )}
            <Stack.Screen name="WorkspacePicker" component={WorkspacePickerScreen} />
            <Stack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="EditName" component={EditNameScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          </Stack.Navigator>
        </SheetPresenceProvider>
        {hasWorkspace && isReady && <ExternalRequestHandler {...deepLinkProps} />}
      </BottomSheetModalProvider>
    </ThemedNavigationContainer>
  );
}
