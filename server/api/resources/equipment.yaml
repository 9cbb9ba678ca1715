paths:
  /machines:
    get:
      operationId: listMachines
      summary: Searches unit numbers, serials, makes, models and descriptions.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MachineStatus' } }
        - { name: excludeRetired, in: query, schema: { type: boolean } }
        - { name: ownerCustomerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/MachineSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of machines.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MachinePage' }
        default: { $ref: '#/components/responses/Failure' }
  /machines/{id}:
    get:
      operationId: getMachine
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: The machine with its unarchived schedules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MachineDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /readings:
    get:
      operationId: listReadings
      summary: Lists a machine's readings by page number, newest first, including voided ones.
      x-minimum-role: dispatcher
      parameters:
        - {
            name: machineId,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of readings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingList' }
        default: { $ref: '#/components/responses/Failure' }
  /unit-numbers/next:
    get:
      operationId: getNextUnitNumber
      summary: Suggests a unit number for a customer's machine.
      x-minimum-role: dispatcher
      responses:
        '200':
          description: The successor of the highest number in the series C-0001, C-0002.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitNumberSuggestion' }
        default: { $ref: '#/components/responses/Failure' }
  /unit-labels:
    post:
      operationId: renderUnitLabels
      summary: Renders a label for each machine, in unit number order. Its QR code holds the unit number.
      x-minimum-role: dispatcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnitLabelRequest' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Failure' }
  /machines/{id}/readings:
    get:
      operationId: listMachineReadings
      x-minimum-role: technician
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - {
            name: cursor,
            in: query,
            description: The previous page's nextCursor.,
            schema: { type: string, maxLength: 200 },
          }
      responses:
        '200':
          description: 100 readings, newest first, including voided ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [unit_number_taken]
    MachineStatus: { type: string, enum: [in_service, down, retired] }
    UnitNumber: { type: string, minLength: 1, maxLength: 50, pattern: '[^\p{Z}\p{Cc}]' }
    Hours: { type: number, format: double, minimum: 0, maximum: 9999999 }
    Machine:
      type: object
      required:
        [
          id,
          companyId,
          unitNumber,
          serial,
          make,
          model,
          year,
          description,
          status,
          ownerCustomerId,
          lastMeterHours,
          averageDailyHours,
          createdAt,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        unitNumber: { type: string }
        serial: { type: string }
        make: { type: string }
        model: { type: string }
        year: { type: integer, nullable: true }
        description: { type: string }
        status: { $ref: '#/components/schemas/MachineStatus' }
        ownerCustomerId: { $ref: '#/components/schemas/NullableId' }
        lastMeterHours: { type: number, format: double, nullable: true }
        averageDailyHours:
          {
            type: number,
            format: double,
            nullable: true,
            description: Usage over the 90 days before the latest reading.,
          }
        createdAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
    MachineSort:
      { type: string, enum: [unitNumber, description, make, serial, year, status, lastMeterHours] }
    MachineListItem:
      type: object
      required:
        [
          id,
          unitNumber,
          serial,
          make,
          model,
          year,
          description,
          status,
          ownerCustomerId,
          ownerName,
          lastMeterHours,
          lastReadingAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        unitNumber: { type: string }
        serial: { type: string }
        make: { type: string }
        model: { type: string }
        year: { type: integer, nullable: true }
        description: { type: string }
        status: { $ref: '#/components/schemas/MachineStatus' }
        ownerCustomerId: { $ref: '#/components/schemas/NullableId' }
        ownerName: { type: string }
        lastMeterHours: { type: number, format: double, nullable: true }
        lastReadingAt: { $ref: '#/components/schemas/NullableInstant' }
    MachinePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MachineListItem' } }
        totalCount: { type: integer }
    MachineDetail:
      type: object
      required: [machine, ownerName, schedules]
      properties:
        machine: { $ref: '#/components/schemas/Machine' }
        ownerName: { type: string }
        latestReading: { $ref: '#/components/schemas/MeterReading' }
        schedules: { type: array, items: { $ref: '#/components/schemas/ScheduleOverview' } }
    UnitNumberSuggestion:
      type: object
      required: [unitNumber]
      properties:
        unitNumber: { type: string }
    LabelSheet:
      description: '`letter` is Avery 5163 (10 labels of 4 by 2 in), and `a4` is Avery L7163 (14 of 99.1 by 38.1 mm).'
      type: string
      enum: [letter, a4]
    UnitLabelRequest:
      type: object
      required: [machineIds, sheet]
      properties:
        machineIds:
          { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
        sheet: { $ref: '#/components/schemas/LabelSheet' }
    MeterReading:
      type: object
      required: [id, machineId, hours, takenAt, byUserId, sourceJobId, replacedMeterHours, isVoided]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        hours: { type: number, format: double }
        takenAt: { $ref: '#/components/schemas/Instant' }
        byUserId: { $ref: '#/components/schemas/Id' }
        sourceJobId: { $ref: '#/components/schemas/NullableId' }
        replacedMeterHours:
          {
            type: number,
            format: double,
            nullable: true,
            description: The final value of the meter that this reading's meter replaced.,
          }
        isVoided: { type: boolean }
    ReadingList:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }
        totalCount: { type: integer }
    ReadingPage:
      type: object
      required: [readings, nextCursor]
      properties:
        readings: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }
        nextCursor: { type: string, nullable: true }
    OperationPayloads:
      properties:
        createMachine: { $ref: '#/components/schemas/CreateMachinePayload' }
        updateMachine: { $ref: '#/components/schemas/UpdateMachinePayload' }
        recordReading: { $ref: '#/components/schemas/RecordReadingPayload' }
        voidReading: { $ref: '#/components/schemas/VoidReadingPayload' }
        replaceMeter: { $ref: '#/components/schemas/ReplaceMeterPayload' }
    CreateMachinePayload:
      x-minimum-role: dispatcher
      type: object
      required: [id, unitNumber, serial, make, model, description]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        unitNumber: { $ref: '#/components/schemas/UnitNumber' }
        serial: { $ref: '#/components/schemas/OptionalName' }
        make: { $ref: '#/components/schemas/OptionalName' }
        model: { $ref: '#/components/schemas/OptionalName' }
        description: { $ref: '#/components/schemas/OptionalName' }
        year: { type: integer, minimum: 1900, maximum: 2100, nullable: true }
        ownerCustomerId: { $ref: '#/components/schemas/NullableId' }
    UpdateMachinePayload:
      description: An absent field is unchanged; null clears it.
      x-minimum-role: dispatcher
      type: object
      required: [machineId]
      properties:
        machineId: { $ref: '#/components/schemas/Id' }
        unitNumber: { $ref: '#/components/schemas/UnitNumber' }
        serial: { $ref: '#/components/schemas/OptionalName' }
        make: { $ref: '#/components/schemas/OptionalName' }
        model: { $ref: '#/components/schemas/OptionalName' }
        description: { $ref: '#/components/schemas/OptionalName' }
        status: { $ref: '#/components/schemas/MachineStatus' }
        year:
          {
            type: integer,
            minimum: 1900,
            maximum: 2100,
            nullable: true,
            x-go-type: 'nullable.Nullable[int]',
            x-go-type-skip-optional-pointer: true,
            x-omitempty: true,
          }
        ownerCustomerId:
          {
            type: string,
            format: uuid,
            nullable: true,
            x-go-type: 'nullable.Nullable[ID]',
            x-go-type-skip-optional-pointer: true,
            x-omitempty: true,
          }
    RecordReadingPayload:
      x-minimum-role: technician
      type: object
      required: [id, machineId, hours]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        hours: { $ref: '#/components/schemas/Hours' }
        sourceJobId: { $ref: '#/components/schemas/NullableId' }
    VoidReadingPayload:
      x-minimum-role: technician
      type: object
      required: [readingId]
      properties:
        readingId: { $ref: '#/components/schemas/Id' }
    ReplaceMeterPayload:
      x-minimum-role: technician
      type: object
      required: [id, machineId, oldHours, newHours]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        oldHours: { $ref: '#/components/schemas/Hours' }
        newHours: { $ref: '#/components/schemas/Hours' }
