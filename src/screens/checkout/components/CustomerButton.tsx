import type {Customer} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Icon, Touchable} from '../../../components';
import {createStylesHook, MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {CustomerBalance} from '../../customers/components/CustomerBalance';
import {CustomerSheet} from '../../customers/components/CustomerSheet';

interface CustomerButtonProps {
  customer: Customer | null;
  isCompact: boolean;
}

/** Names the sale's customer and opens the picker. */
export function CustomerButton({customer, isCompact}: CustomerButtonProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, isCompact && styles.compactButton]}>
        <Icon
          name={customer ? 'person-outline' : 'person-add-outline'}
          size={20}
          color="accentText"
        />
        <Column isFlexible>
          <AppText size={isCompact ? 'small' : 'body'} isBold numberOfLines={2}>
            {customer?.name ?? t('customers.add')}
          </AppText>
          {customer && <CustomerBalance customerId={customer.id} />}
        </Column>
        {!isCompact && <Icon name="chevron-forward" size={20} />}
      </Touchable>
      {isSheetOpen && <CustomerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    backgroundColor: colors.surfaceVariant,
  },
  compactButton: {flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.sm},
}));
