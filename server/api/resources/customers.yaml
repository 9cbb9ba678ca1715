paths:
  /customers:
    get:
      operationId: listCustomers
      summary: Searches names, billing emails, contacts and sites.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: isArchived, in: query, schema: { type: boolean, default: false } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/CustomerSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of customers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerPage' }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}:
    get:
      operationId: getCustomer
      x-minimum-role: dispatcher
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerDetail' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [customer_name_taken]
    CustomerSort: { type: string, enum: [name, billingEmail, paymentTermsDays] }
    CustomerEmail: { type: string, maxLength: 254, pattern: '^\s*([^@\s,;<>]+@[^@\s,;<>]+)?\s*$' }
    CustomerPhone: { type: string, maxLength: 50 }
    CustomerAddress: { type: string, maxLength: 500 }
    CustomerTermsDays:
      description: Null selects the company's terms.
      type: integer
      minimum: 0
      maximum: 365
      nullable: true
    CustomerContact:
      type: object
      required: [id, name, phone, email]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        phone: { $ref: '#/components/schemas/CustomerPhone' }
        email: { $ref: '#/components/schemas/CustomerEmail' }
    CustomerSite:
      type: object
      required: [id, name, address, contactId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        address: { $ref: '#/components/schemas/CustomerAddress' }
        contactId: { $ref: '#/components/schemas/NullableId' }
    Customer:
      description: The part of a customer record that syncs to phones.
      type: object
      required: [id, name, contacts, sites, isArchived, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        contacts: { type: array, items: { $ref: '#/components/schemas/CustomerContact' } }
        sites: { type: array, items: { $ref: '#/components/schemas/CustomerSite' } }
        isArchived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
    CustomerDetail:
      description: A customer as the office sees it.
      type: object
      required:
        [
          id,
          name,
          billingAddress,
          billingEmail,
          paymentTermsDays,
          isTaxExempt,
          contacts,
          sites,
          isArchived,
          openCallCount,
          machineCount,
          version,
        ]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        billingAddress: { type: string }
        billingEmail: { type: string }
        paymentTermsDays: { $ref: '#/components/schemas/CustomerTermsDays' }
        isTaxExempt: { type: boolean }
        contacts: { type: array, items: { $ref: '#/components/schemas/CustomerContact' } }
        sites: { type: array, items: { $ref: '#/components/schemas/CustomerSite' } }
        isArchived: { type: boolean }
        openCallCount: { type: integer }
        machineCount: { type: integer, description: Owned machines that are not retired. }
    CustomerPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CustomerDetail' } }
        totalCount: { type: integer }
    OperationPayloads:
      properties:
        saveCustomer: { $ref: '#/components/schemas/SaveCustomerPayload' }
        archiveCustomer: { $ref: '#/components/schemas/ArchiveCustomerPayload' }
    SaveCustomerPayload:
      description: Creates the customer or replaces its fields. An absent field is empty.
      x-minimum-role: dispatcher
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        billingAddress: { $ref: '#/components/schemas/CustomerAddress' }
        billingEmail: { $ref: '#/components/schemas/CustomerEmail' }
        paymentTermsDays: { $ref: '#/components/schemas/CustomerTermsDays' }
        isTaxExempt: { type: boolean }
        contacts:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/CustomerContact' } }
        sites: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/CustomerSite' } }
    ArchiveCustomerPayload:
      x-minimum-role: dispatcher
      type: object
      required: [customerId, isArchived]
      properties:
        customerId: { $ref: '#/components/schemas/Id' }
        isArchived: { type: boolean }
