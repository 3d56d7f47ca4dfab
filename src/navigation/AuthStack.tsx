import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import type {SignOutReason} from '../features/sessionController';
import {ChooseBranchScreen} from '../screens/auth/ChooseBranchScreen';
import {ChooseShopScreen} from '../screens/auth/ChooseShopScreen';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {VerifyCodeScreen} from '../screens/auth/VerifyCodeScreen';
import {ThemedNavigationContainer} from './components/ThemedNavigationContainer';
import type {AuthStackParamList} from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthStack({signOutReason}: {signOutReason: SignOutReason | null}): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="SignIn">
          {props => <SignInScreen {...props} signOutReason={signOutReason} />}
        </Stack.Screen>
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="ChooseShop" component={ChooseShopScreen} />
        <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
        <Stack.Screen name="ChooseBranch" component={ChooseBranchScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
