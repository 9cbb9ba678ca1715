paths:
  /templates:
    get:
      operationId: listTemplates
      summary: Searches the names of unarchived templates.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/TemplateSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of templates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemplatePage' }
        default: { $ref: '#/components/responses/Failure' }
  /schedules:
    get:
      operationId: listUpcomingServices
      summary: Lists the schedules that have an open job or are expected to be due within `withinDays`.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - {
            name: withinDays,
            in: query,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 3660 },
          }
        - { name: assigneeId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: isAssigned, in: query, schema: { type: boolean } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ScheduleSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of schedules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchedulePage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [
          interval_required,
          checklist_incomplete,
          service_already_open,
          machine_retired,
          template_in_use,
          schedule_exists,
          schedule_archived,
          schedule_limit_reached,
          included_schedule_invalid,
          last_done_in_future,
        ]
    DueReason: { type: string, enum: [hours, days, manual] }
    ChecklistAnswer: { type: string, enum: [pass, fail, na] }
    TemplateItem:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/RequiredName' }
    PmTemplate:
      type: object
      required: [id, companyId, name, items, isArchived, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/TemplateItem' } }
        isArchived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
    PmSchedule:
      description: |
        `lastDoneHours` is on the scale of the current meter, so it can be negative after a replacement.
        `postponedUntil` is present from the cancellation of a due job until the next job is created.
      type: object
      required:
        [
          id,
          machineId,
          templateId,
          intervalHours,
          intervalDays,
          assigneeId,
          lastDoneAt,
          lastDoneHours,
          nextDueHours,
          nextDueDate,
          includedScheduleIds,
          isArchived,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        templateId: { $ref: '#/components/schemas/Id' }
        intervalHours: { type: number, format: double, nullable: true }
        intervalDays: { type: integer, nullable: true }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        lastDoneAt: { $ref: '#/components/schemas/NullableInstant' }
        lastDoneHours: { type: number, format: double, nullable: true }
        nextDueHours: { type: number, format: double, nullable: true }
        nextDueDate: { $ref: '#/components/schemas/NullableDate' }
        postponedUntil: { $ref: '#/components/schemas/Date' }
        includedScheduleIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        isArchived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
    TemplateSort: { type: string, enum: [name, itemCount, machineCount] }
    TemplateListItem:
      type: object
      required: [id, name, items, machineCount, version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/TemplateItem' } }
        machineCount: { type: integer }
    TemplatePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TemplateListItem' } }
        totalCount: { type: integer }
    ScheduleSort: { type: string, enum: [expectedDate, unitNumber, templateName] }
    OpenPmJob:
      type: object
      required: [id, scheduleId, name, status, assigneeId, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scheduleId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        version: { $ref: '#/components/schemas/Version' }
    ScheduleOverview:
      description: |
        `expectedDate` is the earlier of the due date and the day on which average usage reaches the due hours.
        `openJob` is the schedule's own job, or that of a larger service which includes it. `assigneeName` is
        the assignee of that job, else the active assignee of the schedule.
      type: object
      required:
        [
          id,
          schedule,
          templateName,
          unitNumber,
          description,
          lastMeterHours,
          averageDailyHours,
          companyDate,
          expectedDate,
          assigneeName,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        schedule: { $ref: '#/components/schemas/PmSchedule' }
        templateName: { type: string }
        unitNumber: { type: string }
        description: { type: string }
        lastMeterHours: { type: number, format: double, nullable: true }
        averageDailyHours: { type: number, format: double, nullable: true }
        companyDate: { $ref: '#/components/schemas/Date' }
        expectedDate: { $ref: '#/components/schemas/NullableDate' }
        assigneeName: { type: string }
        openJob: { $ref: '#/components/schemas/OpenPmJob' }
    SchedulePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScheduleOverview' } }
        totalCount: { type: integer }
    IntervalHours: { type: number, format: double, minimum: 0.1, maximum: 100000, nullable: true }
    IntervalDays: { type: integer, minimum: 1, maximum: 3660, nullable: true }
    ChecklistResult:
      type: object
      required: [id, pmJobId, text, adHoc, result, note, answeredBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pmJobId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        adHoc: { type: boolean }
        result: { nullable: true, allOf: [{ $ref: '#/components/schemas/ChecklistAnswer' }] }
        note: { type: string }
        answeredBy: { $ref: '#/components/schemas/NullableId' }
    OperationPayloads:
      properties:
        saveTemplate: { $ref: '#/components/schemas/SaveTemplatePayload' }
        archiveTemplate: { $ref: '#/components/schemas/ArchiveTemplatePayload' }
        createSchedule: { $ref: '#/components/schemas/CreateSchedulePayload' }
        applySchedule: { $ref: '#/components/schemas/ApplySchedulePayload' }
        updateSchedule: { $ref: '#/components/schemas/UpdateSchedulePayload' }
        archiveSchedule: { $ref: '#/components/schemas/ArchiveSchedulePayload' }
        startService: { $ref: '#/components/schemas/StartServicePayload' }
        answerChecklistItem: { $ref: '#/components/schemas/AnswerChecklistItemPayload' }
        addChecklistItem: { $ref: '#/components/schemas/AddChecklistItemPayload' }
        completePmJob: { $ref: '#/components/schemas/CompletePmJobPayload' }
    SaveTemplatePayload:
      x-minimum-role: dispatcher
      type: object
      required: [id, name, items]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        items:
          {
            type: array,
            minItems: 1,
            maxItems: 200,
            items: { $ref: '#/components/schemas/TemplateItem' },
          }
    ArchiveTemplatePayload:
      x-minimum-role: dispatcher
      type: object
      required: [templateId]
      properties:
        templateId: { $ref: '#/components/schemas/Id' }
    CreateSchedulePayload:
      x-minimum-role: dispatcher
      type: object
      required: [id, machineId, templateId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        templateId: { $ref: '#/components/schemas/Id' }
        intervalHours: { $ref: '#/components/schemas/IntervalHours' }
        intervalDays: { $ref: '#/components/schemas/IntervalDays' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        lastDoneHours: { $ref: '#/components/schemas/Hours' }
        lastDoneAt: { $ref: '#/components/schemas/Instant' }
        includedScheduleIds:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Id' } }
    ApplySchedulePayload:
      description: |
        Adds one schedule to each machine, starting from its current reading and today. It skips retired machines
        and those that have this template. Each schedule includes its machine's schedules of `includedTemplateIds`.
      x-minimum-role: dispatcher
      type: object
      required: [machineIds, templateId]
      properties:
        machineIds:
          { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Id' } }
        templateId: { $ref: '#/components/schemas/Id' }
        intervalHours: { $ref: '#/components/schemas/IntervalHours' }
        intervalDays: { $ref: '#/components/schemas/IntervalDays' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        includedTemplateIds:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Id' } }
    UpdateSchedulePayload:
      description: Replaces the schedule's settings. An absent lastDoneHours or lastDoneAt is unchanged.
      x-minimum-role: dispatcher
      type: object
      required: [scheduleId, templateId]
      properties:
        scheduleId: { $ref: '#/components/schemas/Id' }
        templateId: { $ref: '#/components/schemas/Id' }
        intervalHours: { $ref: '#/components/schemas/IntervalHours' }
        intervalDays: { $ref: '#/components/schemas/IntervalDays' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        lastDoneHours: { $ref: '#/components/schemas/Hours' }
        lastDoneAt: { $ref: '#/components/schemas/Instant' }
        includedScheduleIds:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Id' } }
    ArchiveSchedulePayload:
      x-minimum-role: dispatcher
      type: object
      required: [scheduleId]
      properties:
        scheduleId: { $ref: '#/components/schemas/Id' }
    StartServicePayload:
      description: Creates the schedule's PM job before it is due.
      x-minimum-role: dispatcher
      type: object
      required: [id, scheduleId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scheduleId: { $ref: '#/components/schemas/Id' }
    AnswerChecklistItemPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, itemId, result, note]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        result: { nullable: true, allOf: [{ $ref: '#/components/schemas/ChecklistAnswer' }] }
        note: { $ref: '#/components/schemas/OptionalText' }
    AddChecklistItemPayload:
      x-minimum-role: technician
      type: object
      required: [id, jobId, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/RequiredName' }
    CompletePmJobPayload:
      x-minimum-role: technician
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        isMeterUnreadable: { type: boolean }
