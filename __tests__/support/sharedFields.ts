/** The synced fields that every role may read. Any other belongs in `FIELD_GROUP_DEFINITIONS`. */
const FIELD_NAMES_BY_TABLE = {
  businesses: `id name slug bin tin language receiptFooter reductionLimitPct
    requiresReductionApproval createdAt`,
  branches: 'id name code address phone walletQrPayload walletBQrPayload',
  staff: 'id name email roles active',
  customers: 'id name phone address bin mergedIntoId',
  products: `id catalogItemId nameBn nameEn category brand model variant barcode serialized
    isService sellUnit packSize priceMinor alternateUnitPriceMinor vatRatePct warrantyMonths
    warrantyTermsText lowStockThreshold specs photoUrls photoIds isArchived`,
  stockUnits: `id productId branchId serial secondarySerial status source supplier
    resalePriceMinor resaleWarrantyMonths receivedAt currentSaleId currentSaleLineId
    warrantyUntil`,
  unitEvents: 'id stockUnitId eventIndex eventType referenceId note staffId createdAt',
  bulkStocks: 'id productId branchId qty countedAt',
  stockMovements: `id productId branchId movementType pieceDelta referenceId note
    countedPieceCount staffId createdAt`,
  stockTransfers: 'id sourceBranchId targetBranchId items staffId createdAt',
  deliveryTotals: 'id pieceCount',
  priceChanges: 'id productId sellUnit previousPriceMinor priceMinor staffId createdAt',
  editTimes: 'id timesByFieldName',
  sales: `id branchId staffId fiscalYear seq receiptNo provisionalNo seller customerId
    customerName customerPhone customerAddress customerBin subtotalMinor discountMinor vatMinor
    totalMinor cashTenderedMinor createdAt saleDate syncState conflictReason voided voidReason
    corrections`,
  saleLines: `id saleId lineIndex productId isService nameBn nameEn brand variant stockUnitId
    serial secondarySerial isUsed sellUnit piecesPerUnit qty returnedQty listPriceMinor
    unitPriceMinor discountMinor totalMinor vatRatePct vatMinor warrantyUntil warrantyTermsText
    hasConflict claimId`,
  emiTenures: 'id months markupPct isArchived',
  emiPlans: `id planType saleId customerId months markupPct downMinor isCancelled balanceMinor
    nextDueDate createdAt`,
  instalments: 'id emiPlanId instalmentIndex dueDate amountMinor',
  payments: `id paymentType referenceId saleId collectionId creditId reversedPaymentId
    paymentIndex branchId staffId method amountMinor trxId note createdAt paymentDate reconciled
    hasConflict`,
  creditNotes: `id saleId branchId staffId fiscalYear seq creditNoteNo provisionalNo seller reason
    totalMinor vatMinor createdAt issueDate`,
  creditNoteLines: 'id creditNoteId saleLineId qty isFaulty totalMinor vatMinor',
  dayCloses: `id branchId staffId previousCloseId isRecount openingMinor expectedMinor saleCount
    countedMinor retainedMinor note createdAt closeDate`,
  rmaClaims: `id stockUnitId saleId branchId fault photoIds status history isPaidRepair
    replacementUnitId createdAt saleLineId pieceCount deviceName deviceSerial customerName
    customerPhone chargeMinor chargeSaleIds`,
  tradeIns: `id stockUnitId branchId staffId phoneVerified photoIds grade payoutMethod createdAt
    tradeInDate productId resalePriceMinor resaleWarrantyMonths`,
  flaggedOperations: `id operationType reason detail amountMinor items referenceId staffId
    createdAt isReviewed`,
  approvals: 'id operationType referenceId staffId approverId createdAt',
};

export const SHARED_FIELDS = Object.entries(FIELD_NAMES_BY_TABLE).flatMap(([tableName, text]) =>
  text.split(/\s+/).map(fieldName => `${tableName}.${fieldName}`),
);
