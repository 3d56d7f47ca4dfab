import {formatAmount, parsePhone} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Notice, Row, Statistic} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {CustomerDetail} from '../../../services/customerDetail.service';

interface ContactButtonsProps {
  name: string;
  phone: string;
  balanceMinor: number;
}

function ContactButtons({name, phone, balanceMinor}: ContactButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const platform = usePlatform();
  const {business} = useShopProfile();
  const [isAppMissing, setIsAppMissing] = useState(false);
  const amount = formatAmount(balanceMinor, language);
  const reminderText = t('customers.reminderText', {name, shopName: business.name, amount});
  const isMobile = parsePhone(phone) !== null;
  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('customers.call')}
          onPress={async () => setIsAppMissing(!(await platform.dialPhone(phone)))}
        />
        {isMobile && balanceMinor > 0 && (
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('customers.remind')}
            onPress={async () => setIsAppMissing(!(await platform.composeSms(phone, reminderText)))}
          />
        )}
      </Row>
      {isAppMissing && <Notice tone="error" message={t('customers.noApp')} />}
    </>
  );
}

export function CustomerSummaryCard({detail}: {detail: CustomerDetail}): ReactNode {
  const {name, phone, address} = detail.customer;
  const {t} = useTranslation();
  const {formatMoney, formatPhone} = useFormatters();
  const contactText = joinDetails(phone && formatPhone(phone), address);
  return (
    <Card>
      <Statistic
        label={t('customers.balance')}
        value={formatMoney(detail.balanceMinor)}
        valueSize="title"
      />
      {contactText !== '' && (
        <AppText selectable size="small" color="textSecondary">
          {contactText}
        </AppText>
      )}
      {phone !== null && (
        <ContactButtons name={name} phone={phone} balanceMinor={detail.balanceMinor} />
      )}
    </Card>
  );
}
