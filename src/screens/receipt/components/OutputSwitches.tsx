import {LANGUAGES, type Language} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row, SegmentedControl} from '../../../components';
import type {DocumentFormat} from '../../../printing/documents/documentLayout';

interface OutputSwitchesProps {
  formats: DocumentFormat[];
  format: DocumentFormat;
  language: Language;
  onFormatChange(format: DocumentFormat): void;
  onLanguageChange(language: Language): void;
}

function OutputSwitchesView({
  formats,
  format,
  language,
  onFormatChange,
  onLanguageChange,
}: OutputSwitchesProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <SegmentedControl
          label={t('receipt.format')}
          options={formats.map(value => ({value, label: t(`receipt.formats.${value}`)}))}
          value={format}
          onChange={onFormatChange}
        />
      </Column>
      <View style={styles.languageSwitch}>
        <SegmentedControl
          label={t('receipt.language')}
          options={LANGUAGES.map(value => ({value, label: t(`receipt.languages.${value}`)}))}
          value={language}
          onChange={onLanguageChange}
        />
      </View>
    </Row>
  );
}

export const OutputSwitches = memo(OutputSwitchesView);

const styles = StyleSheet.create({
  languageSwitch: {minWidth: 112},
});
