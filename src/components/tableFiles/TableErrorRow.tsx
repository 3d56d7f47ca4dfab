import type {TableError} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice} from '..';
import type {tableFile} from '../../i18n/messages';

interface TableErrorRowProps {
  error: TableError<keyof typeof tableFile.en.errors>;
}

export function TableErrorRow({error}: TableErrorRowProps): ReactNode {
  const {t} = useTranslation();
  const {code, rowNumber, value} = error;
  const message = t(`tableFile.errors.${code}`);
  if (rowNumber === null) {
    return <Notice tone="error" message={message} />;
  }
  return (
    <Column accessible>
      <AppText size="small" isBold>
        {t('tableFile.row', {rowNumber, value: value ?? ''})}
      </AppText>
      <AppText size="small" color="errorText">
        {message}
      </AppText>
    </Column>
  );
}
