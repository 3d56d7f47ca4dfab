import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../Layout';
import {StoredPhoto} from './StoredPhoto';

export function PhotoGallery({photoIds}: {photoIds: string[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      {photoIds.map((photoId, index) => (
        <StoredPhoto
          key={photoId}
          photoId={photoId}
          label={t('photos.photoLabel', {position: index + 1})}
        />
      ))}
    </Row>
  );
}
