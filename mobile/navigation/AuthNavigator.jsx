import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ConfirmEmailScreen } from '../screens/ConfirmEmailScreen';
import { CreateAccountScreen } from '../screens/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { ServerScreen } from '../screens/ServerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function AuthNavigator({ email }) {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{ email }} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="Server" component={ServerScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
