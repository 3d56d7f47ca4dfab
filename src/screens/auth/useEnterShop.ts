import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Membership} from '@torit/domain';
import {useSessionController} from '../../context/SessionContext';
import type {AuthStackParamList} from '../../navigation/types';

/** Returns a function that signs in to a business, first asking for the branch if it has several. */
export function useEnterShop(): (token: string, membership: Membership) => Promise<void> {
  const navigation = useNavigation<NativeStackNavigationProp<AuthStackParamList>>();
  const sessionController = useSessionController();
  return async (token, membership) => {
    if (membership.branches.length > 1) {
      navigation.navigate('ChooseBranch', {token, membership});
    } else {
      await sessionController.signIn({token, membership, branchId: membership.branches[0].id});
    }
  };
}
