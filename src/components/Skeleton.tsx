import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook, RADII} from '../theme';
import {Card} from './Card';
import {Column, Row} from './Layout';

export function Skeleton({rowCount = 4}: {rowCount?: number}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap="md">
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.icon]} />
            <Column isFlexible gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  block: {borderRadius: RADII.field, backgroundColor: colors.surfaceVariant},
  icon: {width: 40, height: 40},
  title: {width: '70%', height: 14},
  subtitle: {width: '40%', height: 12},
}));
