import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, type Tone} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {IconBox} from './IconBox';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

/** `children`, such as badges, appear below the subtitle. */
interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconBox icon={icon} tone={iconTone} />}
      <Column isFlexible>
        <AppText isBold>{title}</AppText>
        {subtitle ? (
          <AppText size="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children && (
          <Row gap="xs" isWrapping style={styles.children}>
            {children}
          </Row>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

/** A `ListRow` in a card of its own: the standard item of a list. */
export function ListCard(props: ListRowProps): ReactNode {
  return (
    <Card isList>
      <ListRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingVertical: SPACING.sm},
  children: {marginTop: SPACING.xs},
});
