paths:
  /reports/revenue:
    get:
      operationId: getRevenueTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: customerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The revenue of each period, before tax.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevenueTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/revenue/customers:
    get:
      operationId: listCustomerRevenue
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of customers, ordered by revenue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerRevenuePage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/revenue/entries:
    get:
      operationId: listRevenueEntries
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: customerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the invoices, credit notes and voids dated in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevenueEntryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/labor:
    get:
      operationId: getLaborReport
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200':
          description: The minutes recorded and billed per technician.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LaborReport' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/labor/jobs:
    get:
      operationId: listJobLabor
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - {
            name: technicianId,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the jobs with minutes recorded or billed in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobLaborPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/maintenance-cost:
    get:
      operationId: getCostTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: machineId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The cost of the jobs closed in each period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CostTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/maintenance-cost/machines:
    get:
      operationId: listMachineCosts
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: machineId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/MachineCostSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the machines with a job closed in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MachineCostPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/maintenance-cost/jobs:
    get:
      operationId: listJobCosts
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: machineId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the jobs closed in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobCostPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/damage:
    get:
      operationId: getDamageTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200':
          description: The damage flagged in each period, and what it has recovered so far.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DamageTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/damage/calls:
    get:
      operationId: listDamageRecoveries
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: outcome, in: query, schema: { $ref: '#/components/schemas/DamageOutcome' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the calls with damage flagged in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DamageRecoveryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/unbilled:
    get:
      operationId: getUnbilledTrend
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200':
          description: The work closed in each period that is still unbilled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnbilledTrend' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/unbilled/jobs:
    get:
      operationId: listUnbilledWork
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { name: stage, in: query, schema: { $ref: '#/components/schemas/UnbilledStage' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the unbilled work closed in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnbilledWorkPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    RevenueAmounts:
      description: Amounts are before tax. A void is subtracted on its own date.
      type: object
      required: [invoiceCount, invoicedCents, creditedCents, revenueCents]
      properties:
        invoiceCount: { type: integer }
        invoicedCents: { $ref: '#/components/schemas/Cents' }
        creditedCents: { $ref: '#/components/schemas/Cents' }
        revenueCents: { $ref: '#/components/schemas/Cents' }
    RevenuePeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - { $ref: '#/components/schemas/RevenueAmounts' }
    RevenueTrend:
      type: object
      required: [totals, periods]
      properties:
        totals: { $ref: '#/components/schemas/RevenuePeriod' }
        periods: { type: array, items: { $ref: '#/components/schemas/RevenuePeriod' } }
    CustomerRevenue:
      allOf:
        - { $ref: '#/components/schemas/RevenueAmounts' }
        - type: object
          required: [customerId, customerName]
          properties:
            customerId: { $ref: '#/components/schemas/Id' }
            customerName: { type: string }
    CustomerRevenuePage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CustomerRevenue' } }
        totalCount: { type: integer }
    RevenueEntry:
      type: object
      required: [entryDate, kind, number, invoiceId, jobTitle, customerName, amountCents]
      properties:
        entryDate: { $ref: '#/components/schemas/Date' }
        kind: { $ref: '#/components/schemas/LedgerEntryKind' }
        number: { type: integer, description: The number of the invoice or credit note. }
        invoiceId: { $ref: '#/components/schemas/Id' }
        jobTitle: { type: string }
        customerName: { type: string }
        amountCents: { $ref: '#/components/schemas/Cents' }
    RevenueEntryPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RevenueEntry' } }
        totalCount: { type: integer }
    LaborReport:
      type: object
      required: [technicians]
      properties:
        technicians: { type: array, items: { $ref: '#/components/schemas/TechnicianLabor' } }
    TechnicianLabor:
      description: The row without a userId holds the labor lines that the office added to invoices.
      type: object
      required: [userId, name, recordedMinutes, billedMinutes, billedCents]
      properties:
        userId: { $ref: '#/components/schemas/NullableId' }
        name: { type: string }
        recordedMinutes: { type: integer }
        billedMinutes: { type: integer }
        billedCents: { $ref: '#/components/schemas/Cents' }
    JobLabor:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - type: object
          required: [recordedMinutes, billedMinutes, billedCents]
          properties:
            recordedMinutes: { type: integer }
            billedMinutes: { type: integer }
            billedCents: { $ref: '#/components/schemas/Cents' }
    JobLaborPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobLabor' } }
        totalCount: { type: integer }
    CostAmounts:
      description: Labor is valued at the company's labor rate, and parts at their cost when used.
      type: object
      required: [laborMinutes, laborCents, partsCents, totalCents, uncostedPartCount]
      properties:
        laborMinutes: { type: integer }
        laborCents: { $ref: '#/components/schemas/Cents' }
        partsCents: { $ref: '#/components/schemas/Cents' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        uncostedPartCount: { type: integer }
    CostPeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - { $ref: '#/components/schemas/CostAmounts' }
        - type: object
          required: [jobCount]
          properties:
            jobCount: { type: integer }
    CostTrend:
      type: object
      required: [totals, periods]
      properties:
        totals: { $ref: '#/components/schemas/CostPeriod' }
        periods: { type: array, items: { $ref: '#/components/schemas/CostPeriod' } }
    MachineCostSort: { type: string, enum: [totalCents, centsPerMeterHour, jobCount] }
    MachineCost:
      allOf:
        - { $ref: '#/components/schemas/CostAmounts' }
        - type: object
          required: [machineId, unitNumber, description, jobCount, meterHours, centsPerMeterHour]
          properties:
            machineId: { $ref: '#/components/schemas/Id' }
            unitNumber: { type: string }
            description: { type: string }
            jobCount: { type: integer }
            meterHours:
              {
                type: number,
                format: double,
                nullable: true,
                description: Null unless the readings show use in the range.,
              }
            centsPerMeterHour: { type: integer, format: int64, nullable: true }
    MachineCostPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MachineCost' } }
        totalCount: { type: integer }
    JobCost:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - { $ref: '#/components/schemas/CostAmounts' }
        - type: object
          required: [closedAt]
          properties:
            closedAt: { $ref: '#/components/schemas/Instant' }
    JobCostPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobCost' } }
        totalCount: { type: integer }
    DamageOutcome: { type: string, enum: [billed, waived, unbilled] }
    DamageAmounts:
      description: Billed and recovered amounts are before tax and after credit notes.
      type: object
      required: [repairCents, billedCents, recoveredCents]
      properties:
        repairCents: { $ref: '#/components/schemas/Cents' }
        billedCents: { $ref: '#/components/schemas/Cents' }
        recoveredCents: { $ref: '#/components/schemas/Cents' }
    DamagePeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - { $ref: '#/components/schemas/DamageAmounts' }
        - type: object
          required: [flaggedCount, billedCount, waivedCount]
          properties:
            flaggedCount: { type: integer }
            billedCount: { type: integer }
            waivedCount: { type: integer }
    DamageTrend:
      type: object
      required: [totals, periods]
      properties:
        totals: { $ref: '#/components/schemas/DamagePeriod' }
        periods: { type: array, items: { $ref: '#/components/schemas/DamagePeriod' } }
    DamageRecovery:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - { $ref: '#/components/schemas/DamageAmounts' }
        - type: object
          required: [flaggedAt, damageNote, outcome]
          properties:
            flaggedAt: { $ref: '#/components/schemas/Instant' }
            damageNote: { type: string }
            outcome: { $ref: '#/components/schemas/DamageOutcome' }
    DamageRecoveryPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DamageRecovery' } }
        totalCount: { type: integer }
    UnbilledStage: { type: string, enum: [draft, customer, internal] }
    UnbilledPeriod:
      allOf:
        - { $ref: '#/components/schemas/ReportPeriod' }
        - type: object
          required: [jobCount, draftCents, customerCents, internalCents]
          properties:
            jobCount: { type: integer }
            draftCents: { $ref: '#/components/schemas/Cents' }
            customerCents: { $ref: '#/components/schemas/Cents' }
            internalCents: { $ref: '#/components/schemas/Cents' }
    UnbilledTrend:
      type: object
      required: [totals, periods, earliestClosedAt]
      properties:
        totals: { $ref: '#/components/schemas/UnbilledPeriod' }
        periods: { type: array, items: { $ref: '#/components/schemas/UnbilledPeriod' } }
        earliestClosedAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'When the oldest unbilled job closed, whatever the range.',
          }
    UnbilledWork:
      allOf:
        - { $ref: '#/components/schemas/ReportJob' }
        - type: object
          required: [closedAt, stage, draftInvoiceId, estimatedCents]
          properties:
            closedAt: { $ref: '#/components/schemas/Instant' }
            stage: { $ref: '#/components/schemas/UnbilledStage' }
            draftInvoiceId: { $ref: '#/components/schemas/NullableId' }
            estimatedCents: { $ref: '#/components/schemas/Cents' }
    UnbilledWorkPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnbilledWork' } }
        totalCount: { type: integer }
