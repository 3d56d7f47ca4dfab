import {
  amountSchema,
  createMoneyInputSchema,
  createOptionalInputSchema,
  noteSchema,
  createIssueParams,
  type DayClose,
} from '@torit/domain';
import {z} from 'zod';
import type {CloseRequest} from '../../services/drawer.service';

type CloseFields = Omit<CloseRequest, 'isRecount'>;
type CloseFormValues = Record<keyof CloseFields, string>;

export const EMPTY_CLOSE_FORM: CloseFormValues = {
  openingMinor: '',
  countedMinor: '',
  retainedMinor: '',
  note: '',
};

const amountInputSchema = createMoneyInputSchema(amountSchema);

/** The opening cash is entered only if there is no `previousClose`. */
export function createCloseFormSchema(
  previousClose: DayClose | null,
): z.ZodType<CloseFields, CloseFormValues> {
  return z
    .object({
      openingMinor: previousClose
        ? z.string().transform(() => previousClose.retainedMinor)
        : amountInputSchema,
      countedMinor: amountInputSchema,
      retainedMinor: amountInputSchema,
      note: createOptionalInputSchema(noteSchema),
    })
    .refine(({countedMinor, retainedMinor}) => retainedMinor <= countedMinor, {
      ...createIssueParams('retained_exceeds_counted'),
      path: ['retainedMinor'],
      when: ({issues}) => issues.length === 0,
    });
}
