import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardSheet({onDiscard, onCancel}: DiscardSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

/**
 * Asks before the screen is left with unsaved input. Pass `isDirty && !isPending`, so that a save
 * can leave the screen.
 */
export function DiscardGuard({hasUnsavedInput}: {hasUnsavedInput: boolean}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardSheet
        onCancel={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
