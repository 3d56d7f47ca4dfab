import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Notice} from '../../../components';
import {isSkipError, type ImportError} from '../../../import/products/importErrors';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 100;

/** One cause with its rows. `errors` is not empty, and all of them have the same code. */
export function ImportErrorsCard({errors}: {errors: ImportError[]}): ReactNode {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = errors.length - visibleCount;
  return (
    <Card>
      <Notice
        tone={isSkipError(errors[0]) ? 'error' : 'warning'}
        message={t(`tableFile.errors.${errors[0].code}`)}
      />
      {errors.slice(0, visibleCount).map(
        ({rowNumber, value}, index) =>
          rowNumber !== null && (
            <AppText key={index} size="small">
              {t('tableFile.row', {rowNumber, value: value ?? ''})}
            </AppText>
          ),
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('productImport.showMore', {hiddenCount})}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
