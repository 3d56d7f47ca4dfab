import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Row, ScanButton, SearchBar} from '..';

interface ScanSearchBarProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Receives a scanned code or the submitted text. By default it becomes the search text. */
  onSubmit?(code: string): void;
}

/** A search bar whose text can also be scanned. */
export function ScanSearchBar({
  placeholder,
  value,
  onChangeText,
  onSubmit = onChangeText,
}: ScanSearchBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <SearchBar
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={event => onSubmit(event.nativeEvent.text)}
        />
      </Column>
      <ScanButton variant="filled" label={t('common.camera.scan')} onScan={onSubmit} />
    </Row>
  );
}
