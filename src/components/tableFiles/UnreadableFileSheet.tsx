import type {ReactNode} from 'react';
import {Sheet} from '..';
import type {UnreadableFile} from '../../import/readTableFile';
import {TableErrorRow} from './TableErrorRow';

interface UnreadableFileSheetProps {
  file: UnreadableFile;
  onClose(): void;
}

export function UnreadableFileSheet({file, onClose}: UnreadableFileSheetProps): ReactNode {
  return (
    <Sheet icon="document-text-outline" title={file.fileName} onClose={onClose}>
      <TableErrorRow error={file.error} />
    </Sheet>
  );
}
