paths:
  /inventory/parts:
    get:
      operationId: listInventoryParts
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: filter, in: query, schema: { type: string, enum: [reorder, negative, archived] } }
        - {
            name: sort,
            in: query,
            schema:
              { type: string, enum: [partNumber, name, costCents, priceCents, totalQuantity] },
          }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the catalog with stock on hand.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InventoryPartPage' }
        default: { $ref: '#/components/responses/Failure' }
  /inventory/parts/{id}:
    get:
      operationId: getInventoryPart
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: A catalog entry with its stock by location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InventoryPartDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /inventory/parts/{id}/movements:
    get:
      operationId: listStockMovements
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the part's ledger, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockMovementPage' }
        default: { $ref: '#/components/responses/Failure' }
  /inventory/stock:
    get:
      operationId: listLocationStock
      x-minimum-role: dispatcher
      parameters:
        - {
            name: truckUserId,
            in: query,
            description: Omit for the shop.,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - { $ref: '#/components/parameters/Search' }
        - { name: sort, in: query, schema: { type: string, enum: [partNumber, name, quantity] } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of the parts that a location holds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationStockPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [part_number_taken, unit_in_use, same_location, insufficient_stock]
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
    InventoryPart:
      type: object
      required:
        [
          id,
          partNumber,
          name,
          barcode,
          unit,
          isFluid,
          isArchived,
          costCents,
          priceCents,
          reorderPoint,
          shopQuantity,
          truckQuantity,
          totalQuantity,
          needsReorder,
          hasNegativeStock,
          version,
        ]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        id: { $ref: '#/components/schemas/Id' }
        partNumber: { type: string }
        name: { type: string }
        barcode: { type: string }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean }
        isArchived: { type: boolean }
        costCents: { type: integer, format: int64, nullable: true }
        priceCents: { type: integer, format: int64, nullable: true }
        reorderPoint: { type: number, format: double, nullable: true }
        shopQuantity: { type: number, format: double }
        truckQuantity: { type: number, format: double }
        totalQuantity: { type: number, format: double }
        needsReorder: { type: boolean, description: totalQuantity is at or below reorderPoint. }
        hasNegativeStock: { type: boolean }
    InventoryPartPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InventoryPart' } }
        totalCount: { type: integer }
    InventoryPartDetail:
      type: object
      required: [part, levels]
      properties:
        part: { $ref: '#/components/schemas/InventoryPart' }
        levels: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
    StockLevel:
      description: A null `truckUserId` is the shop, here and in every stock payload.
      type: object
      required: [truckUserId, truckUserName, quantity]
      properties:
        truckUserId: { $ref: '#/components/schemas/NullableId' }
        truckUserName: { type: string }
        quantity: { type: number, format: double }
    LocationStock:
      type: object
      required: [id, partNumber, name, unit, quantity]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        partNumber: { type: string }
        name: { type: string }
        unit: { $ref: '#/components/schemas/PartUnit' }
        quantity: { type: number, format: double }
    LocationStockPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LocationStock' } }
        totalCount: { type: integer }
    StockMovementKind: { type: string, enum: [receipt, transfer, count, use, return] }
    StockMovement:
      type: object
      required:
        [id, kind, quantity, truckUserName, jobId, callNumber, pmJobName, note, userName, movedAt]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/StockMovementKind' }
        quantity: { type: number, format: double }
        truckUserName: { type: string }
        jobId: { $ref: '#/components/schemas/NullableId' }
        callNumber: { type: integer, nullable: true }
        pmJobName: { type: string }
        note: { type: string }
        userName: { type: string }
        movedAt: { $ref: '#/components/schemas/Instant' }
    StockMovementPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMovement' } }
        totalCount: { type: integer }
    OperationPayloads:
      properties:
        saveCatalogPart: { $ref: '#/components/schemas/SaveCatalogPartPayload' }
        receiveStock: { $ref: '#/components/schemas/ReceiveStockPayload' }
        transferStock: { $ref: '#/components/schemas/TransferStockPayload' }
        countStock: { $ref: '#/components/schemas/CountStockPayload' }
    SaveCatalogPartPayload:
      x-minimum-role: dispatcher
      type: object
      required: [id, partNumber, name, unit, isFluid]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        partNumber: { $ref: '#/components/schemas/RequiredName' }
        name: { $ref: '#/components/schemas/RequiredName' }
        unit: { $ref: '#/components/schemas/PartUnit' }
        isFluid: { type: boolean }
        barcode: { $ref: '#/components/schemas/OptionalName' }
        costCents: { type: integer, format: int64, minimum: 0, maximum: 100000000, nullable: true }
        priceCents: { type: integer, format: int64, minimum: 0, maximum: 100000000, nullable: true }
        reorderPoint: { type: number, format: double, minimum: 0, maximum: 100000, nullable: true }
        isArchived: { type: boolean }
    ReceiveStockPayload:
      x-minimum-role: dispatcher
      type: object
      required: [catalogPartId, quantity]
      properties:
        catalogPartId: { $ref: '#/components/schemas/Id' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        truckUserId: { $ref: '#/components/schemas/NullableId' }
        note: { $ref: '#/components/schemas/OptionalName' }
    TransferStockPayload:
      x-minimum-role: dispatcher
      type: object
      required: [catalogPartId, quantity, fromTruckUserId, toTruckUserId]
      properties:
        catalogPartId: { $ref: '#/components/schemas/Id' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        fromTruckUserId: { $ref: '#/components/schemas/NullableId' }
        toTruckUserId: { $ref: '#/components/schemas/NullableId' }
        note: { $ref: '#/components/schemas/OptionalName' }
    CountStockPayload:
      x-minimum-role: dispatcher
      type: object
      required: [catalogPartId, quantity]
      properties:
        catalogPartId: { $ref: '#/components/schemas/Id' }
        quantity: { type: number, format: double, minimum: 0, maximum: 100000 }
        truckUserId: { $ref: '#/components/schemas/NullableId' }
        note: { $ref: '#/components/schemas/OptionalName' }
