import {z} from 'zod';
import {TABLE_NAMES} from '../entities/tables';

/** The entities that no device stores. `GET /photos/:photoId` serves the images of `photos`. */
export const SERVER_ENTITY_NAMES = [
  'sellerIdentities',
  'photos',
  'devices',
  'statements',
  'statementRows',
] as const;

export const EXPORT_ENTITY_NAMES = [...TABLE_NAMES, ...SERVER_ENTITY_NAMES] as const;
export type ExportEntityName = (typeof EXPORT_ENTITY_NAMES)[number];

/** The body of `POST /export`. `cursor` is null for the first page of an entity. */
export const exportRequestSchema = z.object({
  entityName: z.enum(EXPORT_ENTITY_NAMES),
  cursor: z.uuid().nullable(),
});
export type ExportRequest = z.output<typeof exportRequestSchema>;

export interface ExportPage {
  records: Record<string, unknown>[];
  /** Null on the last page. */
  nextCursor: string | null;
}
