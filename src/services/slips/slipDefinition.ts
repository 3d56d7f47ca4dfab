import type {Role} from '@torit/domain';
import type {ParseKeys} from 'i18next';
import type {Orm} from '../../database/shopDatabase';
import type {DeviceTableName} from '../../database/tableNames';
import type {DocumentLocale} from '../../printing/documents/documentText';
import type {SlipBlock} from '../../printing/slip/slip';

export interface SlipContent {
  /** The branch whose address and phone head the slip. */
  branchId: string;
  /** Names the slip on screen and its shared files. */
  identifier: string;
  /** The `yyyy-MM-dd` date that screens show in place of `identifier`. */
  labelDate?: string;
  /** Returns everything below the shop's details, from the title on. */
  buildBlocks(locale: DocumentLocale): SlipBlock[];
}

/** A slip that is not a tax document, and so has no number, no original and no A4 format. */
export interface SlipDefinition {
  screenTitleKey: ParseKeys;
  allowedRoles: Role[];
  /** The tables that `loadContent` reads. A change to one refreshes the preview. */
  tableNames: DeviceTableName[];
  loadContent(orm: Orm, documentId: string): Promise<SlipContent>;
}
