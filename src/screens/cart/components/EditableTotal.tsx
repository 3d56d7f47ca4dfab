import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row} from '../../../components';
import type {TextSize} from '../../../theme';

/** A total with the pencil that invites typing an agreed one. */
export function EditableTotal({text, size = 'title'}: {text: string; size?: TextSize}): ReactNode {
  return (
    <Row gap="sm" style={styles.shrinking}>
      <AppText size={size} isBold numberOfLines={1} adjustsFontSizeToFit style={styles.shrinking}>
        {text}
      </AppText>
      <Icon name="pencil" size={16} color="accentText" />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
});
