import type {PropsWithChildren, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice, ProgressBar, Screen, SubmitButton} from '../../../components';
import type {AsyncAction} from '../../../hooks/useAsyncAction';
import {STEP_NAMES, type StepForm, type StepName} from '../intakeSchemas';

interface StepFrameProps<Name extends StepName> extends PropsWithChildren {
  stepName: Name;
  form: StepForm<Name>;
  submission: AsyncAction<[]>;
}

export function StepFrame<Name extends StepName>({
  stepName,
  form,
  submission,
  children,
}: StepFrameProps<Name>): ReactNode {
  const {t} = useTranslation();
  const {errors} = useFormState({control: form.control});
  const stepCount = STEP_NAMES.length;
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const progressLabel = t('tradeIn.intake.progress', {stepNumber, stepCount});
  return (
    <Screen
      title={t(`tradeIn.${stepName}.title`)}
      subtitle={progressLabel}
      toolbar={<ProgressBar label={progressLabel} fraction={stepNumber / stepCount} />}
      footer={
        <>
          {/* A photo or choice field cannot take focus, so its error can be out of view. */}
          {Object.keys(errors).length > 0 && (
            <Notice tone="error" message={t('tradeIn.intake.incomplete')} />
          )}
          <SubmitButton
            label={t(stepNumber === stepCount ? 'tradeIn.intake.save' : 'tradeIn.intake.next')}
            action={submission}
          />
        </>
      }>
      {children}
    </Screen>
  );
}
