paths:
  /damage-reports:
    get:
      operationId: listDamageReports
      summary: Lists the Damage inbox, or with isReviewed the calls that have left it.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: isReviewed, in: query, schema: { type: boolean, default: false } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of flagged calls, by the time of the flag.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DamageReportPage' }
        default: { $ref: '#/components/responses/Failure' }
  /job-reviews:
    get:
      operationId: listJobReviews
      summary: Lists the jobs that have unresolved review items.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of jobs, by the time of their oldest item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobReviewPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReviewKind:
      description: A `late_` entry arrived after someone else closed or reassigned the job.
      type: string
      enum:
        - conflict_note
        - late_labor
        - late_part
        - late_photo
        - late_damage
        - late_signature
        - late_checklist
        - late_reading
        - late_removal
        - meter_unreadable
        - failed_item
    ReviewItem:
      type: object
      required: [id, kind, detail, userName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ReviewKind' }
        detail: { type: string }
        userName: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    JobReview:
      type: object
      required: [id, job, reviewItems]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        job: { $ref: '#/components/schemas/JobSummary' }
        reviewItems: { type: array, items: { $ref: '#/components/schemas/ReviewItem' } }
    JobReviewPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobReview' } }
        totalCount: { type: integer }
    DamageReport:
      type: object
      required: [id, job, note, flaggedAt, flaggedByName, photoIds]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        job: { $ref: '#/components/schemas/JobSummary' }
        note: { type: string }
        flaggedAt: { $ref: '#/components/schemas/Instant' }
        flaggedByName: { type: string }
        photoIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    DamageReportPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DamageReport' } }
        totalCount: { type: integer }
    OperationPayloads:
      properties:
        resolveReviewItems: { $ref: '#/components/schemas/ResolveReviewItemsPayload' }
    ResolveReviewItemsPayload:
      x-minimum-role: dispatcher
      type: object
      required: [jobId, itemIds]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        itemIds:
          { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
