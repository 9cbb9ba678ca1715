paths:
  /auth/login:
    post:
      operationId: logIn
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The tokens and their user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issues a new access token. The refresh token does not rotate.
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The tokens and their user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: The refresh token is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    post:
      operationId: changePassword
      summary: Revokes every refresh token of the user and issues a new session.
      x-minimum-role: technician
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '200':
          description: The tokens and their user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion-request:
    post:
      operationId: requestDeletion
      x-minimum-role: technician
      responses:
        '204': { description: The request is recorded and the administrators are emailed. }
        default: { $ref: '#/components/responses/Failure' }
  /users:
    post:
      operationId: createUser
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
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}:
    patch:
      operationId: updateUser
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
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [
          invalid_credentials,
          account_inactive,
          email_taken,
          last_administrator,
          current_password_incorrect,
        ]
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
    Company:
      type: object
      required: [id, name, timeZone, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timeZone: { type: string }
        version: { $ref: '#/components/schemas/Version' }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 1000 }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        newPassword: { $ref: '#/components/schemas/Password' }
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
