paths:
  /machines/{id}/history:
    get:
      operationId: listMachineHistory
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
          description: 20 calls and PM jobs, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [
          findings_required,
          timer_running,
          reason_required,
          damage_note_too_short,
          job_closed,
          job_started,
          invalid_transition,
          assignee_inactive,
          labor_range_invalid,
          job_invoiced,
          damage_photo_permanent,
        ]
    JobType: { type: string, enum: [call, pm] }
    Priority: { type: string, enum: [low, normal, urgent] }
    JobStatus:
      description: A call is never `due`. A PM job is `due`, `in_progress`, `completed` or `cancelled`.
      type: string
      enum: [new, assigned, due, in_progress, on_hold, completed, cancelled]
    PartUnit: { type: string, enum: [ea, L, qt, gal, kg] }
    Quantity: { type: number, format: double, minimum: 0.001, maximum: 100000 }
    ServiceCall:
      description: "`deliveredAt` is when the assignee's phone acknowledged the assignment. `closedAt` is the time of completion or cancellation."
      type: object
      required:
        [
          type,
          id,
          companyId,
          machineId,
          assigneeId,
          createdAt,
          assignedAt,
          deliveredAt,
          startedAt,
          completedAt,
          closedAt,
          updatedAt,
          version,
          cancelReason,
          laborEntries,
          parts,
          photos,
          notes,
          readings,
          status,
          number,
          customerName,
          customerId,
          customerSiteId,
          customerReference,
          complaint,
          priority,
          siteNote,
          dueAt,
          isMachineDown,
          sourcePmJobId,
          holdReason,
          findings,
          damageFlag,
          damageNote,
          damageReviewed,
          createdBy,
        ]
      properties:
        type: { type: string, enum: [call] }
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        assignedAt: { $ref: '#/components/schemas/NullableInstant' }
        deliveredAt: { $ref: '#/components/schemas/NullableInstant' }
        startedAt: { $ref: '#/components/schemas/NullableInstant' }
        completedAt: { $ref: '#/components/schemas/NullableInstant' }
        closedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        cancelReason: { type: string }
        laborEntries: { type: array, items: { $ref: '#/components/schemas/LaborEntry' } }
        parts: { type: array, items: { $ref: '#/components/schemas/PartUsage' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        notes: { type: array, items: { $ref: '#/components/schemas/JobNote' } }
        readings: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }
        signature: { $ref: '#/components/schemas/Signature' }
        status: { $ref: '#/components/schemas/JobStatus' }
        number: { type: integer }
        customerName: { type: string }
        customerId: { $ref: '#/components/schemas/NullableId' }
        customerSiteId: { $ref: '#/components/schemas/NullableId' }
        customerReference: { type: string }
        complaint: { type: string }
        priority: { $ref: '#/components/schemas/Priority' }
        siteNote: { type: string }
        dueAt: { $ref: '#/components/schemas/NullableInstant' }
        isMachineDown: { type: boolean }
        sourcePmJobId: { $ref: '#/components/schemas/NullableId' }
        holdReason: { type: string }
        findings: { type: string }
        damageFlag: { type: boolean }
        damageNote: { type: string }
        damageReviewed: { type: boolean }
        createdBy: { $ref: '#/components/schemas/Id' }
    PmJob:
      type: object
      required:
        [
          type,
          id,
          companyId,
          machineId,
          assigneeId,
          createdAt,
          assignedAt,
          deliveredAt,
          startedAt,
          completedAt,
          closedAt,
          updatedAt,
          version,
          cancelReason,
          laborEntries,
          parts,
          photos,
          notes,
          readings,
          status,
          name,
          scheduleId,
          dueReason,
          dueHours,
          dueDate,
          isMeterUnreadable,
          followUpCallIds,
          checklist,
        ]
      properties:
        type: { type: string, enum: [pm] }
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        assignedAt: { $ref: '#/components/schemas/NullableInstant' }
        deliveredAt: { $ref: '#/components/schemas/NullableInstant' }
        startedAt: { $ref: '#/components/schemas/NullableInstant' }
        completedAt: { $ref: '#/components/schemas/NullableInstant' }
        closedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
        cancelReason: { type: string }
        laborEntries: { type: array, items: { $ref: '#/components/schemas/LaborEntry' } }
        parts: { type: array, items: { $ref: '#/components/schemas/PartUsage' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        notes: { type: array, items: { $ref: '#/components/schemas/JobNote' } }
        readings: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }
        signature: { $ref: '#/components/schemas/Signature' }
        status: { $ref: '#/components/schemas/JobStatus' }
        name: { type: string }
        scheduleId: { $ref: '#/components/schemas/Id' }
        dueReason: { $ref: '#/components/schemas/DueReason' }
        dueHours: { type: number, format: double, nullable: true }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        isMeterUnreadable: { type: boolean }
        followUpCallIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        checklist: { type: array, items: { $ref: '#/components/schemas/ChecklistResult' } }
    LaborEntry:
      type: object
      required: [id, jobId, jobType, userId, startAt, endAt, minutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        jobType: { $ref: '#/components/schemas/JobType' }
        userId: { $ref: '#/components/schemas/Id' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/NullableInstant' }
        minutes: { type: integer, description: Rounded up. 0 while the timer runs. }
    PartUsage:
      type: object
      required:
        [
          id,
          jobId,
          jobType,
          name,
          partNumber,
          quantity,
          unit,
          isFluid,
          catalogPartId,
          addedBy,
          addedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        jobType: { $ref: '#/components/schemas/JobType' }
        name: { type: string }
        partNumber: { type: string }
        quantity: { type: number, format: double }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean }
        catalogPartId: { $ref: '#/components/schemas/NullableId' }
        addedBy: { $ref: '#/components/schemas/Id' }
        addedAt: { $ref: '#/components/schemas/Instant' }
    JobNoteKind: { type: string, enum: [conflict, follow_up] }
    JobNote:
      description: A conflict note holds the text of a stale operation and has that operation's id.
      type: object
      required: [id, kind, text, authorId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/JobNoteKind' }
        text: { type: string }
        authorId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    SignaturePath:
      description: SVG path data with integer M and L commands in a 1000 by 400 box, such as `M10 20 L15 24`.
      type: string
      maxLength: 30000
      pattern: '^(M\d{1,4} \d{1,4}( [ML]\d{1,4} \d{1,4})*)?$'
    Signature:
      type: object
      required: [signerName, path, signedAt]
      properties:
        signerName: { type: string }
        path: { $ref: '#/components/schemas/SignaturePath' }
        signedAt: { $ref: '#/components/schemas/Instant' }
    HistoryPage:
      type: object
      required: [calls, pmJobs, nextCursor]
      properties:
        calls: { type: array, items: { $ref: '#/components/schemas/ServiceCall' } }
        pmJobs: { type: array, items: { $ref: '#/components/schemas/PmJob' } }
        nextCursor: { type: string, nullable: true }
    OperationPayloads:
      properties:
        createCall: { $ref: '#/components/schemas/CreateCallPayload' }
        updateCall: { $ref: '#/components/schemas/UpdateCallPayload' }
        assignJob: { $ref: '#/components/schemas/AssignJobPayload' }
        startTimer: { $ref: '#/components/schemas/StartTimerPayload' }
        stopTimer: { $ref: '#/components/schemas/StopTimerPayload' }
        saveLaborEntry: { $ref: '#/components/schemas/SaveLaborEntryPayload' }
        removeLaborEntry: { $ref: '#/components/schemas/RemoveLaborEntryPayload' }
        saveFindings: { $ref: '#/components/schemas/SaveFindingsPayload' }
        completeCall: { $ref: '#/components/schemas/CompleteCallPayload' }
        holdCall: { $ref: '#/components/schemas/HoldCallPayload' }
        resumeCall: { $ref: '#/components/schemas/ResumeCallPayload' }
        cancelJob: { $ref: '#/components/schemas/CancelJobPayload' }
        reopenCall: { $ref: '#/components/schemas/ReopenCallPayload' }
        addPart: { $ref: '#/components/schemas/AddPartPayload' }
        removePart: { $ref: '#/components/schemas/RemovePartPayload' }
        flagDamage: { $ref: '#/components/schemas/FlagDamagePayload' }
        reviewDamage: { $ref: '#/components/schemas/ReviewDamagePayload' }
        removePhoto: { $ref: '#/components/schemas/RemovePhotoPayload' }
        signJob: { $ref: '#/components/schemas/SignJobPayload' }
    CreateCallPayload:
      x-minimum-role: technician
      type: object
      required: [id, machineId, customerName, complaint, priority]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        machineId: { $ref: '#/components/schemas/Id' }
        customerName: { $ref: '#/components/schemas/RequiredName' }
        complaint: { $ref: '#/components/schemas/RequiredText' }
        priority: { $ref: '#/components/schemas/Priority' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
        customerId: { $ref: '#/components/schemas/NullableId' }
        customerSiteId: { $ref: '#/components/schemas/NullableId' }
        dueAt: { $ref: '#/components/schemas/NullableInstant' }
        sourcePmJobId: { $ref: '#/components/schemas/NullableId' }
        customerReference: { $ref: '#/components/schemas/OptionalName' }
        siteNote: { $ref: '#/components/schemas/OptionalText' }
        isMachineDown: { type: boolean }
    UpdateCallPayload:
      description: An absent field is unchanged; null clears it.
      x-minimum-role: dispatcher
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        customerName: { $ref: '#/components/schemas/RequiredName' }
        complaint: { $ref: '#/components/schemas/RequiredText' }
        priority: { $ref: '#/components/schemas/Priority' }
        customerId:
          {
            type: string,
            format: uuid,
            nullable: true,
            x-go-type: 'nullable.Nullable[ID]',
            x-go-type-skip-optional-pointer: true,
            x-omitempty: true,
          }
        customerSiteId:
          {
            type: string,
            format: uuid,
            nullable: true,
            x-go-type: 'nullable.Nullable[ID]',
            x-go-type-skip-optional-pointer: true,
            x-omitempty: true,
          }
        dueAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            x-go-type: 'nullable.Nullable[Instant]',
            x-go-type-skip-optional-pointer: true,
            x-omitempty: true,
          }
        customerReference: { $ref: '#/components/schemas/OptionalName' }
        siteNote: { $ref: '#/components/schemas/OptionalText' }
        isMachineDown: { type: boolean }
    AssignJobPayload:
      x-minimum-role: dispatcher
      type: object
      required: [jobId, assigneeId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        assigneeId: { $ref: '#/components/schemas/NullableId' }
    StartTimerPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, laborEntryId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        laborEntryId: { $ref: '#/components/schemas/Id' }
    StopTimerPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, laborEntryId, startAt]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        laborEntryId: { $ref: '#/components/schemas/Id' }
        startAt: { $ref: '#/components/schemas/Instant' }
    SaveLaborEntryPayload:
      description: Adds a finished labor entry, or corrects the one with this id.
      x-minimum-role: technician
      type: object
      required: [id, jobId, userId, startAt, endAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
    RemoveLaborEntryPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, laborEntryId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        laborEntryId: { $ref: '#/components/schemas/Id' }
    SaveFindingsPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, findings]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        findings: { $ref: '#/components/schemas/OptionalText' }
    CompleteCallPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, findings]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        findings: { $ref: '#/components/schemas/OptionalText' }
        isBackInService: { type: boolean }
    HoldCallPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, reason]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/OptionalText' }
    ResumeCallPayload:
      x-minimum-role: technician
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
    CancelJobPayload:
      x-minimum-role: dispatcher
      type: object
      required: [jobId, reason]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/OptionalText' }
    ReopenCallPayload:
      x-minimum-role: dispatcher
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
    AddPartPayload:
      x-minimum-role: technician
      type: object
      required: [id, jobId, name, quantity, unit, isFluid]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean }
        partNumber: { $ref: '#/components/schemas/OptionalName' }
        catalogPartId: { $ref: '#/components/schemas/NullableId' }
    RemovePartPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, partId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        partId: { $ref: '#/components/schemas/Id' }
    FlagDamagePayload:
      x-minimum-role: technician
      type: object
      required: [jobId, note]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/OptionalText' }
    ReviewDamagePayload:
      description: '`note` is the damage note that the reviewer read. The operation is a conflict when the note has changed.'
      x-minimum-role: dispatcher
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/OptionalText' }
    RemovePhotoPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, photoId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        photoId: { $ref: '#/components/schemas/Id' }
    SignJobPayload:
      x-minimum-role: technician
      type: object
      required: [jobId, signerName, path]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        signerName: { $ref: '#/components/schemas/OptionalName' }
        path: { $ref: '#/components/schemas/SignaturePath' }
