paths:
  /reports/summary:
    get:
      operationId: getSummaryReport
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: technicianId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The four service figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SummaryReport' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/service:
    get:
      operationId: getServiceTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: technicianId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The four service figures of each period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/service/calls:
    get:
      operationId: listReportedCalls
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: technicianId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the calls created in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportedCallPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/pm-on-time:
    get:
      operationId: getPmOnTimeTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: technicianId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/GraceDays' }
      responses:
        '200':
          description: The outcomes of the PM jobs created in each period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PmOnTimeTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/pm-on-time/jobs:
    get:
      operationId: listReportedPmJobs
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: technicianId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/GraceDays' }
        - { name: outcome, in: query, schema: { $ref: '#/components/schemas/PmOutcome' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the PM jobs created in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportedPmJobPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    GraceDays:
      name: graceDays
      in: query
      description: The days after its due date on which a PM job is still on time.
      schema: { type: integer, minimum: 0, maximum: 365, default: 7 }
  schemas:
    SummaryReport:
      type: object
      required:
        [
          completedCount,
          openCount,
          completionRate,
          medianTurnaroundMinutes,
          repeatMachineCount,
          repeatMachines,
          technicianLoad,
        ]
      properties:
        completedCount: { type: integer }
        openCount: { type: integer }
        completionRate: { type: number, format: double, nullable: true, description: From 0 to 1. }
        medianTurnaroundMinutes: { type: number, format: double, nullable: true }
        repeatMachineCount: { type: integer }
        repeatMachines:
          {
            type: array,
            description: The 100 with the most calls in the range.,
            items: { $ref: '#/components/schemas/RepeatMachine' },
          }
        technicianLoad: { type: array, items: { $ref: '#/components/schemas/TechnicianLoad' } }
    RepeatMachine:
      type: object
      required: [machineId, unitNumber, description, callCount, lastCallAt]
      properties:
        machineId: { $ref: '#/components/schemas/Id' }
        unitNumber: { type: string }
        description: { type: string }
        callCount:
          {
            type: integer,
            description: 'The calls in the range, and the one before it if a call repeats it.',
          }
        lastCallAt: { $ref: '#/components/schemas/Instant' }
    TechnicianLoad:
      description: The work that is open now, whatever the range.
      type: object
      required: [userId, name, callCount, pmJobCount]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        callCount: { type: integer }
        pmJobCount: { type: integer }
    ReportPeriod:
      description: A day, week, month or year, cut to the range. The length of the range decides which.
      type: object
      required: [fromDate, toDate]
      properties:
        fromDate: { $ref: '#/components/schemas/Date' }
        toDate: { $ref: '#/components/schemas/Date' }
    ReportJob:
      type: object
      required: [jobId, jobTitle, unitNumber, customerName, assigneeName]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        jobTitle: { type: string }
        unitNumber: { type: string }
        customerName: { type: string }
        assigneeName: { type: string }
    ServicePeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - type: object
          required:
            [
              completedCount,
              openCount,
              completionRate,
              medianTurnaroundMinutes,
              repeatMachineCount,
              loadCount,
            ]
          properties:
            completedCount: { type: integer }
            openCount: { type: integer }
            completionRate:
              { type: number, format: double, nullable: true, description: From 0 to 1. }
            medianTurnaroundMinutes: { type: number, format: double, nullable: true }
            repeatMachineCount: { type: integer }
            loadCount:
              { type: integer, description: The assigned jobs that were open at the period's end. }
    ServiceTrend:
      type: object
      required: [periods]
      properties:
        periods: { type: array, items: { $ref: '#/components/schemas/ServicePeriod' } }
    ReportedCall:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - type: object
          required: [createdAt, turnaroundMinutes]
          properties:
            createdAt: { $ref: '#/components/schemas/Instant' }
            turnaroundMinutes:
              {
                type: number,
                format: double,
                nullable: true,
                description: Null while the call is open.,
              }
    ReportedCallPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportedCall' } }
        totalCount: { type: integer }
    PmOutcome: { type: string, enum: [on_time, late, overdue, pending] }
    PmOnTimePeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - type: object
          required: [onTimeCount, lateCount, overdueCount, pendingCount, onTimeRate]
          properties:
            onTimeCount: { type: integer }
            lateCount: { type: integer }
            overdueCount: { type: integer }
            pendingCount: { type: integer }
            onTimeRate: { type: number, format: double, nullable: true, description: From 0 to 1. }
    PmOnTimeTrend:
      type: object
      required: [totals, periods]
      properties:
        totals: { $ref: '#/components/schemas/PmOnTimePeriod' }
        periods: { type: array, items: { $ref: '#/components/schemas/PmOnTimePeriod' } }
    ReportedPmJob:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - type: object
          required: [createdAt, dueDate, completedAt, outcome]
          properties:
            createdAt: { $ref: '#/components/schemas/Instant' }
            dueDate: { $ref: '#/components/schemas/Date' }
            completedAt: { $ref: '#/components/schemas/NullableInstant' }
            outcome: { $ref: '#/components/schemas/PmOutcome' }
    ReportedPmJobPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportedPmJob' } }
        totalCount: { type: integer }
