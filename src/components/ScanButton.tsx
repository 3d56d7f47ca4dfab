import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {IconButton} from './IconButton';
import {ScannerModal} from './ScannerModal';
import type {ScanMode} from '../platform/camera';

interface ScanButtonProps {
  label: string;
  scanMode?: ScanMode;
  variant?: 'plain' | 'filled';
  onScan(code: string): void;
}

/** Opens the scanner and closes it after one code. */
export function ScanButton({label, scanMode, variant, onScan}: ScanButtonProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <IconButton
        icon={scanMode === 'qr' ? 'qr-code-outline' : 'barcode-outline'}
        variant={variant}
        label={label}
        onPress={() => {
          Keyboard.dismiss();
          setIsScanning(true);
        }}
      />
      {isScanning && (
        <ScannerModal
          scanMode={scanMode}
          onClose={() => setIsScanning(false)}
          onScan={code => {
            setIsScanning(false);
            onScan(code);
          }}
        />
      )}
    </>
  );
}
