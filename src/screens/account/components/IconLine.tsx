import type {ReactNode} from 'react';
import {AppText, Column, Icon, Row, type IconName} from '../../../components';
import type {ColorName} from '../../../theme';

interface IconLineProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

export function IconLine({icon, iconColor = 'accentText', text}: IconLineProps): ReactNode {
  return (
    <Row gap="md">
      <Icon name={icon} size={20} color={iconColor} />
      <Column isFlexible>
        <AppText size="small">{text}</AppText>
      </Column>
    </Row>
  );
}
