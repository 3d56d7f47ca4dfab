import type {OperationType} from '@torit/domain';
import type {Unsubscribe} from '../platform';
import type {StaffAccounts} from './staffAccounts';

/** What the owner is asked to approve. */
export interface ApprovalRequest {
  operationType: OperationType;
  /** The money that the operation pays out or gives up. */
  amountMinor: number | null;
}

export class ApprovalRequiredError extends Error {
  readonly request: ApprovalRequest;

  constructor(request: ApprovalRequest) {
    super(`operationType ${request.operationType} requires an approverId`);
    this.request = request;
  }
}

interface PendingApproval {
  request: ApprovalRequest;
  resolve(approverId: string | null): void;
}

/** Holds the one operation that waits for an owner's PIN. The active staff member does not change. */
export class ApprovalPrompt {
  private readonly accounts: StaffAccounts;
  private readonly listeners = new Set<() => void>();
  private pendingApproval: PendingApproval | null = null;

  constructor(accounts: StaffAccounts) {
    this.accounts = accounts;
    accounts.subscribeToState(() => this.closePrompt());
  }

  readonly getRequest = (): ApprovalRequest | null => this.pendingApproval?.request ?? null;

  readonly subscribeToRequest = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves to the approver's staff id, or to null if the prompt closes without one. */
  requestApproval(request: ApprovalRequest): Promise<string | null> {
    this.closePrompt();
    return new Promise(resolve => this.setPendingApproval({request, resolve}));
  }

  /** Approves the open request if `StaffAccounts.verifyPin` accepts `pin`. */
  async submitPin(approverId: string, pin: string): Promise<boolean> {
    const {pendingApproval} = this;
    const isAccepted = await this.accounts.verifyPin(approverId, pin);
    if (isAccepted && pendingApproval === this.pendingApproval) {
      pendingApproval?.resolve(approverId);
      this.setPendingApproval(null);
    }
    return isAccepted;
  }

  closePrompt(): void {
    this.pendingApproval?.resolve(null);
    this.setPendingApproval(null);
  }

  private setPendingApproval(pendingApproval: PendingApproval | null): void {
    this.pendingApproval = pendingApproval;
    this.listeners.forEach(listener => listener());
  }
}
