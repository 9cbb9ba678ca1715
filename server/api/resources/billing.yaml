paths:
  /billable-jobs:
    get:
      operationId: listBillableJobs
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - {
            name: defaultBillingType,
            in: query,
            schema: { $ref: '#/components/schemas/BillingType' },
          }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'Ready to bill, by closing time.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillableJobPage' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{id}/billing:
    get:
      operationId: getJobBilling
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: "The job's invoices, non-billable work and unbilled work."
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobBilling' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{id}/report:
    get:
      operationId: downloadServiceReport
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [job_not_billable, customer_required, damage_decision_required]
    BillingType: { type: string, enum: [customer, internal, warranty] }
    NonBillableType: { type: string, enum: [internal, warranty] }
    BillableReason:
      { type: string, enum: [completed, cancelled, late_entries, reopened, invoice_voided] }
    DamageDecision:
      description: 'What the customer pays for flagged damage. The repair is the labor and parts, and the amount is `damageAmountCents`.'
      type: string
      enum: [waived, repair_only, amount_only, repair_and_amount]
    PositiveCents: { type: integer, format: int64, minimum: 1, maximum: 9999999999 }
    BillableJob:
      description: 'A closed job that needs a billing decision. Minutes, parts and the estimate cover only its unbilled work, and the estimate excludes tax and unpriced items.'
      type: object
      required:
        [
          id,
          jobTitle,
          unitNumber,
          machineDescription,
          isShopOwned,
          customerId,
          customerName,
          closedAt,
          reason,
          laborMinutes,
          partCount,
          estimatedCents,
          hasUndecidedDamage,
          damageNote,
          defaultBillingType,
          draftInvoiceId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobTitle: { type: string }
        unitNumber: { type: string }
        machineDescription: { type: string }
        isShopOwned: { type: boolean }
        customerId: { $ref: '#/components/schemas/NullableId' }
        customerName: { type: string }
        closedAt: { $ref: '#/components/schemas/Instant' }
        reason: { $ref: '#/components/schemas/BillableReason' }
        laborMinutes: { type: integer }
        partCount: { type: integer }
        estimatedCents: { $ref: '#/components/schemas/Cents' }
        hasUndecidedDamage: { type: boolean }
        damageNote: { type: string }
        defaultBillingType: { $ref: '#/components/schemas/BillingType' }
        draftInvoiceId: { $ref: '#/components/schemas/NullableId' }
    BillableJobPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BillableJob' } }
        totalCount: { type: integer }
    NonBillableSettlement:
      type: object
      required: [id, billingType, isDamageWaived, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        billingType: { $ref: '#/components/schemas/NonBillableType' }
        isDamageWaived: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    JobBilling:
      type: object
      required: [invoices, nonBillableSettlements]
      properties:
        invoices: { type: array, items: { $ref: '#/components/schemas/InvoiceSummary' } }
        nonBillableSettlements:
          { type: array, items: { $ref: '#/components/schemas/NonBillableSettlement' } }
        billableJob: { $ref: '#/components/schemas/BillableJob' }
    OperationPayloads:
      properties:
        draftInvoice: { $ref: '#/components/schemas/DraftInvoicePayload' }
        markJobsNonBillable: { $ref: '#/components/schemas/MarkJobsNonBillablePayload' }
        undoNonBillable: { $ref: '#/components/schemas/UndoNonBillablePayload' }
    DraftInvoicePayload:
      description: "Creates the draft `invoiceId` from the job's unbilled work. When the job has a draft, `invoiceId` must be its id and the work is added to it."
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, jobId]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        damageDecision: { $ref: '#/components/schemas/DamageDecision' }
        damageAmountCents: { type: integer, format: int64, minimum: 1, maximum: 100000000 }
    MarkJobsNonBillablePayload:
      x-minimum-role: dispatcher
      type: object
      required: [jobIds, billingType]
      properties:
        jobIds:
          {
            type: array,
            minItems: 1,
            maxItems: 200,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Id' },
          }
        billingType: { $ref: '#/components/schemas/NonBillableType' }
        waivedDamageJobIds:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
    UndoNonBillablePayload:
      x-minimum-role: dispatcher
      type: object
      required: [settlementId]
      properties:
        settlementId: { $ref: '#/components/schemas/Id' }
