import {hasRole} from '@torit/domain';
import {useState, useSyncExternalStore, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Notice, Sheet} from '../../components';
import {TopmostModalScope} from '../../components/AppModal';
import {useSession} from '../../context/SessionContext';
import {useSignedInStaff} from '../../hooks/useAccounts';
import {useFormatters} from '../../hooks/useFormatters';
import {joinDetails} from '../../i18n/joinDetails';
import {PinCheck} from './components/PinCheck';

/** Asks for an owner's PIN, above any screen or sheet, while an operation waits for one. */
export function ApprovalSheet(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {approvalPrompt} = useSession();
  const request = useSyncExternalStore(
    approvalPrompt.subscribeToRequest,
    approvalPrompt.getRequest,
  );
  const owners = useSignedInStaff()?.filter(staff => hasRole(staff.roles, 'owner'));
  const [selectedOwnerId, setSelectedOwnerId] = useState<string>();
  if (!request || !owners) {
    return null;
  }

  const {operationType, amountMinor} = request;
  const owner = owners.find(({id}) => id === selectedOwnerId) ?? owners.at(0);
  return (
    <TopmostModalScope>
      <Sheet
        icon="shield-checkmark-outline"
        title={t('pin.approval.title')}
        subtitle={joinDetails(
          t(
            operationType === 'sale.create'
              ? 'pin.approval.reduction'
              : `sync.operation.${operationType}`,
          ),
          amountMinor !== null && formatMoney(amountMinor),
        )}
        onClose={() => approvalPrompt.closePrompt()}>
        {owner && owners.length > 1 && (
          <ChipGroup
            isScrollable
            label={t('pin.approval.owner')}
            options={owners.map(({id, name}) => ({value: id, label: name}))}
            value={owner.id}
            onChange={setSelectedOwnerId}
          />
        )}
        {owner ? (
          <PinCheck
            key={owner.id}
            staffId={owner.id}
            prompt={t('pin.approval.enter', {name: owner.name})}
            onSubmit={pin => approvalPrompt.submitPin(owner.id, pin)}
          />
        ) : (
          <Notice tone="warning" message={t('pin.approval.noOwner')} />
        )}
      </Sheet>
    </TopmostModalScope>
  );
}
