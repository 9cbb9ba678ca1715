openapi: 3.0.3
info:
  title: Wrenchline API
  version: 1.0.0
  description: |
    Instants are RFC 3339 in UTC, dates are in the company's time zone, and money is integer cents.
    Optional text is an empty string in responses.

    `x-minimum-role` on a route or an operation payload names the lowest role that may use it
    (anonymous < technician < dispatcher < admin). `x-max-body-bytes` replaces the default request
    body limit of 256 KiB.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      x-minimum-role: anonymous
      responses:
        '200':
          description: The check passed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL answers; 503 when it does not.
      security: []
      x-minimum-role: anonymous
      responses:
        '200':
          description: The check passed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Search: { name: search, in: query, schema: { type: string, maxLength: 200 } }
    Page:
      { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 1000000, default: 1 } }
    PageSize:
      {
        name: pageSize,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 5000, default: 50 },
      }
    Order: { name: order, in: query, schema: { $ref: '#/components/schemas/SortOrder' } }
    FromDate:
      {
        name: from,
        in: query,
        required: true,
        description: First day of the range.,
        schema: { $ref: '#/components/schemas/Date' },
      }
    ToDate:
      {
        name: to,
        in: query,
        required: true,
        description: Last day of the range.,
        schema: { $ref: '#/components/schemas/Date' },
      }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Pdf:
      description: A PDF document.
      content:
        application/pdf:
          schema: { type: string, format: binary }
  schemas:
    Id: { type: string, format: uuid }
    NullableId: { type: string, format: uuid, nullable: true }
    Instant: { type: string, format: date-time }
    NullableInstant: { type: string, format: date-time, nullable: true }
    Date: { type: string, format: date, x-go-type: string }
    NullableDate: { type: string, format: date, nullable: true, x-go-type: string }
    Version: { type: integer, format: int64, minimum: 0 }
    Cents: { type: integer, format: int64 }
    SortOrder: { type: string, enum: [asc, desc] }
    RequiredName: { type: string, minLength: 1, maxLength: 200, pattern: '[^\p{Z}\p{Cc}]' }
    OptionalName: { type: string, maxLength: 200 }
    RequiredText: { type: string, minLength: 1, maxLength: 10000, pattern: '[^\p{Z}\p{Cc}]' }
    OptionalText: { type: string, maxLength: 10000 }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          { type: string, description: Technical detail. Clients map `code` to the user's words. }
        field: { type: string, description: The request field that caused the error. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - field_required
        - field_too_short
        - field_too_long
        - field_out_of_range
        - field_invalid
        - unauthorized
        - forbidden
        - not_found
        - duplicate_id
        - record_changed
        - request_timeout
        - body_too_large
        - rate_limited
        - internal_error
        - unavailable
