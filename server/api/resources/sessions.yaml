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
  /auth/office/login:
    post:
      operationId: logInOffice
      summary: Signs in a dispatcher or an administrator and stores the refresh token in an HttpOnly cookie.
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The access token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/office/refresh:
    post:
      operationId: refreshOfficeSession
      summary: Issues an access token for the refresh token in the cookie.
      security: []
      x-minimum-role: anonymous
      responses:
        '200':
          description: The access token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/office/logout:
    post:
      operationId: logOutOffice
      security: []
      x-minimum-role: anonymous
      responses:
        '204': { description: The refresh token is revoked and its cookie is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/office/password:
    post:
      operationId: changeOfficePassword
      summary: Revokes every token of the user and replaces the cookie.
      x-minimum-role: dispatcher
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '200':
          description: The access token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-link/inspect:
    post:
      operationId: inspectPasswordLink
      summary: Describes the account of an invitation or reset link without using the link.
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordLinkToken' }
      responses:
        '200':
          description: The link is valid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasswordLinkAccount' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-link/redeem:
    post:
      operationId: redeemPasswordLink
      summary: Sets the password and revokes every token of the user. A link works once.
      security: []
      x-minimum-role: anonymous
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordLinkRedemption' }
      responses:
        '204': { description: The password is set. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        [invalid_credentials, account_inactive, current_password_incorrect, password_link_invalid]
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
    OfficeSession:
      type: object
      required: [accessToken, user]
      properties:
        accessToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PasswordLinkToken:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    PasswordLinkRedemption:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password: { $ref: '#/components/schemas/Password' }
    PasswordLinkAccount:
      type: object
      required: [name, email, role, companyName, hasPassword]
      properties:
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        companyName: { type: string }
        hasPassword: { type: boolean }
