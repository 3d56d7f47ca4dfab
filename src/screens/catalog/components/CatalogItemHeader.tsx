import type {CatalogItem} from '@torit/domain';
import type {ReactNode} from 'react';
import {AppText, Column, Row} from '../../../components';
import {CatalogPicture} from '../../products/components/CatalogPicture';
import {formatCatalogName} from '../catalogModels';

export function CatalogItemHeader({
  item,
  subtitle,
}: {
  item: CatalogItem;
  subtitle: string;
}): ReactNode {
  return (
    <Row gap="md">
      <CatalogPicture photoUrl={item.photoUrls.at(0)} category={item.category} size={56} />
      <Column isFlexible>
        <AppText role="heading" size="heading" isBold>
          {formatCatalogName(item)}
        </AppText>
        <AppText size="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
