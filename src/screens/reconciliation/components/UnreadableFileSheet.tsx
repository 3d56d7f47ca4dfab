import type {ReactNode} from 'react';
import {Sheet} from '../../../components';
import type {UnreadableFile} from '../../../services/statementFile.service';
import {StatementErrorRow} from './StatementErrorRow';

interface UnreadableFileSheetProps {
  file: UnreadableFile;
  onClose(): void;
}

export function UnreadableFileSheet({file, onClose}: UnreadableFileSheetProps): ReactNode {
  return (
    <Sheet icon="document-text-outline" title={file.fileName} onClose={onClose}>
      <StatementErrorRow error={file.error} />
    </Sheet>
  );
}
