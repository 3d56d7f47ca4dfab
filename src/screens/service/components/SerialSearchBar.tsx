import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Row, ScanButton, SearchBar} from '../../../components';

interface SerialSearchBarProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

/** A search bar whose text can also be scanned. */
export function SerialSearchBar(props: SerialSearchBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <SearchBar {...props} />
      </Column>
      <ScanButton variant="filled" label={t('common.camera.scan')} onScan={props.onChangeText} />
    </Row>
  );
}
