import {useState, type ComponentProps, type ReactNode} from 'react';
import {DiscardSheet} from './DiscardGuard';
import {Sheet} from './Sheet';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  hasUnsavedInput: boolean;
}

/** A `Sheet` that asks before it closes with unsaved input. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedInput ? () => setIsDiscardOpen(true) : onClose}>
      {children}
      {isDiscardOpen && (
        <DiscardSheet onDiscard={onClose} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </Sheet>
  );
}
