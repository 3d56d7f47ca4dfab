/** An owner's consent, given by PIN, to one operation of another staff member. */
export interface Approval {
  /** The operation id. */
  id: string;
  operationType: string;
  /** The sale or other record that the operation concerned. */
  referenceId: string | null;
  staffId: string;
  approverId: string;
  createdAt: string;
}
