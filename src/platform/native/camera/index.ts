import {Platform} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';
import type {Camera} from '../../camera';
import {AndroidScannerView} from './AndroidScannerView';
import {IosScannerView} from './IosScannerView';
import {PhotoView} from './PhotoView';

export const camera: Camera = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  hasPermission: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  ScannerView: Platform.OS === 'android' ? AndroidScannerView : IosScannerView,
  PhotoView,
};
