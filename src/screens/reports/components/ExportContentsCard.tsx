import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card} from '../../../components';
import {SECTION_NAMES} from '../../../reports/nbr/worksheet';
import {IconLine} from '../../account/components/IconLine';

export function ExportContentsCard(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card title={t('reports.nbr.contentsTitle')}>
      {SECTION_NAMES.map(sectionName => (
        <IconLine
          key={sectionName}
          icon="document-text-outline"
          text={t(`reports.worksheet.sections.${sectionName}`)}
        />
      ))}
      <AppText size="small" color="textSecondary">
        {t('reports.nbr.contentsHint')}
      </AppText>
    </Card>
  );
}
