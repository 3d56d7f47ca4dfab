import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {IconButton} from './IconButton';
import {ScannerModal} from './ScannerModal';

interface ScanButtonProps {
  label: string;
  variant?: 'plain' | 'filled';
  onScan(code: string): void;
}

/** Opens the scanner and closes it after one code. */
export function ScanButton({label, variant, onScan}: ScanButtonProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant={variant}
        label={label}
        onPress={() => {
          Keyboard.dismiss();
          setIsScanning(true);
        }}
      />
      {isScanning && (
        <ScannerModal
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
