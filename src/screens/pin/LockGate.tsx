import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AreModalsHiddenContext} from '../../components/AppModal';
import {ActivityContext} from '../../context/ActivityContext';
import {useHasRole} from '../../context/ShopProfileContext';
import {useAccountsState} from '../../hooks/useAccounts';
import {LockScreen} from './LockScreen';
import {useIdleLock} from './useIdleLock';

/** Hides `children` while the device is locked. They stay mounted, so that typed text is kept. */
export function LockGate({children}: PropsWithChildren): ReactNode {
  const {isShared, isLocked} = useAccountsState();
  const isOwner = useHasRole('owner');
  const recordActivity = useIdleLock(isOwner && isShared && !isLocked);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={() => {
          recordActivity();
          return false;
        }}
        style={[styles.content, isLocked && styles.hidden]}>
        <ActivityContext value={recordActivity}>
          <AreModalsHiddenContext value={isLocked}>{children}</AreModalsHiddenContext>
        </ActivityContext>
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
