paths:
  /payments:
    get:
      operationId: listPayments
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: customerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'One page of payments, in the order of recording.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
        default: { $ref: '#/components/responses/Failure' }
  /credit-notes:
    get:
      operationId: listCreditNotes
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'One page of credit notes, by number.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreditNotePage' }
        default: { $ref: '#/components/responses/Failure' }
  /credit-notes/{id}/pdf:
    get:
      operationId: downloadCreditNote
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Failure' }
  /payment-entries:
    get:
      operationId: listAccountingPayments
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'Payments recorded in the range, and negated those voided in it.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountingPaymentPage' }
        default: { $ref: '#/components/responses/Failure' }
  /credit-note-entries:
    get:
      operationId: listAccountingCreditNotes
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'Credit notes issued in the range, and negated those voided in it.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountingCreditNotePage' }
        default: { $ref: '#/components/responses/Failure' }
  /aging:
    get:
      operationId: getAging
      x-minimum-role: dispatcher
      parameters:
        - { name: asOf, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: "Each customer's balance at the end of `asOf`, by days past due."
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Aging' }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}/balance:
    get:
      operationId: getCustomerBalance
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: 'The balance, unapplied credit and unpaid invoices, earliest due first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerBalance' }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}/statement:
    get:
      operationId: getStatement
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200':
          description: "The customer's transactions in the range."
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}/statement/pdf:
    get:
      operationId: downloadStatement
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [
          amount_exceeds_balance,
          allocations_exceed_payment,
          amount_exceeds_credit,
          amount_exceeds_invoice,
          date_in_future,
          already_voided,
        ]
    PaymentMethod: { type: string, enum: [check, bank_transfer, card, cash, other] }
    LedgerEntryKind:
      description: "A transfer moves an amount between an invoice and the customer's unapplied credit."
      type: string
      enum: [invoice, invoice_void, payment, payment_void, credit_note, credit_note_void, transfer]
    LedgerEntry:
      description: '`date` is the day of recording. `balanceCents` is the running balance of the invoice or customer.'
      type: object
      required:
        [
          sequenceNumber,
          date,
          kind,
          description,
          invoiceId,
          paymentId,
          creditNoteId,
          creditNoteNumber,
          isVoided,
          amountCents,
          balanceCents,
        ]
      properties:
        sequenceNumber: { type: integer, format: int64 }
        date: { $ref: '#/components/schemas/Date' }
        kind: { $ref: '#/components/schemas/LedgerEntryKind' }
        description: { type: string }
        invoiceId: { $ref: '#/components/schemas/NullableId' }
        paymentId: { $ref: '#/components/schemas/NullableId' }
        creditNoteId: { $ref: '#/components/schemas/NullableId' }
        creditNoteNumber: { type: integer, nullable: true }
        isVoided: { type: boolean }
        amountCents: { $ref: '#/components/schemas/Cents' }
        balanceCents: { $ref: '#/components/schemas/Cents' }
    Allocation:
      type: object
      required: [invoiceId, amountCents]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
    PaidInvoice:
      type: object
      required: [invoiceId, invoiceNumber, amountCents]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        invoiceNumber: { type: integer }
        amountCents: { $ref: '#/components/schemas/Cents' }
    Payment:
      type: object
      required:
        [
          id,
          customerId,
          customerName,
          amountCents,
          unappliedCents,
          method,
          reference,
          receivedDate,
          voidDate,
          voidReason,
          paidInvoices,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        customerName: { type: string }
        amountCents: { $ref: '#/components/schemas/Cents' }
        unappliedCents: { $ref: '#/components/schemas/Cents' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { type: string }
        receivedDate: { $ref: '#/components/schemas/Date' }
        voidDate: { $ref: '#/components/schemas/NullableDate' }
        voidReason: { type: string }
        paidInvoices: { type: array, items: { $ref: '#/components/schemas/PaidInvoice' } }
    PaymentPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        totalCount: { type: integer }
    CreditNote:
      type: object
      required:
        [
          id,
          number,
          invoiceId,
          invoiceNumber,
          customerId,
          customerName,
          issueDate,
          reason,
          subtotalCents,
          taxCents,
          totalCents,
          voidDate,
          voidReason,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        invoiceId: { $ref: '#/components/schemas/Id' }
        invoiceNumber: { type: integer }
        customerId: { $ref: '#/components/schemas/Id' }
        customerName: { type: string }
        issueDate: { $ref: '#/components/schemas/Date' }
        reason: { type: string }
        subtotalCents: { $ref: '#/components/schemas/Cents' }
        taxCents: { $ref: '#/components/schemas/Cents' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        voidDate: { $ref: '#/components/schemas/NullableDate' }
        voidReason: { type: string }
    CreditNotePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CreditNote' } }
        totalCount: { type: integer }
    AccountingPayment:
      type: object
      required:
        [date, isVoid, receivedDate, customerName, method, reference, invoiceNumbers, amountCents]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        isVoid: { type: boolean }
        receivedDate: { $ref: '#/components/schemas/Date' }
        customerName: { type: string }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { type: string }
        invoiceNumbers: { type: array, items: { type: integer } }
        amountCents: { $ref: '#/components/schemas/Cents' }
    AccountingPaymentPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccountingPayment' } }
        totalCount: { type: integer }
    AccountingCreditNote:
      type: object
      required:
        [
          date,
          isVoid,
          number,
          invoiceNumber,
          customerName,
          reason,
          subtotalCents,
          taxCents,
          totalCents,
        ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        isVoid: { type: boolean }
        number: { type: integer }
        invoiceNumber: { type: integer }
        customerName: { type: string }
        reason: { type: string }
        subtotalCents: { $ref: '#/components/schemas/Cents' }
        taxCents: { $ref: '#/components/schemas/Cents' }
        totalCents: { $ref: '#/components/schemas/Cents' }
    AccountingCreditNotePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccountingCreditNote' } }
        totalCount: { type: integer }
    AgingAmounts:
      description: '`creditCents` is zero or negative, so the other amounts add up to `totalCents`.'
      type: object
      required:
        [
          currentCents,
          days1To30Cents,
          days31To60Cents,
          days61To90Cents,
          over90Cents,
          creditCents,
          totalCents,
        ]
      properties:
        currentCents: { $ref: '#/components/schemas/Cents' }
        days1To30Cents: { $ref: '#/components/schemas/Cents' }
        days31To60Cents: { $ref: '#/components/schemas/Cents' }
        days61To90Cents: { $ref: '#/components/schemas/Cents' }
        over90Cents: { $ref: '#/components/schemas/Cents' }
        creditCents: { $ref: '#/components/schemas/Cents' }
        totalCents: { $ref: '#/components/schemas/Cents' }
    CustomerAging:
      type: object
      required: [customerId, customerName, amounts]
      properties:
        customerId: { $ref: '#/components/schemas/Id' }
        customerName: { type: string }
        amounts: { $ref: '#/components/schemas/AgingAmounts' }
    Aging:
      type: object
      required: [customers, totals]
      properties:
        customers: { type: array, items: { $ref: '#/components/schemas/CustomerAging' } }
        totals: { $ref: '#/components/schemas/AgingAmounts' }
    CustomerBalance:
      type: object
      required: [balanceCents, overdueCents, availableCreditCents, unpaidInvoices]
      properties:
        balanceCents: { $ref: '#/components/schemas/Cents' }
        overdueCents: { $ref: '#/components/schemas/Cents' }
        availableCreditCents: { $ref: '#/components/schemas/Cents' }
        unpaidInvoices: { type: array, items: { $ref: '#/components/schemas/InvoiceSummary' } }
    Statement:
      type: object
      required:
        [
          customerName,
          customerAddress,
          fromDate,
          toDate,
          openingBalanceCents,
          closingBalanceCents,
          entries,
          aging,
        ]
      properties:
        customerName: { type: string }
        customerAddress: { type: string }
        fromDate: { $ref: '#/components/schemas/Date' }
        toDate: { $ref: '#/components/schemas/Date' }
        openingBalanceCents: { $ref: '#/components/schemas/Cents' }
        closingBalanceCents: { $ref: '#/components/schemas/Cents' }
        entries: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        aging: { $ref: '#/components/schemas/AgingAmounts' }
    OperationPayloads:
      properties:
        recordPayment: { $ref: '#/components/schemas/RecordPaymentPayload' }
        voidPayment: { $ref: '#/components/schemas/VoidPaymentPayload' }
        applyCredit: { $ref: '#/components/schemas/ApplyCreditPayload' }
        issueCreditNote: { $ref: '#/components/schemas/IssueCreditNotePayload' }
        voidCreditNote: { $ref: '#/components/schemas/VoidCreditNotePayload' }
    RecordPaymentPayload:
      description: 'Without `allocations` it pays the invoices that are due earliest. The remainder is unapplied credit. The ledger entry has the date of recording, whatever `receivedDate` is, so past aging stays the same.'
      x-minimum-role: dispatcher
      type: object
      required: [id, customerId, amountCents, method]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { $ref: '#/components/schemas/OptionalName' }
        receivedDate: { $ref: '#/components/schemas/Date' }
        allocations:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Allocation' } }
    VoidPaymentPayload:
      x-minimum-role: dispatcher
      type: object
      required: [paymentId, reason]
      properties:
        paymentId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/RequiredName' }
    ApplyCreditPayload:
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, amountCents]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
    IssueCreditNotePayload:
      description: "`amountCents` includes tax. Whatever exceeds the invoice's balance is unapplied credit."
      x-minimum-role: dispatcher
      type: object
      required: [id, invoiceId, amountCents, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        reason: { $ref: '#/components/schemas/RequiredName' }
    VoidCreditNotePayload:
      x-minimum-role: dispatcher
      type: object
      required: [creditNoteId, reason]
      properties:
        creditNoteId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/RequiredName' }
