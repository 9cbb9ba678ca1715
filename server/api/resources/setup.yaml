paths:
  /setup-progress:
    get:
      operationId: getSetupProgress
      x-minimum-role: dispatcher
      responses:
        '200':
          description: The state of each step of the first-run checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SetupProgress' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SetupProgress:
      type: object
      required:
        [
          hasMachines,
          hasTechnicians,
          hasCalls,
          hasBillingDetails,
          hasCustomers,
          hasSchedules,
          hasCatalogParts,
        ]
      properties:
        hasMachines: { type: boolean }
        hasTechnicians: { type: boolean }
        hasCalls: { type: boolean }
        hasBillingDetails:
          { type: boolean, description: The company has an address and a labor rate. }
        hasCustomers: { type: boolean }
        hasSchedules: { type: boolean }
        hasCatalogParts: { type: boolean }
