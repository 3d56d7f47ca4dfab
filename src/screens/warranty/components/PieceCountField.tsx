import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, Row, Stepper} from '../../../components';

interface PieceCountFieldProps {
  value: number;
  maximum: number;
  onChange(value: number): void;
}

/** Renders nothing if there is only one piece to claim. */
export function PieceCountField({value, maximum, onChange}: PieceCountFieldProps): ReactNode {
  const {t} = useTranslation();
  const label = t('warranty.pieces.label');
  return (
    maximum > 1 && (
      <Field label={label} hint={t('warranty.pieces.hint', {maximum})}>
        <Row>
          <Stepper
            label={label}
            value={value}
            minimum={1}
            onChange={pieceCount => onChange(Math.min(pieceCount, maximum))}
          />
        </Row>
      </Field>
    )
  );
}
