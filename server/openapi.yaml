openapi: 3.0.3
info:
  title: Cachet Sign API
  version: 1.0.0
  description: >-
    Accounts, package storage and delivery, and subscriptions. Signing and verification happen on the device
    and never call this API. Email addresses are trimmed and compared without case.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether this instance can reach its database.
      security: []
      responses:
        '200':
          description: The instance is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /auth/link:
    post:
      operationId: requestSignInLink
      summary: Mail a one-time token, as a link and as a typeable code. It is valid for 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
      responses:
        '204':
          description: The mail is sent. The response does not reveal whether an account exists.
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInToken
      summary: Exchange a one-time token for a session. The first sign-in creates the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token:
                  type: string
                  maxLength: 64
                  description: 12 Crockford base32 characters. Case, spaces and hyphens are ignored.
                email:
                  description: When present, a token issued for another address is refused and not consumed.
                  allOf: [{ $ref: '#/components/schemas/EmailAddress' }]
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke the caller's session. Sessions on other devices stay valid.
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Return the caller's account.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Change the display name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName:
                  type: string
                  maxLength: 100
                  description: Not blank. Runs of whitespace and control characters become one space.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the account with its sessions, files, undelivered mail and orders.
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }

  /packages/{id}/file:
    parameters:
      - $ref: '#/components/parameters/PackageId'
    put:
      operationId: uploadPackageFile
      summary: Store a version of the package's PDF, of at most 50 MB (52,428,800 bytes).
      description: >-
        A version is identified by its SHA-256 and belongs to its uploader. Uploading it again stores nothing
        more and restarts its retention period.
      parameters:
        - name: sha256
          in: query
          description: When present, a body with another digest is refused with `checksumMismatch`.
          schema: { $ref: '#/components/schemas/Sha256' }
      requestBody:
        required: true
        content:
          application/pdf:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The stored version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileVersion' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadPackageFile
      summary: Download a version that the caller uploaded or was sent. Anyone else gets `notFound`.
      parameters:
        - name: sha256
          in: query
          description: The version. Defaults to the newest that the caller uploaded or was sent.
          schema: { $ref: '#/components/schemas/Sha256' }
      responses:
        '200':
          description: The PDF.
          headers:
            ETag:
              description: The version's SHA-256, in double quotes.
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /packages/{id}/send:
    parameters:
      - $ref: '#/components/parameters/PackageId'
    post:
      operationId: sendPackage
      summary: Queue one mail per recipient, with a version that the caller uploaded.
      description: A file above the server's attachment limit is mailed as a download link.
      parameters:
        - name: Idempotency-Key
          in: header
          description: >-
            Repeating a request with its key returns the first receipt and mails nothing. Defaults to a digest
            of the package id, the version and the recipients.
          schema: { type: string, minLength: 1, maxLength: 128 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '202':
          description: The mails are queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendReceipt' }
        default: { $ref: '#/components/responses/Error' }

  /billing/plans:
    get:
      operationId: listPlans
      summary: List the plans on offer.
      responses:
        '200':
          description: The plans, in display order.
          content:
            application/json:
              schema:
                type: object
                required: [plans]
                properties:
                  plans:
                    type: array
                    items: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }

  /billing/entitlement:
    get:
      operationId: getEntitlement
      summary: Return the caller's entitlement, subscription and pending order.
      responses:
        '200': { $ref: '#/components/responses/BillingStatus' }
        default: { $ref: '#/components/responses/Error' }

  /billing/orders:
    post:
      operationId: createOrder
      summary: Record an order and mail it to the billing contact. An operator activates it.
      description: >-
        An account has at most one pending order. Ordering its plan again changes nothing, and ordering another
        plan replaces it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [planId]
              properties:
                planId: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
      responses:
        '200': { $ref: '#/components/responses/BillingStatus' }
        default: { $ref: '#/components/responses/Error' }

  /links/sign-in:
    get:
      operationId: getSignInPage
      summary: The page behind a sign-in link. It opens `cachetsign://verify?token=…` and consumes nothing.
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - { name: token, in: query, allowEmptyValue: true, allowReserved: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/HandOverPage' }
        '400': { $ref: '#/components/responses/IncompleteLinkPage' }

  /links/download:
    get:
      operationId: getDownloadPage
      summary: The page behind a download link. It opens `cachetsign://download?packageId=…&sha256=…`.
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - { name: packageId, in: query, allowEmptyValue: true, allowReserved: true, schema: { type: string } }
        - { name: sha256, in: query, allowEmptyValue: true, allowReserved: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/HandOverPage' }
        '400': { $ref: '#/components/responses/IncompleteLinkPage' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer

  parameters:
    PackageId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }

  responses:
    Error:
      description: A refusal or a failure. `ErrorCode` lists the status of each code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    User:
      description: The caller's account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    BillingStatus:
      description: The caller's billing status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/BillingStatus' }
    HandOverPage:
      description: A page that links to the app. It reads no stored data.
      content:
        text/html:
          schema: { type: string }
    IncompleteLinkPage:
      description: A page that explains that the link is truncated or altered.
      content:
        text/html:
          schema: { type: string }

  schemas:
    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        |---|---|
        | 400 | `invalidRequest`, `invalidEmail`, `invalidToken` (unknown, used or expired), `checksumMismatch` |
        | 401 | `unauthorized` |
        | 402 | `subscriptionExpired` |
        | 404 | `notFound` |
        | 409 | `idempotencyKeyReused` |
        | 413 | `fileSizeExceeded`, `storageQuotaExceeded` |
        | 415 | `unsupportedFileType` |
        | 422 | `recipientLimitExceeded` |
        | 429 | `rateLimited`, with a `Retry-After` header in seconds |
        | 500 | `internalError` |
        | 503 | `serviceUnavailable` |
      enum:
        - invalidRequest
        - invalidEmail
        - invalidToken
        - checksumMismatch
        - unauthorized
        - subscriptionExpired
        - notFound
        - idempotencyKeyReused
        - fileSizeExceeded
        - storageQuotaExceeded
        - unsupportedFileType
        - recipientLimitExceeded
        - rateLimited
        - internalError
        - serviceUnavailable

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: A technical description that is not meant for users. }

    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'

    Sha256:
      type: string
      pattern: '^[0-9a-f]{64}$'
      description: Lowercase hexadecimal.

    EmailAddress:
      type: string
      maxLength: 320
      description: One address without a display name. Anything else is refused with `invalidEmail`.

    Entitlement:
      type: string
      enum: [trial, active, expired]

    User:
      type: object
      required: [id, email, displayName, createdAt, trialStartedAt, entitlement]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        displayName: { type: string, description: Empty until a new user has chosen one. }
        createdAt: { type: string, format: date-time }
        trialStartedAt: { type: string, format: date-time }
        entitlement: { $ref: '#/components/schemas/Entitlement' }

    Session:
      type: object
      required: [sessionToken, user]
      properties:
        sessionToken: { type: string }
        user: { $ref: '#/components/schemas/User' }

    FileVersion:
      type: object
      required: [sha256, sizeBytes]
      properties:
        sha256: { $ref: '#/components/schemas/Sha256' }
        sizeBytes: { type: integer }

    SendRequest:
      type: object
      required: [recipients]
      properties:
        recipients:
          type: array
          minItems: 1
          description: Duplicates get one mail.
          items: { $ref: '#/components/schemas/EmailAddress' }
        sha256:
          description: The version. Defaults to the caller's newest upload.
          allOf: [{ $ref: '#/components/schemas/Sha256' }]
        title:
          type: string
          maxLength: 1000
          description: Shown in the mail and used as the attachment's name.
        message:
          type: string
          maxLength: 2000
          description: The sender's note to the recipients.
        status:
          type: string
          enum: [draft, inProgress, completed, declined]
          description: Selects the mail's wording.
        nextSignerEmail:
          type: string
          maxLength: 320
          description: The recipient whose mail asks for a signature. The others are asked to review.

    SendReceipt:
      type: object
      required: [id, sha256, recipients, delivery, queuedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        sha256: { $ref: '#/components/schemas/Sha256' }
        recipients:
          type: array
          items: { type: string }
        delivery: { type: string, enum: [attachment, link] }
        queuedAt: { type: string, format: date-time }

    Plan:
      type: object
      required: [id, name, description, priceCents, currency, periodMonths]
      properties:
        id: { type: string }
        name: { type: string }
        description: { type: string }
        priceCents: { type: integer, description: The price of one period for one user. }
        currency: { type: string, description: ISO 4217 code. }
        periodMonths: { type: integer }

    Order:
      type: object
      required: [reference, planId, planName, createdAt]
      properties:
        reference: { type: string, description: 'The number to quote on a purchase order: CS-1001.' }
        planId: { type: string }
        planName: { type: string }
        createdAt: { type: string, format: date-time }

    Subscription:
      type: object
      required: [planId, planName, expiresAt]
      properties:
        planId: { type: string }
        planName: { type: string }
        expiresAt: { type: string, format: date-time }

    BillingStatus:
      type: object
      required: [entitlement, checkedAt, trialEndsAt]
      properties:
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        checkedAt: { type: string, format: date-time }
        trialEndsAt: { type: string, format: date-time }
        subscription:
          description: The latest activated order, also after it has expired.
          allOf: [{ $ref: '#/components/schemas/Subscription' }]
        pendingOrder: { $ref: '#/components/schemas/Order' }
