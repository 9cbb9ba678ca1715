components:
  schemas:
    ErrorCode:
      enum: [interval_required, checklist_incomplete, service_already_open, machine_retired]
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
        includedScheduleIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        isArchived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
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
        intervalHours:
          { type: number, format: double, minimum: 0.1, maximum: 100000, nullable: true }
        intervalDays: { type: integer, minimum: 1, maximum: 3660, nullable: true }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        lastDoneHours: { $ref: '#/components/schemas/Hours' }
        lastDoneAt: { $ref: '#/components/schemas/Instant' }
        includedScheduleIds:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Id' } }
    UpdateSchedulePayload:
      description: Replaces the schedule's settings. An absent lastDoneHours or lastDoneAt is unchanged.
      x-minimum-role: dispatcher
      type: object
      required: [scheduleId, templateId]
      properties:
        scheduleId: { $ref: '#/components/schemas/Id' }
        templateId: { $ref: '#/components/schemas/Id' }
        intervalHours:
          { type: number, format: double, minimum: 0.1, maximum: 100000, nullable: true }
        intervalDays: { type: integer, minimum: 1, maximum: 3660, nullable: true }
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
