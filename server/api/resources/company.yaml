paths:
  /company:
    get:
      operationId: getCompanySettings
      x-minimum-role: dispatcher
      responses:
        '200':
          description: The settings of the user's company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanySettings' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCompanySettings
      x-minimum-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanySettingsPatch' }
      responses:
        '200':
          description: The updated settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanySettings' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [setting_locked]
    Company:
      type: object
      required: [id, name, timeZone, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timeZone: { type: string }
        version: { $ref: '#/components/schemas/Version' }
    CompanySettings:
      type: object
      required:
        [
          name,
          address,
          timeZone,
          currency,
          laborRateCents,
          taxRatePercent,
          isLaborTaxable,
          arePartsTaxable,
          paymentTermsDays,
          firstInvoiceNumber,
          isMailConfigured,
          hasReceivables,
          companyDate,
        ]
      properties:
        name: { type: string }
        address: { type: string }
        timeZone: { type: string }
        currency: { type: string }
        laborRateCents:
          {
            type: integer,
            format: int64,
            nullable: true,
            description: Per hour. Null until it is set.,
          }
        taxRatePercent: { type: number, format: double }
        isLaborTaxable: { type: boolean }
        arePartsTaxable: { type: boolean }
        paymentTermsDays: { type: integer }
        firstInvoiceNumber: { type: integer }
        isMailConfigured: { type: boolean }
        hasReceivables:
          {
            type: boolean,
            description: An invoice or a payment exists. That locks `currency` and `firstInvoiceNumber`.,
          }
        companyDate: { $ref: '#/components/schemas/Date' }
    CompanySettingsPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/RequiredName' }
        address: { type: string, maxLength: 500 }
        timeZone: { type: string, maxLength: 100, description: An IANA name. }
        currency:
          {
            type: string,
            maxLength: 3,
            pattern: '^[A-Z]{3}$',
            description: An ISO 4217 code with two decimal places.,
          }
        laborRateCents: { type: integer, format: int64, minimum: 0, maximum: 100000000 }
        taxRatePercent: { type: number, format: double, minimum: 0, maximum: 100 }
        isLaborTaxable: { type: boolean }
        arePartsTaxable: { type: boolean }
        paymentTermsDays: { type: integer, minimum: 0, maximum: 365 }
        firstInvoiceNumber: { type: integer, minimum: 1, maximum: 999999999 }
