paths:
  /photos:
    post:
      operationId: uploadPhoto
      summary: Stores a JPEG once for each `id`.
      x-minimum-role: technician
      x-max-body-bytes: 15728640
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: The photo is stored and attached to its job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredPhoto' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    get:
      operationId: downloadPhoto
      x-minimum-role: technician
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The upright image, without metadata.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [photo_invalid, photo_too_large]
    PhotoSize: { type: string, enum: [full, thumbnail] }
    Photo:
      type: object
      required: [id, jobId, jobType, checklistItemId, isDamage, storageKey, takenAt, takenBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        jobType: { $ref: '#/components/schemas/JobType' }
        checklistItemId: { $ref: '#/components/schemas/NullableId' }
        isDamage: { type: boolean }
        storageKey: { type: string }
        takenAt: { $ref: '#/components/schemas/Instant' }
        takenBy: { $ref: '#/components/schemas/Id' }
    PhotoUpload:
      type: object
      required: [id, jobId, jobType, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        jobType: { $ref: '#/components/schemas/JobType' }
        checklistItemId: { $ref: '#/components/schemas/Id' }
        isDamage: { type: boolean }
        takenAt: { $ref: '#/components/schemas/Instant' }
        file: { type: string, format: binary }
    StoredPhoto:
      type: object
      required: [id, storageKey]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        storageKey: { type: string }
