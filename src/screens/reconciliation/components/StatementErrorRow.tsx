import type {StatementError} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice} from '../../../components';

export function StatementErrorRow({error}: {error: StatementError}): ReactNode {
  const {t} = useTranslation();
  const {code, lineNumber, value} = error;
  const message = t(`reconciliation.errors.${code}`);
  if (lineNumber === null) {
    return <Notice tone="error" message={message} />;
  }
  return (
    <Column accessible>
      <AppText size="small" isBold>
        {t('reconciliation.review.line', {lineNumber, value: value ?? ''})}
      </AppText>
      <AppText size="small" color="errorText">
        {message}
      </AppText>
    </Column>
  );
}
