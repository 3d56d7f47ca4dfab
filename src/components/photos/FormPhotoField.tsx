import {generateId, LIMITS} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import type {PhotoDraft} from '../../services/photo.service';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Field, type FieldProps} from '../Field';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {PhotoCaptureModal} from './PhotoCaptureModal';
import {PhotoTile} from './PhotoTile';
import {RemovablePhoto} from './RemovablePhoto';

interface FormPhotoFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'errorMessage'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, PhotoDraft[]>;
  maxCount?: number;
}

/** Takes, shows and removes the photos in a `photoDraftsSchema` value of a react-hook-form form. */
export function FormPhotoField<Values extends FieldValues, Output>({
  form,
  name,
  maxCount = LIMITS.photoCount,
  ...fieldProps
}: FormPhotoFieldProps<Values, Output>): ReactNode {
  const {t} = useTranslation();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name});
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const drafts: PhotoDraft[] = field.value;
  const countMessage = t('photos.photoCount', {photoCount: drafts.length, maxCount});
  const isFull = drafts.length >= maxCount;
  const allowsSeveral = maxCount > 1;
  const closeCamera = (): void => setIsCameraOpen(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addPhoto(jpegBase64: string): void {
    const nextDrafts = [...drafts, {id: generateId(), jpegBase64}];
    field.onChange(nextDrafts);
    setIsCameraOpen(nextDrafts.length < maxCount);
  }

  return (
    <Field
      {...fieldProps}
      hint={isFull && allowsSeveral ? countMessage : fieldProps.hint}
      errorMessage={getValidationMessage(fieldState.error)}>
      <Row gap="sm" isWrapping style={styles.tiles}>
        {drafts.map((draft, index) => (
          <RemovablePhoto
            key={draft.id}
            draft={draft}
            label={allowsSeveral ? t('photos.photoLabel', {position: index + 1}) : fieldProps.label}
            onRemove={() => field.onChange(drafts.filter(({id}) => id !== draft.id))}
          />
        ))}
        {!isFull && (
          <PhotoTile label={t('photos.addPhotoTo', {label: fieldProps.label})} onPress={openCamera}>
            <Icon name="camera-outline" size={26} color="accentText" />
            <AppText size="caption" isBold color="accentText" align="center">
              {t('photos.addPhoto')}
            </AppText>
          </PhotoTile>
        )}
      </Row>
      {isCameraOpen && (
        <PhotoCaptureModal title={fieldProps.label} onCapture={addPhoto} onClose={closeCamera}>
          {allowsSeveral && (
            <Row gap="md">
              <Column isFlexible>
                <AppText aria-live="polite" isBold>
                  {countMessage}
                </AppText>
              </Column>
              <Button variant="secondary" label={t('common.done')} onPress={closeCamera} />
            </Row>
          )}
        </PhotoCaptureModal>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'flex-start'},
});
