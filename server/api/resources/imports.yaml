paths:
  /imports:
    post:
      operationId: importRows
      summary: Checks one batch of spreadsheet rows and, unless it is a dry run, stores the new ones.
      description: |
        An invalid row does not fail the batch. A row that matches a stored record leaves that record
        unchanged, so a batch can be repeated. Machines match by unit number, customers by name, parts by
        part number, and readings by machine, hours and day.
      x-minimum-role: dispatcher
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportBatch' }
      responses:
        '200':
          description: One result for each row, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportBatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/due-jobs:
    post:
      operationId: createImportedDueJobs
      summary: Creates the PM jobs that an import has made due, without waiting for the hourly scan.
      x-minimum-role: dispatcher
      responses:
        '204': { description: Every due schedule has an open job. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [import_date_in_future]
    ImportKind: { type: string, enum: [machines, customers, readings, parts] }
    ImportBatch:
      type: object
      required: [kind, isDryRun, offset, rows]
      properties:
        kind: { $ref: '#/components/schemas/ImportKind' }
        isDryRun: { type: boolean }
        offset:
          {
            type: integer,
            minimum: 0,
            maximum: 100000,
            description: The number of rows in the import's earlier batches.,
          }
        rows:
          description: Each row is checked against the schema that ImportRowSchemas gives for `kind`.
          type: array
          # A batch holds the company's lock, for which technicians' operations wait.
          maxItems: 250
          items: { type: object, additionalProperties: true }
    ImportBatchResult:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ImportRowResult' } }
    ImportRowStatus:
      description: '`new_schedule` is a stored machine that lacks the schedule of its row.'
      type: string
      enum: [new, new_schedule, existing, invalid]
    ImportRowResult:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        code: { $ref: '#/components/schemas/ErrorCode' }
        field: { type: string }
    ImportRowSchemas:
      description: Maps each ImportKind to the schema of its rows.
      type: object
      properties:
        machines: { $ref: '#/components/schemas/MachineImportRow' }
        customers: { $ref: '#/components/schemas/CustomerImportRow' }
        readings: { $ref: '#/components/schemas/ReadingImportRow' }
        parts: { $ref: '#/components/schemas/PartImportRow' }
    ImportTime:
      description: A date or `yyyy-MM-ddTHH:mm:ss` in the company's time zone, or an RFC 3339 instant.
      type: string
      maxLength: 40
    MachineImportRow:
      type: object
      required: [unitNumber]
      properties:
        unitNumber: { $ref: '#/components/schemas/UnitNumber' }
        serial: { $ref: '#/components/schemas/OptionalName' }
        make: { $ref: '#/components/schemas/OptionalName' }
        model: { $ref: '#/components/schemas/OptionalName' }
        description: { $ref: '#/components/schemas/OptionalName' }
        year: { type: integer, minimum: 1900, maximum: 2100 }
        ownerName: { $ref: '#/components/schemas/OptionalName' }
        hours: { $ref: '#/components/schemas/Hours' }
        takenAt: { $ref: '#/components/schemas/ImportTime' }
        templateId:
          { type: string, format: uuid, description: Adds a schedule from the four fields below. }
        intervalHours: { type: number, format: double, minimum: 0.1, maximum: 100000 }
        intervalDays: { type: integer, minimum: 1, maximum: 3660 }
        lastDoneHours: { $ref: '#/components/schemas/Hours' }
        lastDoneAt: { $ref: '#/components/schemas/ImportTime' }
    CustomerImportRow:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/RequiredName' }
        billingEmail: { $ref: '#/components/schemas/CustomerEmail' }
        billingAddress: { type: string, maxLength: 300 }
        city: { type: string, maxLength: 80 }
        region: { type: string, maxLength: 80 }
        postalCode: { type: string, maxLength: 20 }
        paymentTermsDays: { $ref: '#/components/schemas/CustomerTermsDays' }
        isTaxExempt: { type: boolean }
        contactName: { $ref: '#/components/schemas/RequiredName' }
        contactPhone: { $ref: '#/components/schemas/CustomerPhone' }
        contactEmail: { $ref: '#/components/schemas/CustomerEmail' }
    ReadingImportRow:
      type: object
      required: [unitNumber, hours]
      properties:
        unitNumber: { $ref: '#/components/schemas/UnitNumber' }
        hours: { $ref: '#/components/schemas/Hours' }
        takenAt: { $ref: '#/components/schemas/ImportTime' }
    PartImportRow:
      type: object
      required: [partNumber, name]
      properties:
        partNumber: { $ref: '#/components/schemas/RequiredName' }
        name: { $ref: '#/components/schemas/RequiredName' }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean, description: Defaults to whether the unit is a volume. }
        barcode: { $ref: '#/components/schemas/OptionalName' }
        costCents: { type: integer, format: int64, minimum: 0, maximum: 100000000 }
        priceCents: { type: integer, format: int64, minimum: 0, maximum: 100000000 }
        reorderPoint: { type: number, format: double, minimum: 0, maximum: 100000 }
        quantityOnHand:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 100000,
            description: Opening stock in the shop.,
          }
