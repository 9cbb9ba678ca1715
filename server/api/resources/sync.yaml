paths:
  /sync:
    get:
      operationId: pullChanges
      summary: Returns one page of changed records. 410 `cursor_expired` asks for a first pull.
      x-minimum-role: technician
      parameters:
        - {
            name: since,
            in: query,
            description: Omit for a first pull.,
            schema: { type: string, maxLength: 200 },
          }
      responses:
        '200':
          description: One page, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Failure' }
  /outbox:
    post:
      operationId: pushOperation
      summary: Applies one operation at most once. An unknown `op` is 501.
      x-minimum-role: technician
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Operation' }
      responses:
        '200':
          description: The operation is applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperationResult' }
        '409':
          description: The operation is stale. Its text is saved as a note on the job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperationConflict' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [cursor_expired, version_conflict, unknown_operation]
    SyncPage:
      type: object
      required: [cursor, hasMore, serverTime, companyDate, changes]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { $ref: '#/components/schemas/Instant' }
        companyDate: { $ref: '#/components/schemas/Date' }
        changes: { $ref: '#/components/schemas/Changes' }
    Changes:
      type: object
      required:
        [
          users,
          customers,
          machines,
          readings,
          schedules,
          templates,
          catalogParts,
          calls,
          pmJobs,
          removedJobIds,
        ]
      properties:
        company: { $ref: '#/components/schemas/Company' }
        users: { type: array, items: { $ref: '#/components/schemas/User' } }
        customers: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        machines: { type: array, items: { $ref: '#/components/schemas/Machine' } }
        readings:
          description: The 3 newest unvoided readings of each machine in `machines`; they replace that machine's set.
          type: array
          items: { $ref: '#/components/schemas/MeterReading' }
        schedules: { type: array, items: { $ref: '#/components/schemas/PmSchedule' } }
        templates: { type: array, items: { $ref: '#/components/schemas/PmTemplate' } }
        catalogParts: { type: array, items: { $ref: '#/components/schemas/CatalogPart' } }
        calls: { type: array, items: { $ref: '#/components/schemas/ServiceCall' } }
        pmJobs: { type: array, items: { $ref: '#/components/schemas/PmJob' } }
        removedJobIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    Operation:
      type: object
      required: [id, deviceId, op, baseVersion, performedAt, payload]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceId: { type: string, minLength: 1, maxLength: 100 }
        op: { type: string, maxLength: 100, description: A property name of OperationPayloads. }
        baseVersion: { $ref: '#/components/schemas/Version' }
        performedAt: { $ref: '#/components/schemas/Instant' }
        payload:
          {
            type: object,
            x-go-type: json.RawMessage,
            description: The schema that OperationPayloads gives for `op`.,
          }
    OperationPayloads:
      description: Maps each `op` to the schema of its payload.
      type: object
    OperationResult:
      type: object
      required: [operationId, changes]
      properties:
        operationId: { $ref: '#/components/schemas/Id' }
        changes: { $ref: '#/components/schemas/Changes' }
    OperationConflict:
      type: object
      required: [code, message, operationId, changes]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        operationId: { $ref: '#/components/schemas/Id' }
        changes: { $ref: '#/components/schemas/Changes' }
