import {TRADE_IN_GRADES} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Field, OptionCard} from '../../../components';
import {FormPhotoField} from '../../../components/photos';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import type {StepForm} from '../intakeSchemas';
import {StepFrame} from './StepFrame';

interface ConditionStepProps {
  form: StepForm<'condition'>;
  onComplete(): void;
}

export function ConditionStep({form, onComplete}: ConditionStepProps): ReactNode {
  const {t} = useTranslation();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name: 'grade'});
  const submission = useAsyncAction(form.handleSubmit(onComplete));
  const gradeLabel = t('tradeIn.condition.grade');
  return (
    <StepFrame stepName="condition" form={form} submission={submission}>
      <Card>
        <FormPhotoField
          form={form}
          name="photos"
          label={t('tradeIn.condition.photos')}
          hint={t('tradeIn.condition.photosHint')}
        />
      </Card>
      <Field label={gradeLabel} errorMessage={getValidationMessage(fieldState.error)}>
        <Column role="radiogroup" aria-label={gradeLabel} gap="sm">
          {TRADE_IN_GRADES.map(grade => {
            const title = t(`tradeIn.grades.${grade}.title`);
            const description = t(`tradeIn.grades.${grade}.description`);
            return (
              <OptionCard
                key={grade}
                role="radio"
                label={`${title}: ${description}`}
                isSelected={field.value === grade}
                onPress={() => field.onChange(grade)}>
                <AppText isBold>{title}</AppText>
                <AppText size="small" color="textSecondary">
                  {description}
                </AppText>
              </OptionCard>
            );
          })}
        </Column>
      </Field>
    </StepFrame>
  );
}
