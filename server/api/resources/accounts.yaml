paths:
  /me/deletion-request:
    post:
      operationId: requestDeletion
      x-minimum-role: technician
      responses:
        '204': { description: The request is recorded and the administrators are emailed. }
        default: { $ref: '#/components/responses/Failure' }
  /users:
    get:
      operationId: listUsers
      summary: Lists accounts, except those whose personal data is deleted.
      x-minimum-role: dispatcher
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: hasDeletionRequest, in: query, schema: { type: boolean } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/AccountSort' } }
        - { $ref: '#/components/parameters/Order' }
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/PageSize' }
      responses:
        '200':
          description: One page of accounts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUser
      summary: Issues an account. Without `password` it also issues an invitation link.
      x-minimum-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewUser' }
      responses:
        '201':
          description: The new account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}:
    patch:
      operationId: updateUser
      summary: Disabling revokes the user's tokens, closes their sockets and stops their timer.
      x-minimum-role: admin
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}/password-link:
    post:
      operationId: issuePasswordLink
      summary: Issues an invitation or reset link, which replaces any earlier one.
      x-minimum-role: admin
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '201':
          description: The new link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasswordLink' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}/deletion-request:
    delete:
      operationId: dismissDeletionRequest
      x-minimum-role: admin
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The request is closed and the account is unchanged. }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}/personal-data:
    delete:
      operationId: deletePersonalData
      summary: Deletes the name, email, credentials and tokens of a user who asked for it or is disabled.
      x-minimum-role: admin
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The data is deleted. Service and billing records remain. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [email_taken, last_administrator, user_disabled, deletion_not_requested]
    Role: { type: string, enum: [technician, dispatcher, admin] }
    Email: { type: string, maxLength: 254, pattern: '^\s*[^@\s]+@[^@\s]+\s*$' }
    Password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    User:
      type: object
      required: [id, companyId, name, role, active, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string, description: A technician receives only their own. }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
    NewUser:
      type: object
      required: [name, email, role]
      properties:
        name: { $ref: '#/components/schemas/RequiredName' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        password: { $ref: '#/components/schemas/Password' }
    UserPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/RequiredName' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    Account:
      allOf:
        - { $ref: '#/components/schemas/User' }
        - type: object
          required: [hasPassword, lastSyncedAt, deletionRequestedAt, openJobCount, hasRunningTimer]
          properties:
            hasPassword: { type: boolean }
            lastSyncedAt: { $ref: '#/components/schemas/NullableInstant' }
            deletionRequestedAt: { $ref: '#/components/schemas/NullableInstant' }
            openJobCount: { type: integer }
            hasRunningTimer: { type: boolean }
            invitation: { $ref: '#/components/schemas/PasswordLink' }
    AccountSort: { type: string, enum: [name, email, role, lastSyncedAt, deletionRequestedAt] }
    AccountPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Account' } }
        totalCount: { type: integer }
    PasswordLink:
      description: Returned only by the request that issues it.
      type: object
      required: [url, expiresAt, isMailed]
      properties:
        url: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        isMailed: { type: boolean }
