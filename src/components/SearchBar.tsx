import {LIMITS} from '@torit/domain';
import {memo, useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox, type InputBoxProps} from './InputBox';
import {Column, Row} from './Layout';

// A keystroke re-renders the field, but not its icon or buttons.
const MemoizedIconButton = memo(IconButton);
const SEARCH_ICON = <Icon name="search-outline" size={20} />;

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
  const {onChangeText} = inputProps;
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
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
          leading={SEARCH_ICON}
          trailing={
            inputProps.value !== '' && (
              <MemoizedIconButton
                icon="close-circle"
                label={t('common.clear')}
                onPress={clearText}
              />
            )
          }
          {...inputProps}
        />
      </Column>
      {onScanPress && (
        <MemoizedIconButton
          icon="barcode-outline"
          variant="filled"
          label={t('common.camera.scan')}
          onPress={onScanPress}
        />
      )}
    </Row>
  );
}
