openapi: 3.0.3
info:
  title: Stayline API
  version: 1.0.0
paths:
  /auth/account-deletion:
    post:
      operationId: auth_account_deletion_create
      description: Delete the account with all its records and files.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      description: Start a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Revoke the tokens of one session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-change:
    post:
      operationId: auth_password_change_create
      description: Set a new password, revoke all sessions and start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      description: Mail a reset code. The response does not reveal whether the account
        exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: auth_password_reset_confirm_create
      description: Set a new password with a mailed code, revoke all sessions and
        start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue an access token. The refresh token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/register:
    post:
      operationId: auth_register_create
      description: Create an account with its settings record, and sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendar-feeds/{id}:
    put:
      operationId: calendar_feeds_update
      description: Subscribe a unit to a feed, or replace the feed's URL. A worker
        then polls it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedSubscriptionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: calendar_feeds_destroy
      description: Unsubscribe. The feed's reservations become ordinary ones.
      parameters:
      - in: query
        name: deleteUpcoming
        schema:
          type: boolean
          default: false
        description: Also delete the feed's reservations that check in from today
          on.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar-feeds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendar-feeds/{id}/refresh:
    post:
      operationId: calendar_feeds_refresh_create
      description: Have a worker poll the feed now. `isRefreshing` is true until it
        has.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendar-feeds
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Check that this process reaches the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    get:
      operationId: imports_list
      description: Return the ten latest imports that can be undone, newest first.
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ImportBatch'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: imports_create
      description: Store the units and rows in one transaction, except rows that are
        already stored.
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportBatch'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}:
    delete:
      operationId: imports_destroy
      description: Delete the reservations of an import, and its new units that are
        then empty.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/preview:
    post:
      operationId: imports_preview_create
      description: Read the reservations in an .xlsx, .xls, .ods or CSV file, and
        store nothing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PreviewUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/{id}:
    put:
      operationId: payments_update
      description: Create, update or restore the record, unless the stored `updatedAt`
        is as late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: payments_destroy
      description: Mark the record as deleted, unless the stored `updatedAt` is as
        late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        description: Defaults to the server's time.
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reservation-duplicates:
    post:
      operationId: reservation_duplicates_create
      description: Resolve a conflict by declaring one reservation a duplicate of
        the other.
      tags:
      - reservation-duplicates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DuplicateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reservation-swaps:
    post:
      operationId: reservation_swaps_create
      description: Move two reservations to new units atomically.
      tags:
      - reservation-swaps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SwapRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SwapResult'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reservations/{id}:
    put:
      operationId: reservations_update
      description: Create, update or restore the record, unless the stored `updatedAt`
        is as late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reservations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReservationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reservation'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reservation'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: reservations_destroy
      description: Mark the record as deleted, unless the stored `updatedAt` is as
        late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        description: Defaults to the server's time.
      tags:
      - reservations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reservation'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /settings:
    put:
      operationId: settings_update
      description: Update the given fields, unless the stored `updatedAt` is as late.
      tags:
      - settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettingsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /settings/logo:
    get:
      operationId: settings_logo_retrieve
      description: Return the logo as a PNG data URI.
      tags:
      - settings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: settings_logo_update
      description: Replace the logo with an image of at most 10 MB and 40 megapixels.
      tags:
      - settings
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: settings_logo_destroy
      description: Remove the logo.
      tags:
      - settings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: sync_retrieve
      description: Return one page of the records written after `since`, with tombstones.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The `cursor` of the previous page. Omit it for a first sync.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullPage'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units/{id}:
    put:
      operationId: units_update
      description: Create, update or restore the record, unless the stored `updatedAt`
        is as late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: units_destroy
      description: Mark the record as deleted, unless the stored `updatedAt` is as
        late.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        description: Defaults to the server's time.
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units/{id}/calendars:
    get:
      operationId: units_calendars_retrieve
      description: List the unit's feeds, with their current polling state, and its
        published calendars.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitCalendars'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units/{id}/published-calendars/{destination}:
    put:
      operationId: units_published_calendars_update
      description: Return the unit's secret URL for the destination, creating it if
        there is none.
      parameters:
      - in: path
        name: destination
        schema:
          type: string
          enum:
          - airbnb
          - bookingCom
          - other
          - vrbo
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublishedCalendar'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: units_published_calendars_destroy
      description: Revoke the URL. A later PUT creates a different one.
      parameters:
      - in: path
        name: destination
        schema:
          type: string
          enum:
          - airbnb
          - bookingCom
          - other
          - vrbo
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: A backing service is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    BookingSourceEnum:
      enum:
      - direct
      - airbnb
      - bookingCom
      - vrbo
      - other
      type: string
    CalendarFeed:
      type: object
      description: '`lastSuccessAt` and `isRefreshing` change without advancing the
        cursor of the pull.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        unitId:
          type: string
          format: uuid
        host:
          type: string
          readOnly: true
        bookingSource:
          allOf:
          - $ref: '#/components/schemas/BookingSourceEnum'
          readOnly: true
        failingSince:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        errorMessage:
          type: string
          readOnly: true
        lastSuccessAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRefreshing:
          type: boolean
          readOnly: true
      required:
      - bookingSource
      - createdAt
      - deletedAt
      - errorMessage
      - failingSince
      - host
      - id
      - isRefreshing
      - lastSuccessAt
      - ownerId
      - unitId
      - updatedAt
    CodeEnum:
      enum:
      - ambiguous_date
      - ambiguous_amount
      - unknown_status
      - invalid_date
      - invalid_amount
      - validation_failed
      type: string
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    DateOrderEnum:
      enum:
      - dayFirst
      - monthFirst
      type: string
    DecimalSeparatorEnum:
      enum:
      - point
      - comma
      type: string
    DestinationEnum:
      enum:
      - airbnb
      - bookingCom
      - vrbo
      - other
      type: string
    DuplicateRequest:
      type: object
      properties:
        reservationId:
          type: string
          format: uuid
          description: The feed's reservation, which is deleted.
        originalId:
          type: string
          format: uuid
          description: The overlapping reservation, which is kept.
      required:
      - originalId
      - reservationId
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
    FeedSubscriptionRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        url:
          type: string
          minLength: 1
          description: An http, https or webcal URL.
          maxLength: 2000
      required:
      - unitId
      - url
    FieldEnum:
      enum:
      - unitName
      - guestName
      - guestFirstName
      - guestLastName
      - bookedBy
      - checkIn
      - checkOut
      - nights
      - adults
      - children
      - guestCount
      - roomCount
      - total
      - nightlyFee
      - paid
      - currency
      - status
      - bookingSource
      - description
      - guestPhone
      - guestEmail
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportBatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
          maxLength: 255
        createdAt:
          type: string
          format: date-time
        reservationCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        duplicateCount:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - createdAt
      - duplicateCount
      - fileName
      - id
      - reservationCount
    ImportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeated id stores nothing.
        fileName:
          type: string
          minLength: 1
          maxLength: 255
        units:
          type: array
          items:
            $ref: '#/components/schemas/ImportUnitRequest'
          description: The units to create.
          maxItems: 500
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowRequest'
          maxItems: 50000
          minItems: 1
      required:
      - fileName
      - id
      - rows
      - units
    ImportRowRequest:
      type: object
      properties:
        rowNumber:
          type: integer
          minimum: 1
          description: Quoted in error messages.
        fingerprint:
          type: string
          minLength: 1
          description: As in the preview.
          maxLength: 32
        unitId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/StatusEnum'
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
        guestName:
          type: string
          maxLength: 120
        guestPhone:
          type: string
          maxLength: 40
        guestEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        description:
          type: string
          maxLength: 2000
        adults:
          type: integer
          maximum: 99
          minimum: 1
        children:
          type: integer
          maximum: 99
          minimum: 0
        nightlyFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          description: Defaults to `total` divided by the nights.
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,2})?$
        paid:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          description: Stored as one payment.
        bookingSource:
          $ref: '#/components/schemas/BookingSourceEnum'
      required:
      - checkIn
      - checkOut
      - rowNumber
      - total
      - unitId
    ImportUnitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
          maxLength: 7
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
      required:
      - color
      - id
      - name
    Logo:
      type: object
      properties:
        logoId:
          type: string
          format: uuid
        dataUri:
          type: string
      required:
      - dataUri
      - logoId
    LogoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    NullEnum:
      enum:
      - null
    Owner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - id
    PasswordChangeRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - newPassword
      - password
    PasswordResetConfirmationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reservationId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        paymentDate:
          type: string
          format: date
        paymentMethod:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethodEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - amount
      - createdAt
      - deletedAt
      - id
      - ownerId
      - paymentDate
      - paymentMethod
      - reservationId
      - updatedAt
    PaymentMethodEnum:
      enum:
      - cash
      - card
      - transfer
      - platform
      - other
      type: string
    PaymentRequest:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        reservationId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        paymentDate:
          type: string
          format: date
        paymentMethod:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethodEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - amount
      - paymentDate
      - reservationId
      - updatedAt
    Preview:
      type: object
      properties:
        sheetNames:
          type: array
          items:
            type: string
        sheet:
          type: string
          nullable: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/PreviewColumn'
        ambiguousDate:
          type: string
          nullable: true
          description: A cell that needs `dateOrder`.
        ambiguousAmount:
          type: string
          nullable: true
          description: A cell that needs `decimalSeparator`.
        unknownStatuses:
          type: array
          items:
            type: string
        currencies:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Each currency code or symbol in the file, with the ISO codes
            it can stand for.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PreviewRow'
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
      required:
      - ambiguousAmount
      - ambiguousDate
      - columns
      - currencies
      - rows
      - sheet
      - sheetNames
      - skippedRows
      - unknownStatuses
    PreviewColumn:
      type: object
      properties:
        index:
          type: integer
        header:
          type: string
        sampleValue:
          type: string
        field:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FieldEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - field
      - header
      - index
      - sampleValue
    PreviewRow:
      type: object
      properties:
        rowNumber:
          type: integer
        fingerprint:
          type: string
        importedUnitId:
          type: string
          format: uuid
          nullable: true
          description: The unit that holds this row's reservation from an earlier
            import.
          readOnly: true
        unitName:
          type: string
          nullable: true
        guestName:
          type: string
          nullable: true
        checkIn:
          type: string
          format: date
          nullable: true
        checkOut:
          type: string
          format: date
          nullable: true
        adults:
          type: integer
          nullable: true
        children:
          type: integer
          nullable: true
        roomCount:
          type: integer
          nullable: true
        total:
          type: string
          format: decimal
          nullable: true
        nightlyFee:
          type: string
          format: decimal
          nullable: true
        paid:
          type: string
          format: decimal
          nullable: true
        currency:
          type: string
          nullable: true
          description: A key of `currencies`.
        status:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/StatusEnum'
          - $ref: '#/components/schemas/NullEnum'
        bookingSource:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/BookingSourceEnum'
          - $ref: '#/components/schemas/NullEnum'
        description:
          type: string
          nullable: true
        guestPhone:
          type: string
          nullable: true
        guestEmail:
          type: string
          nullable: true
        unrecognizedValues:
          type: array
          items:
            type: string
          description: Optional cells that were moved to `description`.
        problem:
          allOf:
          - $ref: '#/components/schemas/RowProblem'
          nullable: true
      required:
      - adults
      - bookingSource
      - checkIn
      - checkOut
      - children
      - currency
      - description
      - fingerprint
      - guestEmail
      - guestName
      - guestPhone
      - importedUnitId
      - nightlyFee
      - paid
      - problem
      - roomCount
      - rowNumber
      - status
      - total
      - unitName
      - unrecognizedValues
    PreviewUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        encoding:
          type: string
          minLength: 1
          description: For CSV; default `utf-8-sig`.
        sheet:
          type: string
          minLength: 1
          description: Defaults to the first with date columns.
        columnMapping:
          description: JSON object from a field to a column index, or to null.
        statusMapping:
          description: JSON object from an entry of `unknownStatuses` to a status.
        dateOrder:
          $ref: '#/components/schemas/DateOrderEnum'
        decimalSeparator:
          $ref: '#/components/schemas/DecimalSeparatorEnum'
      required:
      - file
    PublishedCalendar:
      type: object
      properties:
        destination:
          $ref: '#/components/schemas/DestinationEnum'
        url:
          type: string
          readOnly: true
        lastRequestedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - destination
      - lastRequestedAt
      - url
    PullPage:
      type: object
      properties:
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        reservations:
          type: array
          items:
            $ref: '#/components/schemas/Reservation'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        calendarFeeds:
          type: array
          items:
            $ref: '#/components/schemas/CalendarFeed'
        settings:
          allOf:
          - $ref: '#/components/schemas/Settings'
          nullable: true
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
        syncEpoch:
          type: string
      required:
      - calendarFeeds
      - cursor
      - hasMore
      - payments
      - reservations
      - serverTime
      - settings
      - syncEpoch
      - units
    ReasonEnum:
      enum:
      - heading
      - sum
      - noReservation
      - ledgerEntry
      - instalment
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RegistrationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        currency:
          type: string
          minLength: 1
          default: USD
          pattern: ^[A-Z]{3}$
      required:
      - email
      - password
    Reservation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        unitId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/StatusEnum'
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
        nights:
          type: integer
          readOnly: true
        guestName:
          type: string
          maxLength: 120
        guestPhone:
          type: string
          maxLength: 40
        guestEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        description:
          type: string
          nullable: true
          maxLength: 2000
        adults:
          type: integer
          maximum: 99
          minimum: 1
        children:
          type: integer
          maximum: 99
          minimum: 0
        nightlyFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        priceAdjustment:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        notifyCheckIn:
          type: boolean
        notifyCheckOut:
          type: boolean
        bookingSource:
          $ref: '#/components/schemas/BookingSourceEnum'
        calendarFeedId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        hasConflict:
          type: boolean
          readOnly: true
      required:
      - adults
      - bookingSource
      - calendarFeedId
      - checkIn
      - checkOut
      - children
      - createdAt
      - deletedAt
      - description
      - guestEmail
      - guestName
      - guestPhone
      - hasConflict
      - id
      - nightlyFee
      - nights
      - notifyCheckIn
      - notifyCheckOut
      - ownerId
      - priceAdjustment
      - status
      - total
      - unitId
      - updatedAt
    ReservationRequest:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        unitId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/StatusEnum'
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
        guestName:
          type: string
          maxLength: 120
        guestPhone:
          type: string
          maxLength: 40
        guestEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        description:
          type: string
          nullable: true
          maxLength: 2000
        adults:
          type: integer
          maximum: 99
          minimum: 1
        children:
          type: integer
          maximum: 99
          minimum: 0
        nightlyFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        priceAdjustment:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,2})?$
        notifyCheckIn:
          type: boolean
        notifyCheckOut:
          type: boolean
        bookingSource:
          $ref: '#/components/schemas/BookingSourceEnum'
      required:
      - adults
      - checkIn
      - checkOut
      - guestName
      - nightlyFee
      - unitId
      - updatedAt
    RowProblem:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/CodeEnum'
        message:
          type: string
      required:
      - code
      - message
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        owner:
          $ref: '#/components/schemas/Owner'
      required:
      - accessToken
      - owner
      - refreshToken
    Settings:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        timelineStyle:
          $ref: '#/components/schemas/TimelineStyleEnum'
        timelinePeriod:
          $ref: '#/components/schemas/TimelinePeriodEnum'
        soundOn:
          type: boolean
        vibrationOn:
          type: boolean
        indicatorRate:
          type: boolean
        indicatorOccupied:
          type: boolean
        indicatorVacant:
          type: boolean
        theme:
          $ref: '#/components/schemas/ThemeEnum'
        filtersVisible:
          type: object
          additionalProperties:
            type: boolean
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          maxLength: 3
        propertyName:
          type: string
          maxLength: 80
        logoId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - createdAt
      - currency
      - deletedAt
      - filtersVisible
      - id
      - indicatorOccupied
      - indicatorRate
      - indicatorVacant
      - logoId
      - ownerId
      - propertyName
      - soundOn
      - theme
      - timelinePeriod
      - timelineStyle
      - updatedAt
      - vibrationOn
    SettingsRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        timelineStyle:
          $ref: '#/components/schemas/TimelineStyleEnum'
        timelinePeriod:
          $ref: '#/components/schemas/TimelinePeriodEnum'
        soundOn:
          type: boolean
        vibrationOn:
          type: boolean
        indicatorRate:
          type: boolean
        indicatorOccupied:
          type: boolean
        indicatorVacant:
          type: boolean
        theme:
          $ref: '#/components/schemas/ThemeEnum'
        filtersVisible:
          type: object
          additionalProperties:
            type: boolean
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
          maxLength: 3
        propertyName:
          type: string
          maxLength: 80
      required:
      - updatedAt
    SkippedRow:
      type: object
      properties:
        rowNumber:
          type: integer
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        text:
          type: string
      required:
      - reason
      - rowNumber
      - text
    StatusEnum:
      enum:
      - confirmed
      - tentative
      - blocked
      - cancelled
      type: string
    SwapRequest:
      type: object
      properties:
        reservations:
          type: array
          items:
            $ref: '#/components/schemas/UnitAssignmentRequest'
          maxItems: 2
          minItems: 2
        updatedAt:
          type: string
          format: date-time
      required:
      - reservations
      - updatedAt
    SwapResult:
      type: object
      properties:
        reservations:
          type: array
          items:
            $ref: '#/components/schemas/Reservation'
      required:
      - reservations
    ThemeEnum:
      enum:
      - system
      - light
      - dark
      type: string
    TimelinePeriodEnum:
      enum:
      - pm3
      - pm6
      - thisYear
      type: string
    TimelineStyleEnum:
      enum:
      - rect
      - diagonal
      type: string
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        name:
          type: string
          maxLength: 40
        color:
          type: string
          pattern: ^#[0-9a-fA-F]{6}$
          maxLength: 7
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        defaultNightlyFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        maxGuestCount:
          type: integer
          maximum: 99
          minimum: 1
          nullable: true
      required:
      - color
      - createdAt
      - defaultNightlyFee
      - deletedAt
      - id
      - maxGuestCount
      - name
      - ownerId
      - sortOrder
      - updatedAt
    UnitAssignmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
          description: The unit that the reservation moves to.
      required:
      - id
      - unitId
    UnitCalendars:
      type: object
      properties:
        calendarFeeds:
          type: array
          items:
            $ref: '#/components/schemas/CalendarFeed'
        publishedCalendars:
          type: array
          items:
            $ref: '#/components/schemas/PublishedCalendar'
      required:
      - calendarFeeds
      - publishedCalendars
    UnitRequest:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 40
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
          maxLength: 7
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        defaultNightlyFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        maxGuestCount:
          type: integer
          maximum: 99
          minimum: 1
          nullable: true
      required:
      - color
      - name
      - updatedAt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
