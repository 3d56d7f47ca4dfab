import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Sheet} from '../../../components';
import {usePreferences} from '../../../context/PreferencesContext';
import {useSession} from '../../../context/SessionContext';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useAccountsState} from '../../../hooks/useAccounts';
import {
  addStaffAccount,
  requestSignInCode,
  verifySignInCode,
  type VerifiedMembership,
} from '../../../session/signIn';
import {CodeSheet} from './CodeSheet';
import {EmailSheet} from './EmailSheet';
import {NewPinSheet} from './NewPinSheet';

type Step =
  | {type: 'activeStaffPin' | 'email' | 'code'}
  | {type: 'notStaff'; isDeactivated: boolean}
  | {type: 'newStaffPin'; verifiedMembership: VerifiedMembership};

interface AddStaffFlowProps {
  initialEmail: string;
  onAdded(): void;
  onClose(): void;
}

/** Signs a staff member in by email code and sets their PIN. It also replaces a forgotten PIN. */
export function AddStaffFlow({initialEmail, onAdded, onClose}: AddStaffFlowProps): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const {language} = usePreferences();
  const {
    staff: activeStaff,
    business: {name: businessName},
  } = useShopProfile();
  const {isShared, staffIds} = useAccountsState();
  const [step, setStep] = useState<Step>({type: isShared ? 'email' : 'activeStaffPin'});
  const [email, setEmail] = useState(initialEmail);

  async function saveActiveStaffPin(pin: string): Promise<void> {
    await session.accounts.setPin(pin);
    setStep({type: 'email'});
  }

  async function requestCode(enteredEmail: string): Promise<void> {
    await requestSignInCode(session.platform, {email: enteredEmail, language});
    setEmail(enteredEmail);
    setStep({type: 'code'});
  }

  async function addAccount(
    verifiedMembership: VerifiedMembership,
    pin: string | null,
  ): Promise<void> {
    await addStaffAccount(session, verifiedMembership, pin);
    onAdded();
  }

  async function verifyCode(code: string): Promise<void> {
    const {token, memberships, deactivatedBusinessNames} = await verifySignInCode(
      session.platform,
      {email, code},
    );
    const membership = memberships.find(({business}) => business.id === session.businessId);
    if (!membership) {
      setStep({type: 'notStaff', isDeactivated: deactivatedBusinessNames.includes(businessName)});
    } else if (staffIds.every(staffId => staffId === membership.staff.id)) {
      await addAccount({token, membership}, null);
    } else {
      setStep({type: 'newStaffPin', verifiedMembership: {token, membership}});
    }
  }

  switch (step.type) {
    case 'activeStaffPin':
      return (
        <NewPinSheet
          staffName={activeStaff.name}
          prompt={t('pin.firstHint')}
          onSubmit={saveActiveStaffPin}
          onClose={onClose}
        />
      );
    case 'email':
      return <EmailSheet initialEmail={email} onSubmit={requestCode} onClose={onClose} />;
    case 'code':
      return (
        <CodeSheet
          email={email}
          onSubmit={verifyCode}
          onResend={() => requestCode(email)}
          onClose={onClose}
        />
      );
    case 'notStaff':
      return (
        <Sheet title={t('pin.addPerson')} subtitle={email} onClose={onClose}>
          <Notice
            tone="warning"
            message={step.isDeactivated ? t('auth.deactivated', {businessName}) : t('pin.notStaff')}
          />
        </Sheet>
      );
    case 'newStaffPin':
      return (
        <NewPinSheet
          staffName={step.verifiedMembership.membership.staff.name}
          prompt={t('pin.newHint')}
          onSubmit={pin => addAccount(step.verifiedMembership, pin)}
          onClose={onClose}
        />
      );
  }
}
