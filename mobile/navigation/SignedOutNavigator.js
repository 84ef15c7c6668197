import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInCodeScreen } from '../screens/SignInCodeScreen.js';
import { SignInEmailScreen } from '../screens/SignInEmailScreen.js';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
