import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, IconLine} from '../../../components';
import {SECTION_NAMES} from '../../../export/nbr/worksheet';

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
