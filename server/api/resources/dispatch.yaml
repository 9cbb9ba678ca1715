paths:
  /dispatch-board:
    get:
      operationId: getDispatchBoard
      summary: Searches and pages the technicians' columns by name.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/JobType' } }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: Open jobs by assignee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchBoard' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs:
    get:
      operationId: listJobs
      summary: Searches the number, customer, reference, complaint, service name and machine.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/JobType' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/JobStatusFilter' } }
        - { name: assigneeId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: customerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: machineId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/JobSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of calls and PM jobs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobPage' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{id}:
    get:
      operationId: getJob
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: The job and the records that it refers to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{id}/activity:
    get:
      operationId: listJobActivity
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the job's operations, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobActivityPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    JobStatusFilter:
      description: A status, every open job, or every open job without an assignee.
      type: string
      enum: [open, unassigned, new, assigned, due, in_progress, on_hold, completed, cancelled]
    JobSort: { type: string, enum: [createdAt, number, unitNumber, customerName, closedAt] }
    JobSummary:
      description: "`title` is a call's complaint or a PM job's name."
      type: object
      required:
        [
          id,
          type,
          number,
          version,
          status,
          priority,
          title,
          customerName,
          machineId,
          unitNumber,
          machineDescription,
          isMachineDown,
          holdReason,
          assigneeId,
          assigneeName,
          createdAt,
          assignedAt,
          deliveredAt,
          startedAt,
          closedAt,
          dueAt,
          dueDate,
          timerStartAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/JobType' }
        number: { type: integer, nullable: true }
        version: { $ref: '#/components/schemas/Version' }
        status: { $ref: '#/components/schemas/JobStatus' }
        priority: { $ref: '#/components/schemas/Priority' }
        title: { type: string }
        customerName: { type: string }
        machineId: { $ref: '#/components/schemas/Id' }
        unitNumber: { type: string }
        machineDescription: { type: string }
        isMachineDown: { type: boolean }
        holdReason: { type: string }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        assigneeName: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        assignedAt: { $ref: '#/components/schemas/NullableInstant' }
        deliveredAt: { $ref: '#/components/schemas/NullableInstant' }
        startedAt: { $ref: '#/components/schemas/NullableInstant' }
        closedAt: { $ref: '#/components/schemas/NullableInstant' }
        dueAt: { $ref: '#/components/schemas/NullableInstant' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        timerStartAt: { $ref: '#/components/schemas/NullableInstant' }
    JobPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        totalCount: { type: integer }
    BoardColumn:
      description: '`jobs` holds the first 25 of `jobCount`, in the order in which they are worked.'
      type: object
      required: [assigneeId, assigneeName, isActive, lastSyncedAt, jobCount, jobs]
      properties:
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        assigneeName: { type: string }
        isActive: { type: boolean }
        lastSyncedAt: { $ref: '#/components/schemas/NullableInstant' }
        jobCount: { type: integer }
        jobs: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
    DispatchBoard:
      description: Each active technician has a column, as does any other user with open work.
      type: object
      required: [unassigned, items, totalCount]
      properties:
        unassigned: { $ref: '#/components/schemas/BoardColumn' }
        items: { type: array, items: { $ref: '#/components/schemas/BoardColumn' } }
        totalCount: { type: integer }
    JobDetail:
      description: Has either `call` or `pmJob`. The `customer` of a PM job is the machine's owner.
      type: object
      required: [summary, machine, userNames, reviewItems, isInvoiced]
      properties:
        call: { $ref: '#/components/schemas/ServiceCall' }
        pmJob: { $ref: '#/components/schemas/PmJob' }
        summary: { $ref: '#/components/schemas/JobSummary' }
        machine: { $ref: '#/components/schemas/Machine' }
        customer: { $ref: '#/components/schemas/Customer' }
        userNames:
          {
            type: object,
            description: Maps each user id in the job to a name.,
            additionalProperties: { type: string },
          }
        reviewItems: { type: array, items: { $ref: '#/components/schemas/ReviewItem' } }
        isInvoiced: { type: boolean }
    JobActivity:
      description: "`assigneeName` names the payload's assigneeId."
      type: object
      required: [id, op, payload, isConflict, userName, assigneeName, performedAt, receivedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string }
        payload: { type: object, additionalProperties: true }
        isConflict: { type: boolean }
        userName: { type: string }
        assigneeName: { type: string }
        performedAt: { $ref: '#/components/schemas/Instant' }
        receivedAt: { $ref: '#/components/schemas/Instant' }
    JobActivityPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobActivity' } }
        totalCount: { type: integer }
