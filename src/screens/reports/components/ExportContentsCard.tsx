import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Icon, Row} from '../../../components';
import {SECTION_NAMES} from '../../../reports/nbr/worksheet';

export function ExportContentsCard(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card title={t('reports.nbr.contentsTitle')}>
      {SECTION_NAMES.map(sectionName => (
        <Row key={sectionName} gap="sm">
          <Icon name="document-text-outline" size={18} color="accentText" />
          <Column isFlexible>
            <AppText size="small">{t(`reports.worksheet.sections.${sectionName}`)}</AppText>
          </Column>
        </Row>
      ))}
      <AppText size="small" color="textSecondary">
        {t('reports.nbr.contentsHint')}
      </AppText>
    </Card>
  );
}
