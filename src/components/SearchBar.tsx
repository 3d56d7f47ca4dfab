import {LIMITS} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox, type InputBoxProps} from './InputBox';
import {Column, Row} from './Layout';

interface SearchBarProps extends InputBoxProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Shows a scan button beside the field. */
  onScanPress?(): void;
}

export function SearchBar({onScanPress, ...inputProps}: SearchBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <InputBox
          role="searchbox"
          aria-label={inputProps.placeholder}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          leading={<Icon name="search-outline" size={20} />}
          trailing={
            inputProps.value !== '' && (
              <IconButton
                icon="close-circle"
                label={t('common.clear')}
                onPress={() => inputProps.onChangeText('')}
              />
            )
          }
          {...inputProps}
        />
      </Column>
      {onScanPress && (
        <IconButton
          icon="barcode-outline"
          variant="filled"
          label={t('common.camera.scan')}
          onPress={onScanPress}
        />
      )}
    </Row>
  );
}
