components:
  schemas:
    CatalogPart:
      description: The part of a catalog entry that syncs to phones. It has no cost or price.
      type: object
      required: [id, partNumber, name, barcode, unit, isFluid, isArchived, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        partNumber: { type: string }
        name: { type: string }
        barcode: { type: string }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean }
        isArchived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
