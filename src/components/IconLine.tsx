import type {ReactNode} from 'react';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import type {ColorName} from '../theme';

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
