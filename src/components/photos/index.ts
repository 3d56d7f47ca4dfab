export * from './FormPhotoField';
export * from './PhotoGallery';
export * from './StoredPhoto';
