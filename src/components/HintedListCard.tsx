import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface HintedListCardProps extends PropsWithChildren {
  title: string;
  hint: string;
}

export function HintedListCard({title, hint, children}: HintedListCardProps): ReactNode {
  return (
    <Card
      isList
      title={title}
      footer={
        <AppText size="small" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      }>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {paddingVertical: SPACING.sm},
});
