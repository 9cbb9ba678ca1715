components:
  schemas:
    CustomerContact:
      type: object
      required: [id, name, phone, email]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        phone: { type: string, maxLength: 50 }
        email: { type: string, maxLength: 254 }
    CustomerSite:
      type: object
      required: [id, name, address, contactId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredName' }
        address: { type: string, maxLength: 500 }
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
