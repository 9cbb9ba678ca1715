paths:
  /invoices:
    get:
      operationId: listInvoices
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/InvoiceStatusFilter' } }
        - { name: customerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/InvoiceSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of invoices and drafts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoicePage' }
        default: { $ref: '#/components/responses/Failure' }
  /invoices/{id}:
    get:
      operationId: getInvoice
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: The invoice with its lines and ledger entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Failure' }
  /invoices/{id}/pdf:
    get:
      operationId: downloadInvoice
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Failure' }
  /invoices/{id}/emails:
    post:
      operationId: emailInvoice
      summary: Queues a message with the issued invoice's PDF, once for each `id` in the body.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoiceEmailRequest' }
      responses:
        '204': { description: The message is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /invoice-lines:
    get:
      operationId: listAccountingLines
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: 'The lines and tax of invoices issued in the range, and negated those of invoices voided in it.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountingLinePage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [
          invoice_not_draft,
          invoice_not_issued,
          invoice_empty,
          invoice_unpriced,
          invoice_total_changed,
          invoice_total_out_of_range,
          invoice_has_credit_notes,
          mail_not_configured,
          attachment_too_large,
        ]
    InvoiceStatus: { type: string, enum: [draft, open, overdue, paid, void] }
    InvoiceStatusFilter: { type: string, enum: [draft, unpaid, overdue, paid, void] }
    InvoiceSort: { type: string, enum: [number, customerName, dueDate, totalCents, balanceCents] }
    InvoiceLineKind: { type: string, enum: [labor, part, damage, other] }
    InvoiceSummary:
      type: object
      required:
        [
          id,
          number,
          status,
          customerId,
          customerName,
          jobId,
          jobTitle,
          issueDate,
          dueDate,
          totalCents,
          balanceCents,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: integer, nullable: true }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        customerId: { $ref: '#/components/schemas/Id' }
        customerName: { type: string }
        jobId: { $ref: '#/components/schemas/Id' }
        jobTitle: { type: string }
        issueDate: { $ref: '#/components/schemas/NullableDate' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        balanceCents: { $ref: '#/components/schemas/Cents' }
    InvoicePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InvoiceSummary' } }
        totalCount: { type: integer }
    InvoiceLine:
      description: "A labor line's quantity is minutes and its price is per hour. `hasLongEntry` marks a labor entry over 10 hours."
      type: object
      required:
        [
          id,
          kind,
          description,
          quantity,
          unit,
          unitPriceCents,
          amountCents,
          isTaxable,
          recordedMinutes,
          hasLongEntry,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/InvoiceLineKind' }
        description: { type: string }
        quantity: { type: number, format: double }
        unit: { type: string }
        unitPriceCents: { type: integer, format: int64, nullable: true }
        amountCents: { type: integer, format: int64, nullable: true }
        isTaxable: { type: boolean }
        recordedMinutes: { type: integer, nullable: true }
        hasLongEntry: { type: boolean }
    InvoiceEmail:
      type: object
      required: [id, recipient, queuedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        recipient: { type: string }
        queuedAt: { $ref: '#/components/schemas/Instant' }
    Invoice:
      description: '`isWorkCorrected` is true when labor or parts that the invoice covers have since been reduced or removed on the job.'
      type: object
      required:
        [
          id,
          number,
          status,
          customerId,
          customerName,
          jobId,
          jobTitle,
          issueDate,
          dueDate,
          totalCents,
          balanceCents,
          machineTitle,
          customerReference,
          note,
          companyName,
          companyAddress,
          customerAddress,
          customerEmail,
          currency,
          taxRatePercent,
          paymentTermsDays,
          subtotalCents,
          taxCents,
          creditableCents,
          damagePhotoCount,
          isWorkCorrected,
          voidDate,
          voidReason,
          lines,
          entries,
          emails,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: integer, nullable: true }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        customerId: { $ref: '#/components/schemas/Id' }
        customerName: { type: string }
        jobId: { $ref: '#/components/schemas/Id' }
        jobTitle: { type: string }
        issueDate: { $ref: '#/components/schemas/NullableDate' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        balanceCents: { $ref: '#/components/schemas/Cents' }
        machineTitle: { type: string }
        customerReference: { type: string }
        note: { type: string }
        companyName: { type: string }
        companyAddress: { type: string }
        customerAddress: { type: string }
        customerEmail: { type: string }
        currency: { type: string }
        taxRatePercent: { type: number, format: double }
        paymentTermsDays: { type: integer }
        subtotalCents: { $ref: '#/components/schemas/Cents' }
        taxCents: { $ref: '#/components/schemas/Cents' }
        creditableCents: { $ref: '#/components/schemas/Cents' }
        damagePhotoCount: { type: integer }
        isWorkCorrected: { type: boolean }
        voidDate: { $ref: '#/components/schemas/NullableDate' }
        voidReason: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        entries: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        emails: { type: array, items: { $ref: '#/components/schemas/InvoiceEmail' } }
    InvoiceEmailRequest:
      type: object
      required: [id, recipient, message]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        recipient: { type: string, minLength: 1, maxLength: 254 }
        message: { $ref: '#/components/schemas/OptionalText' }
    AccountingLine:
      description: A labor quantity is in hours. The amounts of one invoice add up to its total.
      type: object
      required:
        [
          date,
          invoiceNumber,
          isVoid,
          dueDate,
          customerName,
          customerReference,
          jobTitle,
          kind,
          description,
          quantity,
          unit,
          unitPriceCents,
          amountCents,
          isTaxable,
          currency,
        ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        invoiceNumber: { type: integer }
        isVoid: { type: boolean }
        dueDate: { $ref: '#/components/schemas/Date' }
        customerName: { type: string }
        customerReference: { type: string }
        jobTitle: { type: string }
        kind: { type: string, enum: [labor, part, damage, other, tax] }
        description: { type: string }
        quantity: { type: number, format: double, nullable: true }
        unit: { type: string }
        unitPriceCents: { type: integer, format: int64, nullable: true }
        amountCents: { $ref: '#/components/schemas/Cents' }
        isTaxable: { type: boolean }
        currency: { type: string }
    AccountingLinePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccountingLine' } }
        totalCount: { type: integer }
    OperationPayloads:
      properties:
        updateInvoiceDraft: { $ref: '#/components/schemas/UpdateInvoiceDraftPayload' }
        deleteInvoiceDraft: { $ref: '#/components/schemas/DeleteInvoiceDraftPayload' }
        saveInvoiceLine: { $ref: '#/components/schemas/SaveInvoiceLinePayload' }
        removeInvoiceLine: { $ref: '#/components/schemas/RemoveInvoiceLinePayload' }
        issueInvoice: { $ref: '#/components/schemas/IssueInvoicePayload' }
        voidInvoice: { $ref: '#/components/schemas/VoidInvoicePayload' }
    UpdateInvoiceDraftPayload:
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, customerId, customerReference, note]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        customerReference: { $ref: '#/components/schemas/OptionalName' }
        note: { $ref: '#/components/schemas/OptionalText' }
    DeleteInvoiceDraftPayload:
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
    SaveInvoiceLinePayload:
      description: 'Adds or changes a line. A negative price is a discount, and an existing line keeps its kind.'
      x-minimum-role: dispatcher
      type: object
      required: [id, invoiceId, kind, description, quantity, unitPriceCents, isTaxable]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/InvoiceLineKind' }
        description: { $ref: '#/components/schemas/RequiredText' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        unitPriceCents: { type: integer, format: int64, minimum: -100000000, maximum: 100000000 }
        isTaxable: { type: boolean }
    RemoveInvoiceLinePayload:
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, lineId]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        lineId: { $ref: '#/components/schemas/Id' }
    IssueInvoicePayload:
      description: '`expectedTotalCents` is the total that the user approved.'
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, expectedTotalCents]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        expectedTotalCents: { $ref: '#/components/schemas/Cents' }
    VoidInvoicePayload:
      x-minimum-role: dispatcher
      type: object
      required: [invoiceId, reason]
      properties:
        invoiceId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/RequiredName' }
