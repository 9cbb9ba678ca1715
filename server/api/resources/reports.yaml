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
components:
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
