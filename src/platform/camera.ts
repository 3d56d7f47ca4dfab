import type {ComponentType, Ref} from 'react';

export type ScanMode = 'barcode' | 'qr';

/** A rectangle at the centre of the scanner view. */
export interface ScanRegion {
  /** The region's width as a fraction of the view's shorter side. */
  widthFraction: number;
  /** Width divided by height. */
  aspectRatio: number;
}

/** The barcode region is narrow because a phone's box stacks several barcodes. */
export const SCAN_REGIONS: Record<ScanMode, ScanRegion> = {
  barcode: {widthFraction: 0.88, aspectRatio: 5},
  qr: {widthFraction: 0.7, aspectRatio: 1},
};

export interface ScannerViewProps {
  scanMode: ScanMode;
  isTorchOn: boolean;
  /** Called for each read inside the scan region, so repeatedly while a code stays in view. */
  onCodeRead(code: string): void;
  onError(error: Error): void;
}

export interface PhotoViewHandle {
  /** Returns a downscaled, upright JPEG in base64 and leaves no file behind. */
  capturePhoto(): Promise<string>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  onError(error: Error): void;
}

/** Both views fill their parent, draw no controls, and need a granted permission. */
export interface Camera {
  /** Prompts if the system still allows it, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns whether access is granted, without prompting. */
  hasPermission(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
