openapi: 3.0.3
info:
  title: Gumleaf API
  version: 1.0.0
paths:
  /actions:
    post:
      operationId: actions_create
      description: Propose an action. Nothing is saved or sent until it is confirmed.
      tags:
      - actions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionProposal'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /actions/{id}:
    get:
      operationId: actions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - actions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: actions_partial_update
      description: Replace the content of a proposed action, validate it and increment
        its version.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - actions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionUpdate'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /actions/{id}/cancel:
    post:
      operationId: actions_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - actions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /actions/{id}/confirm:
    post:
      operationId: actions_confirm_create
      description: Save or send the action. It stays proposed if a new error or warning
        has appeared.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - actions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionConfirmation'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /actions/{id}/undo:
    post:
      operationId: actions_undo_create
      description: Propose a new action that reverses this one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - actions
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Action'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginInput'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginChallenge'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/resend:
    post:
      operationId: auth_resend_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResendInput'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginChallenge'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyInput'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /balances:
    get:
      operationId: balances_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: childId
        schema:
          type: string
          format: uuid
        description: Limits the result to this child, at the child's centre.
      tags:
      - balances
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BalanceReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /briefing:
    get:
      operationId: briefing_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to each centre's current date.
      tags:
      - briefing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BriefingReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /capabilities:
    get:
      operationId: capabilities_retrieve
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      tags:
      - capabilities
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capabilities'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /centres:
    get:
      operationId: centres_list
      tags:
      - centres
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /chat:
    post:
      operationId: chat_create
      description: 'Answer a request. A write is only proposed: confirming its action
        saves it.'
      tags:
      - chat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatReply'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /chat/messages:
    get:
      operationId: chat_messages_retrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9223372036854775807
          minimum: 1
          format: int64
        description: nextCursor of the previous page.
      tags:
      - chat
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatHistoryPage'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /children/{id}/status:
    get:
      operationId: children_status_retrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to each centre's current date.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChildStatusReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts:
    get:
      operationId: contacts_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: childId
        schema:
          type: string
          format: uuid
        description: Limits the result to this child, at the child's centre.
      - in: query
        name: relation
        schema:
          type: string
          maxLength: 40
        description: Contacts with this relation, such as mother, come first.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: The start of a child's, room's or contact's name.
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ContactsReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /emergency-roll:
    get:
      operationId: emergency_roll_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      tags:
      - emergency-roll
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EmergencyRollReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /help/articles:
    get:
      operationId: help_articles_list
      tags:
      - help
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HelpSource'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /help/search:
    get:
      operationId: help_search_retrieve
      parameters:
      - in: query
        name: question
        schema:
          type: string
          maxLength: 2000
          minLength: 1
        required: true
      tags:
      - help
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpAnswer'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CurrentUserUpdate'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ratios:
    get:
      operationId: ratios_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      tags:
      - ratios
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RatioReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /room-status:
    get:
      operationId: room_status_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: roomId
        schema:
          type: string
          format: uuid
        description: Omit it to get every room.
      tags:
      - room-status
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RoomStatusReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roster:
    get:
      operationId: roster_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any date in the week. Defaults to this week.
      tags:
      - roster
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RosterReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /screenshots:
    post:
      operationId: screenshots_create
      description: Store a picture for a ticket. It is deleted unless a ticket with
        its id is confirmed.
      tags:
      - screenshots
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ScreenshotUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Screenshot'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /summary:
    get:
      operationId: summary_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to each centre's current date.
      - in: query
        name: roomId
        schema:
          type: string
          format: uuid
        description: Omit it to get every room.
      tags:
      - summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SummaryReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/balances:
    post:
      operationId: sync_balances_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncBalancesBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/balances/remove:
    post:
      operationId: sync_balances_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/bookings:
    post:
      operationId: sync_bookings_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncBookingsBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/bookings/remove:
    post:
      operationId: sync_bookings_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/certificates:
    post:
      operationId: sync_certificates_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncCertificatesBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/certificates/remove:
    post:
      operationId: sync_certificates_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/child-attendance:
    post:
      operationId: sync_child_attendance_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncChildAttendanceBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/child-attendance/remove:
    post:
      operationId: sync_child_attendance_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/children:
    post:
      operationId: sync_children_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncChildrenBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/children/remove:
    post:
      operationId: sync_children_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/contacts:
    post:
      operationId: sync_contacts_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncContactsBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/contacts/remove:
    post:
      operationId: sync_contacts_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/health-alerts:
    post:
      operationId: sync_health_alerts_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncHealthAlertsBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/health-alerts/remove:
    post:
      operationId: sync_health_alerts_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/heartbeat:
    post:
      operationId: sync_heartbeat_create
      description: Report that the centre system has sent everything up to now.
      tags:
      - sync
      security:
      - syncKey: []
      responses:
        '204':
          description: No response body
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/leave:
    post:
      operationId: sync_leave_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncLeaveBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/leave/remove:
    post:
      operationId: sync_leave_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/responsible-person:
    post:
      operationId: sync_responsible_person_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncResponsiblePersonBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/responsible-person/remove:
    post:
      operationId: sync_responsible_person_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/shifts:
    post:
      operationId: sync_shifts_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncShiftsBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/shifts/remove:
    post:
      operationId: sync_shifts_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/staff:
    post:
      operationId: sync_staff_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncStaffBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/staff-attendance:
    post:
      operationId: sync_staff_attendance_create
      description: Create or update rows. Valid rows are saved even when others fail.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncStaffAttendanceBatch'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/staff-attendance/remove:
    post:
      operationId: sync_staff_attendance_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/staff/remove:
    post:
      operationId: sync_staff_remove_create
      description: Remove rows by external id. Children and staff are deactivated,
        and events voided.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRemoval'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /team:
    get:
      operationId: team_list
      parameters:
      - in: query
        name: centreId
        schema:
          type: string
          format: uuid
        description: Omit it to get every centre where the user has the permission.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any date in the week. Defaults to this week.
      tags:
      - team
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TeamReport'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /transcriptions:
    post:
      operationId: transcriptions_create
      tags:
      - transcriptions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TranscriptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcription'
          description: ''
        default:
          description: An error with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Action:
      type: object
      properties:
        id:
          type: string
          format: uuid
        centre:
          $ref: '#/components/schemas/CentreReference'
        state:
          enum:
          - proposed
          - confirmed
          - saving
          - done
          - failed
          - cancelled
          type: string
        version:
          type: integer
        content:
          oneOf:
          - $ref: '#/components/schemas/RecordsContent'
          - $ref: '#/components/schemas/MessageContent'
          - $ref: '#/components/schemas/IncidentContent'
          - $ref: '#/components/schemas/TicketContent'
          discriminator:
            propertyName: kind
            mapping:
              records: '#/components/schemas/RecordsContent'
              message: '#/components/schemas/MessageContent'
              incident: '#/components/schemas/IncidentContent'
              ticket: '#/components/schemas/TicketContent'
        error:
          type: string
        userName:
          type: string
        createdAt:
          type: string
          format: date-time
        confirmedAt:
          type: string
          format: date-time
          nullable: true
        isExpired:
          type: boolean
        isCorrected:
          type: boolean
        canUndo:
          type: boolean
      required:
      - canUndo
      - centre
      - confirmedAt
      - content
      - createdAt
      - error
      - id
      - isCorrected
      - isExpired
      - state
      - userName
      - version
    ActionCard:
      type: object
      properties:
        type:
          enum:
          - action
          type: string
        action:
          $ref: '#/components/schemas/Action'
      required:
      - action
      - type
    ActionConfirmation:
      type: object
      properties:
        version:
          type: integer
        selectedItemIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          maxItems: 200
      required:
      - version
    ActionProposal:
      type: object
      properties:
        centreId:
          type: string
          format: uuid
        content:
          oneOf:
          - $ref: '#/components/schemas/RecordsInput'
          - $ref: '#/components/schemas/MessageInput'
          - $ref: '#/components/schemas/IncidentInput'
          - $ref: '#/components/schemas/TicketInput'
          discriminator:
            propertyName: kind
            mapping:
              records: '#/components/schemas/RecordsInput'
              message: '#/components/schemas/MessageInput'
              incident: '#/components/schemas/IncidentInput'
              ticket: '#/components/schemas/TicketInput'
      required:
      - centreId
      - content
    ActionUpdate:
      type: object
      properties:
        content:
          oneOf:
          - $ref: '#/components/schemas/RecordsInput'
          - $ref: '#/components/schemas/MessageInput'
          - $ref: '#/components/schemas/IncidentInput'
          - $ref: '#/components/schemas/TicketInput'
          discriminator:
            propertyName: kind
            mapping:
              records: '#/components/schemas/RecordsInput'
              message: '#/components/schemas/MessageInput'
              incident: '#/components/schemas/IncidentInput'
              ticket: '#/components/schemas/TicketInput'
      required:
      - content
    AgeBandCount:
      type: object
      properties:
        ageBand:
          enum:
          - under2
          - 2to3
          - over3preschool
          - schoolAge
          type: string
        childCount:
          type: integer
        childrenPerEducator:
          type: integer
          nullable: true
      required:
      - ageBand
      - childCount
      - childrenPerEducator
    AmbiguousChild:
      type: object
      properties:
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - candidateIds
    AttendanceArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        tool:
          enum:
          - sign_in_child
          - sign_out_child
          - move_child
          - mark_child_absent
          - record_child_return
          type: string
        childId:
          type: string
          format: uuid
          nullable: true
        destinationRoomId:
          type: string
          format: uuid
          nullable: true
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        collectedByContactId:
          type: string
          format: uuid
          nullable: true
        collectedByName:
          type: string
          maxLength: 100
      required:
      - tool
    AuthenticatorEnrolment:
      type: object
      properties:
        secret:
          type: string
        uri:
          type: string
      required:
      - secret
      - uri
    BalanceCard:
      type: object
      properties:
        type:
          enum:
          - balance
          type: string
        centre:
          $ref: '#/components/schemas/CentreReference'
        childId:
          type: string
          format: uuid
          nullable: true
      required:
      - centre
      - childId
      - type
    BalanceReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        totalOwingCents:
          type: integer
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/FamilyBalance'
      required:
      - accounts
      - centre
      - totalOwingCents
    BreakCoverageCard:
      type: object
      properties:
        type:
          enum:
          - breakCoverage
          type: string
        report:
          $ref: '#/components/schemas/BreakCoverageReport'
      required:
      - report
      - type
    BreakCoverageReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        isCovered:
          type: boolean
        answer:
          $ref: '#/components/schemas/Note'
        coverOptions:
          type: array
          items:
            $ref: '#/components/schemas/CoverOption'
      required:
      - answer
      - centre
      - coverOptions
      - generatedAt
      - isCovered
    BriefingCard:
      type: object
      properties:
        type:
          enum:
          - briefing
          type: string
        report:
          $ref: '#/components/schemas/BriefingReport'
      required:
      - report
      - type
    BriefingFlag:
      type: object
      properties:
        kind:
          enum:
          - noResponsiblePerson
          - missingRule
          - forecastBreach
          - vacantShift
          - expiredCertificate
          - expiringCertificate
          - childSignOut
          - staffSignOut
          - rejectedDelivery
          - delayedDelivery
          type: string
        tone:
          enum:
          - info
          - warning
          - danger
          type: string
        title:
          type: string
        text:
          type: string
        date:
          type: string
          format: date
          nullable: true
        hour:
          type: integer
          nullable: true
        roomId:
          type: string
          format: uuid
          nullable: true
        staffId:
          type: string
          format: uuid
          nullable: true
      required:
      - kind
      - text
      - title
      - tone
    BriefingReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        today:
          type: string
          format: date
        date:
          type: string
          format: date
        isWholeCentre:
          type: boolean
        flags:
          type: array
          items:
            $ref: '#/components/schemas/BriefingFlag'
        bookedCount:
          type: integer
        hours:
          type: array
          items:
            $ref: '#/components/schemas/ForecastHour'
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomForecast'
      required:
      - bookedCount
      - centre
      - date
      - flags
      - generatedAt
      - hours
      - isWholeCentre
      - rooms
      - today
    Capabilities:
      type: object
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/CapabilityGroup'
        starters:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
        quickChips:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
        speechHints:
          type: array
          items:
            type: string
        canTranscribe:
          type: boolean
      required:
      - canTranscribe
      - groups
      - quickChips
      - speechHints
      - starters
    CapabilitiesCard:
      type: object
      properties:
        type:
          enum:
          - capabilities
          type: string
        examples:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - examples
      - type
    Capability:
      type: object
      properties:
        tool:
          enum:
          - sign_in_child
          - sign_out_child
          - move_child
          - mark_child_absent
          - record_child_return
          - record_nappy
          - record_toilet
          - start_sleep
          - end_sleep
          - record_rest
          - record_sleep_check
          - record_meal
          - record_bottle
          - record_sunscreen
          - record_headcount
          - void_record
          - update_record
          - sign_in_staff
          - sign_out_staff
          - start_break
          - end_break
          - move_staff
          - set_responsible_person
          - create_message_draft
          - create_incident_draft
          - create_ticket
          - get_ratios
          - check_break_coverage
          - get_responsible_person
          - get_briefing
          - get_room_summary
          - get_attendance
          - get_due_care_tasks
          - get_child_status
          - get_health_alerts
          - get_roster
          - get_team
          - get_contacts
          - get_balance
          - search_help
          - list_capabilities
          - switch_centre
          type: string
        title:
          type: string
        examples:
          type: array
          items:
            type: string
      required:
      - examples
      - title
      - tool
    CapabilityGroup:
      type: object
      properties:
        group:
          enum:
          - care
          - attendance
          - ratios
          - myDay
          - families
          - management
          - help
          type: string
        capabilities:
          type: array
          items:
            $ref: '#/components/schemas/Capability'
      required:
      - capabilities
      - group
    CareArguments:
      type: object
      properties:
        detail:
          enum:
          - wet
          - soiled
          - wet_and_soiled
          - dry
          - accident
          - null
          type: string
          nullable: true
        amountMl:
          type: integer
          nullable: true
        mealPortion:
          enum:
          - none
          - some
          - most
          - all
          - null
          type: string
          nullable: true
        mealType:
          enum:
          - breakfast
          - morning_tea
          - lunch
          - afternoon_tea
          - late_snack
          - null
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        tool:
          enum:
          - record_nappy
          - record_toilet
          - start_sleep
          - end_sleep
          - record_rest
          - record_sleep_check
          - record_meal
          - record_bottle
          - record_sunscreen
          - record_headcount
          type: string
        childId:
          type: string
          format: uuid
          nullable: true
        amountOz:
          type: number
          format: double
          nullable: true
      required:
      - tool
    CareTotals:
      type: object
      properties:
        sleepCount:
          type: integer
        sleepMinutes:
          type: integer
        mealCount:
          type: integer
        bottleCount:
          type: integer
        bottleMl:
          type: integer
        nappyCount:
          type: integer
        toiletCount:
          type: integer
      required:
      - bottleCount
      - bottleMl
      - mealCount
      - nappyCount
      - sleepCount
      - sleepMinutes
      - toiletCount
    CentreReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        state:
          enum:
          - NSW
          - VIC
          - QLD
          - WA
          - SA
          - TAS
          - ACT
          - NT
          type: string
        timezone:
          type: string
      required:
      - id
      - name
      - state
      - timezone
    CentreSelection:
      type: object
      properties:
        centreId:
          type: string
          format: uuid
          nullable: true
      required:
      - centreId
    ChatHistoryPage:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        nextCursor:
          type: integer
          nullable: true
      required:
      - messages
      - nextCursor
    ChatMessage:
      type: object
      properties:
        id:
          type: integer
        role:
          enum:
          - user
          - assistant
          type: string
        createdAt:
          type: string
          format: date-time
        text:
          type: string
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        cards:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/ActionCard'
            - $ref: '#/components/schemas/RatioCard'
            - $ref: '#/components/schemas/BreakCoverageCard'
            - $ref: '#/components/schemas/BriefingCard'
            - $ref: '#/components/schemas/SummaryCard'
            - $ref: '#/components/schemas/RosterCard'
            - $ref: '#/components/schemas/TeamCard'
            - $ref: '#/components/schemas/RoomStatusCard'
            - $ref: '#/components/schemas/ChildStatusCard'
            - $ref: '#/components/schemas/ContactsCard'
            - $ref: '#/components/schemas/BalanceCard'
            - $ref: '#/components/schemas/HelpCard'
            - $ref: '#/components/schemas/CapabilitiesCard'
            - $ref: '#/components/schemas/LinkCard'
            discriminator:
              propertyName: type
              mapping:
                action: '#/components/schemas/ActionCard'
                ratios: '#/components/schemas/RatioCard'
                responsiblePerson: '#/components/schemas/RatioCard'
                breakCoverage: '#/components/schemas/BreakCoverageCard'
                briefing: '#/components/schemas/BriefingCard'
                summary: '#/components/schemas/SummaryCard'
                roster: '#/components/schemas/RosterCard'
                team: '#/components/schemas/TeamCard'
                attendance: '#/components/schemas/RoomStatusCard'
                dueCare: '#/components/schemas/RoomStatusCard'
                healthAlerts: '#/components/schemas/RoomStatusCard'
                childStatus: '#/components/schemas/ChildStatusCard'
                contacts: '#/components/schemas/ContactsCard'
                balance: '#/components/schemas/BalanceCard'
                help: '#/components/schemas/HelpCard'
                capabilities: '#/components/schemas/CapabilitiesCard'
                link: '#/components/schemas/LinkCard'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - cards
      - createdAt
      - id
      - notes
      - role
      - suggestions
      - text
    ChatReply:
      type: object
      properties:
        id:
          type: integer
        role:
          enum:
          - user
          - assistant
          type: string
        createdAt:
          type: string
          format: date-time
        text:
          type: string
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        cards:
          type: array
          items:
            oneOf:
            - $ref: '#/components/schemas/ActionCard'
            - $ref: '#/components/schemas/RatioCard'
            - $ref: '#/components/schemas/BreakCoverageCard'
            - $ref: '#/components/schemas/BriefingCard'
            - $ref: '#/components/schemas/SummaryCard'
            - $ref: '#/components/schemas/RosterCard'
            - $ref: '#/components/schemas/TeamCard'
            - $ref: '#/components/schemas/RoomStatusCard'
            - $ref: '#/components/schemas/ChildStatusCard'
            - $ref: '#/components/schemas/ContactsCard'
            - $ref: '#/components/schemas/BalanceCard'
            - $ref: '#/components/schemas/HelpCard'
            - $ref: '#/components/schemas/CapabilitiesCard'
            - $ref: '#/components/schemas/LinkCard'
            discriminator:
              propertyName: type
              mapping:
                action: '#/components/schemas/ActionCard'
                ratios: '#/components/schemas/RatioCard'
                responsiblePerson: '#/components/schemas/RatioCard'
                breakCoverage: '#/components/schemas/BreakCoverageCard'
                briefing: '#/components/schemas/BriefingCard'
                summary: '#/components/schemas/SummaryCard'
                roster: '#/components/schemas/RosterCard'
                team: '#/components/schemas/TeamCard'
                attendance: '#/components/schemas/RoomStatusCard'
                dueCare: '#/components/schemas/RoomStatusCard'
                healthAlerts: '#/components/schemas/RoomStatusCard'
                childStatus: '#/components/schemas/ChildStatusCard'
                contacts: '#/components/schemas/ContactsCard'
                balance: '#/components/schemas/BalanceCard'
                help: '#/components/schemas/HelpCard'
                capabilities: '#/components/schemas/CapabilitiesCard'
                link: '#/components/schemas/LinkCard'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
        cancelledActionIds:
          type: array
          items:
            type: string
            format: uuid
        centreSelection:
          allOf:
          - $ref: '#/components/schemas/CentreSelection'
          nullable: true
        request:
          $ref: '#/components/schemas/ChatMessage'
      required:
      - cancelledActionIds
      - cards
      - centreSelection
      - createdAt
      - id
      - notes
      - request
      - role
      - suggestions
      - text
    ChatRequest:
      type: object
      properties:
        text:
          type: string
        centreId:
          type: string
          format: uuid
          nullable: true
        requestId:
          type: string
          format: uuid
      required:
      - text
    ChildDaySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        signedInAt:
          type: string
          format: date-time
        signedOutAt:
          type: string
          format: date-time
          nullable: true
        usualLeave:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
        isSignOutMissing:
          type: boolean
        care:
          $ref: '#/components/schemas/CareTotals'
      required:
      - care
      - id
      - isSignOutMissing
      - name
      - signedInAt
      - signedOutAt
      - usualLeave
    ChildProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        firstName:
          type: string
        roomName:
          type: string
        ageMonths:
          type: integer
      required:
      - ageMonths
      - firstName
      - id
      - name
      - roomName
    ChildStatus:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        firstName:
          type: string
        ageMonths:
          type: integer
        presence:
          enum:
          - here
          - expected
          - absent
          - gone
          - notBooked
          type: string
        signedInAt:
          type: string
          format: date-time
          nullable: true
        signedOutAt:
          type: string
          format: date-time
          nullable: true
        asleepSince:
          type: string
          format: date-time
          nullable: true
        lastWokeAt:
          type: string
          format: date-time
          nullable: true
        lastNappyAt:
          type: string
          format: date-time
          nullable: true
        lastFeed:
          allOf:
          - $ref: '#/components/schemas/Feed'
          nullable: true
        dueTasks:
          type: array
          items:
            enum:
            - sleepCheck
            - nappy
            - sunscreen
            type: string
        healthAlerts:
          type: array
          items:
            $ref: '#/components/schemas/HealthAlertSummary'
        hasCollectionRestriction:
          type: boolean
      required:
      - ageMonths
      - asleepSince
      - dueTasks
      - firstName
      - hasCollectionRestriction
      - healthAlerts
      - id
      - lastFeed
      - lastNappyAt
      - lastWokeAt
      - name
      - presence
      - signedInAt
      - signedOutAt
    ChildStatusCard:
      type: object
      properties:
        type:
          enum:
          - childStatus
          type: string
        report:
          $ref: '#/components/schemas/ChildStatusReport'
      required:
      - report
      - type
    ChildStatusReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        date:
          type: string
          format: date
        hasHealthData:
          type: boolean
        room:
          $ref: '#/components/schemas/RoomReference'
        child:
          $ref: '#/components/schemas/ChildStatus'
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
      required:
      - centre
      - child
      - date
      - generatedAt
      - hasHealthData
      - room
      - timeline
    Collector:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
        name:
          type: string
        relation:
          type: string
      required:
      - contactId
      - name
      - relation
    ContactSheet:
      type: object
      properties:
        child:
          $ref: '#/components/schemas/ChildProfile'
        healthAlerts:
          type: array
          items:
            $ref: '#/components/schemas/HealthAlertSummary'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactSummary'
      required:
      - child
      - contacts
      - healthAlerts
    ContactSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        relation:
          type: string
        phone:
          type: string
        isParent:
          type: boolean
        isEmergency:
          type: boolean
        canCollect:
          type: boolean
        collectionRestriction:
          type: string
        isRequested:
          type: boolean
      required:
      - canCollect
      - collectionRestriction
      - id
      - isEmergency
      - isParent
      - isRequested
      - name
      - phone
      - relation
    ContactsCard:
      type: object
      properties:
        type:
          enum:
          - contacts
          type: string
        report:
          $ref: '#/components/schemas/ContactsReport'
      required:
      - report
      - type
    ContactsReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        hasHealthData:
          type: boolean
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/ContactSheet'
      required:
      - centre
      - hasHealthData
      - sheets
    CorrectionArguments:
      type: object
      properties:
        detail:
          enum:
          - wet
          - soiled
          - wet_and_soiled
          - dry
          - accident
          - null
          type: string
          nullable: true
        amountMl:
          type: integer
          nullable: true
        mealPortion:
          enum:
          - none
          - some
          - most
          - all
          - null
          type: string
          nullable: true
        mealType:
          enum:
          - breakfast
          - morning_tea
          - lunch
          - afternoon_tea
          - late_snack
          - null
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        tool:
          enum:
          - void_record
          - update_record
          type: string
        recordId:
          type: string
          format: uuid
      required:
      - recordId
      - tool
    CoverOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        activity:
          enum:
          - inRoom
          - onBreak
          - nonContact
          type: string
        roomName:
          type: string
          nullable: true
        since:
          type: string
          format: date-time
      required:
      - activity
      - id
      - name
      - roomName
      - since
    CurrentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        username:
          type: string
        email:
          type: string
        loginKind:
          enum:
          - staff
          - portal
          type: string
        mfaEnabled:
          type: boolean
        tourDone:
          type: boolean
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - displayName
      - email
      - id
      - loginKind
      - memberships
      - mfaEnabled
      - tourDone
      - username
    CurrentUserUpdate:
      type: object
      properties:
        tourDone:
          type: boolean
      required:
      - tourDone
    DueTask:
      type: object
      properties:
        task:
          enum:
          - sleepCheck
          - nappy
          - sunscreen
          type: string
        childIds:
          type: array
          items:
            type: string
            format: uuid
        lastDoneAt:
          type: string
          format: date-time
      required:
      - childIds
      - lastDoneAt
      - task
    EmergencyRollReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        hasHealthData:
          type: boolean
        groups:
          type: array
          items:
            $ref: '#/components/schemas/RollGroup'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - centre
      - generatedAt
      - groups
      - hasHealthData
      - notes
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        attemptsRemaining:
          type: integer
          nullable: true
        retryAfterSeconds:
          type: integer
          nullable: true
      required:
      - code
      - fieldErrors
      - message
    FamilyBalance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        childNames:
          type: array
          items:
            type: string
        balanceCents:
          type: integer
        updatedAt:
          type: string
          format: date-time
      required:
      - balanceCents
      - childNames
      - id
      - name
      - updatedAt
    Feed:
      type: object
      properties:
        occurredAt:
          type: string
          format: date-time
        amountMl:
          type: integer
          nullable: true
        mealType:
          enum:
          - breakfast
          - morning_tea
          - lunch
          - afternoon_tea
          - late_snack
          - null
          type: string
          nullable: true
      required:
      - amountMl
      - mealType
      - occurredAt
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    ForecastHour:
      type: object
      properties:
        hour:
          type: integer
        childCount:
          type: integer
        rosteredCount:
          type: integer
        requiredCount:
          type: integer
          nullable: true
        missingCount:
          type: integer
      required:
      - childCount
      - hour
      - missingCount
      - requiredCount
      - rosteredCount
    ForgottenSignOut:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        date:
          type: string
          format: date
        signedInAt:
          type: string
          format: date-time
      required:
      - date
      - signedInAt
      - staffId
      - staffName
    HealthAlertSummary:
      type: object
      properties:
        kind:
          enum:
          - allergy
          - dietary
          - medical
          type: string
        title:
          type: string
        instructions:
          type: string
      required:
      - instructions
      - kind
      - title
    HelpAnswer:
      type: object
      properties:
        question:
          type: string
        summary:
          type: string
        steps:
          type: array
          items:
            $ref: '#/components/schemas/HelpStep'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/HelpSource'
      required:
      - notes
      - question
      - sources
      - steps
      - summary
    HelpCard:
      type: object
      properties:
        type:
          enum:
          - help
          type: string
        answer:
          $ref: '#/components/schemas/HelpAnswer'
      required:
      - answer
      - type
    HelpSource:
      type: object
      properties:
        slug:
          type: string
        title:
          type: string
        category:
          type: string
        url:
          type: string
      required:
      - category
      - slug
      - title
      - url
    HelpStep:
      type: object
      properties:
        spans:
          type: array
          items:
            $ref: '#/components/schemas/TextSpan'
      required:
      - spans
    IncidentContent:
      type: object
      properties:
        kind:
          enum:
          - incident
          type: string
        arguments:
          $ref: '#/components/schemas/IncidentInput'
        child:
          allOf:
          - $ref: '#/components/schemas/ChildProfile'
          nullable: true
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/ChildProfile'
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - arguments
      - candidates
      - child
      - fieldErrors
      - kind
      - notes
    IncidentInput:
      type: object
      properties:
        kind:
          enum:
          - incident
          type: string
        description:
          type: string
          maxLength: 4000
        childId:
          type: string
          format: uuid
          nullable: true
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        location:
          type: string
          maxLength: 200
        injury:
          type: string
          maxLength: 500
        firstAid:
          type: string
          maxLength: 500
        witnesses:
          type: string
          maxLength: 500
      required:
      - description
      - kind
    LinkCard:
      type: object
      properties:
        type:
          enum:
          - link
          type: string
        screen:
          enum:
          - emergencyRoll
          - families
          - room
          type: string
      required:
      - screen
      - type
    LoginChallenge:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        method:
          enum:
          - authenticator
          - sms
          type: string
        mobileSuffix:
          type: string
          nullable: true
        resendAfterSeconds:
          type: integer
          nullable: true
        enrolment:
          allOf:
          - $ref: '#/components/schemas/AuthenticatorEnrolment'
          nullable: true
      required:
      - challengeId
      - enrolment
      - method
      - mobileSuffix
      - resendAfterSeconds
    LoginInput:
      type: object
      properties:
        username:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 1024
        loginKind:
          enum:
          - staff
          - portal
          type: string
      required:
      - loginKind
      - password
      - username
    Membership:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        role:
          enum:
          - educator
          - roomLeader
          - manager
          type: string
        financialAccess:
          type: boolean
        permissions:
          type: array
          items:
            enum:
            - dailyTasks
            - parentMessages
            - roomSummaries
            - correctAnyRecord
            - fullBriefing
            - team
            - balances
            type: string
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomReference'
      required:
      - centre
      - financialAccess
      - permissions
      - role
      - rooms
    MessageContent:
      type: object
      properties:
        kind:
          enum:
          - message
          type: string
        arguments:
          $ref: '#/components/schemas/MessageInput'
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildProfile'
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/ChildProfile'
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/MessageRecipient'
        preview:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - arguments
      - candidates
      - children
      - fieldErrors
      - kind
      - notes
      - preview
      - recipients
    MessageInput:
      type: object
      properties:
        kind:
          enum:
          - message
          type: string
        childIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        body:
          type: string
          maxLength: 4000
        ambiguousChildren:
          type: array
          items:
            $ref: '#/components/schemas/AmbiguousChild'
          maxItems: 500
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          maxItems: 2000
        relation:
          type: string
          maxLength: 40
        greeting:
          type: string
          nullable: true
          maxLength: 40
        signOff:
          type: string
          nullable: true
          maxLength: 500
      required:
      - body
      - childIds
      - kind
    MessageRecipient:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
        name:
          type: string
        relation:
          type: string
        childName:
          type: string
        isSelected:
          type: boolean
      required:
      - childName
      - contactId
      - isSelected
      - name
      - relation
    Note:
      type: object
      properties:
        code:
          type: string
        tone:
          enum:
          - info
          - warning
          - danger
          type: string
        title:
          type: string
        text:
          type: string
      required:
      - code
      - text
      - title
      - tone
    PasswordResetInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Ratio:
      type: object
      properties:
        status:
          enum:
          - breach
          - missingRule
          - atLimit
          - ok
          - noChildren
          type: string
        childCount:
          type: integer
        educatorCount:
          type: integer
        requiredCount:
          type: integer
          nullable: true
        missingCount:
          type: integer
        spareCount:
          type: integer
        fractionSumCount:
          type: integer
          nullable: true
        ageBands:
          type: array
          items:
            $ref: '#/components/schemas/AgeBandCount'
      required:
      - ageBands
      - childCount
      - educatorCount
      - fractionSumCount
      - missingCount
      - requiredCount
      - spareCount
      - status
    RatioCard:
      type: object
      properties:
        type:
          enum:
          - ratios
          - responsiblePerson
          type: string
        report:
          $ref: '#/components/schemas/RatioReport'
      required:
      - report
      - type
    RatioReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        service:
          $ref: '#/components/schemas/Ratio'
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomRatio'
        hasBreach:
          type: boolean
        responsiblePerson:
          allOf:
          - $ref: '#/components/schemas/ResponsiblePerson'
          nullable: true
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - centre
      - generatedAt
      - hasBreach
      - notes
      - responsiblePerson
      - rooms
      - service
    RecordInput:
      type: object
      properties:
        arguments:
          oneOf:
          - $ref: '#/components/schemas/AttendanceArguments'
          - $ref: '#/components/schemas/CareArguments'
          - $ref: '#/components/schemas/StaffArguments'
          - $ref: '#/components/schemas/RollArguments'
          - $ref: '#/components/schemas/CorrectionArguments'
          discriminator:
            propertyName: tool
            mapping:
              sign_in_child: '#/components/schemas/AttendanceArguments'
              sign_out_child: '#/components/schemas/AttendanceArguments'
              move_child: '#/components/schemas/AttendanceArguments'
              mark_child_absent: '#/components/schemas/AttendanceArguments'
              record_child_return: '#/components/schemas/AttendanceArguments'
              record_nappy: '#/components/schemas/CareArguments'
              record_toilet: '#/components/schemas/CareArguments'
              start_sleep: '#/components/schemas/CareArguments'
              end_sleep: '#/components/schemas/CareArguments'
              record_rest: '#/components/schemas/CareArguments'
              record_sleep_check: '#/components/schemas/CareArguments'
              record_meal: '#/components/schemas/CareArguments'
              record_bottle: '#/components/schemas/CareArguments'
              record_sunscreen: '#/components/schemas/CareArguments'
              record_headcount: '#/components/schemas/CareArguments'
              sign_in_staff: '#/components/schemas/StaffArguments'
              sign_out_staff: '#/components/schemas/StaffArguments'
              start_break: '#/components/schemas/StaffArguments'
              end_break: '#/components/schemas/StaffArguments'
              move_staff: '#/components/schemas/StaffArguments'
              set_responsible_person: '#/components/schemas/StaffArguments'
              record_emergency_roll: '#/components/schemas/RollArguments'
              void_record: '#/components/schemas/CorrectionArguments'
              update_record: '#/components/schemas/CorrectionArguments'
        id:
          type: string
          format: uuid
        isSelected:
          type: boolean
          nullable: true
        isWholeRoom:
          type: boolean
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - arguments
    RecordItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        arguments:
          oneOf:
          - $ref: '#/components/schemas/AttendanceArguments'
          - $ref: '#/components/schemas/CareArguments'
          - $ref: '#/components/schemas/StaffArguments'
          - $ref: '#/components/schemas/RollArguments'
          - $ref: '#/components/schemas/CorrectionArguments'
          discriminator:
            propertyName: tool
            mapping:
              sign_in_child: '#/components/schemas/AttendanceArguments'
              sign_out_child: '#/components/schemas/AttendanceArguments'
              move_child: '#/components/schemas/AttendanceArguments'
              mark_child_absent: '#/components/schemas/AttendanceArguments'
              record_child_return: '#/components/schemas/AttendanceArguments'
              record_nappy: '#/components/schemas/CareArguments'
              record_toilet: '#/components/schemas/CareArguments'
              start_sleep: '#/components/schemas/CareArguments'
              end_sleep: '#/components/schemas/CareArguments'
              record_rest: '#/components/schemas/CareArguments'
              record_sleep_check: '#/components/schemas/CareArguments'
              record_meal: '#/components/schemas/CareArguments'
              record_bottle: '#/components/schemas/CareArguments'
              record_sunscreen: '#/components/schemas/CareArguments'
              record_headcount: '#/components/schemas/CareArguments'
              sign_in_staff: '#/components/schemas/StaffArguments'
              sign_out_staff: '#/components/schemas/StaffArguments'
              start_break: '#/components/schemas/StaffArguments'
              end_break: '#/components/schemas/StaffArguments'
              move_staff: '#/components/schemas/StaffArguments'
              set_responsible_person: '#/components/schemas/StaffArguments'
              record_emergency_roll: '#/components/schemas/RollArguments'
              void_record: '#/components/schemas/CorrectionArguments'
              update_record: '#/components/schemas/CorrectionArguments'
        isSelected:
          type: boolean
        isWholeRoom:
          type: boolean
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Subject'
        subject:
          allOf:
          - $ref: '#/components/schemas/Subject'
          nullable: true
        occurredAt:
          type: string
          format: date-time
          nullable: true
        destinationRoomName:
          type: string
          nullable: true
        skipReason:
          allOf:
          - $ref: '#/components/schemas/SkipReason'
          nullable: true
        collectors:
          type: array
          items:
            $ref: '#/components/schemas/Collector'
        original:
          allOf:
          - $ref: '#/components/schemas/TimelineEntry'
          nullable: true
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - arguments
      - candidateIds
      - candidates
      - collectors
      - destinationRoomName
      - fieldErrors
      - id
      - isSelected
      - isWholeRoom
      - notes
      - occurredAt
      - original
      - skipReason
      - subject
    RecordsContent:
      type: object
      properties:
        kind:
          enum:
          - records
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/RecordItem'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        isCareOnly:
          type: boolean
      required:
      - items
      - kind
      - notes
    RecordsInput:
      type: object
      properties:
        kind:
          enum:
          - records
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/RecordInput'
          maxItems: 200
          minItems: 1
      required:
      - items
      - kind
    ResendInput:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
      required:
      - challengeId
    ResponsiblePerson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        since:
          type: string
          format: date-time
      required:
      - id
      - name
      - since
    RollArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        tool:
          enum:
          - record_emergency_roll
          type: string
        accountedIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        unaccountedIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        addedNames:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 100
      required:
      - accountedIds
      - addedNames
      - tool
      - unaccountedIds
    RollGroup:
      type: object
      properties:
        room:
          allOf:
          - $ref: '#/components/schemas/RoomReference'
          nullable: true
        children:
          type: array
          items:
            $ref: '#/components/schemas/ContactSheet'
        staff:
          type: array
          items:
            $ref: '#/components/schemas/RollStaffMember'
      required:
      - children
      - room
      - staff
    RollStaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        activity:
          enum:
          - inRoom
          - onBreak
          - nonContact
          type: string
      required:
      - activity
      - id
      - name
    RoomForecast:
      type: object
      properties:
        room:
          $ref: '#/components/schemas/RoomReference'
        bookedCount:
          type: integer
        absentCount:
          type: integer
        hours:
          type: array
          items:
            $ref: '#/components/schemas/ForecastHour'
      required:
      - absentCount
      - bookedCount
      - hours
      - room
    RoomRatio:
      type: object
      properties:
        room:
          $ref: '#/components/schemas/RoomReference'
        ratio:
          $ref: '#/components/schemas/Ratio'
        spareEducators:
          type: array
          items:
            $ref: '#/components/schemas/SpareEducators'
      required:
      - ratio
      - room
      - spareEducators
    RoomReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ageBand:
          enum:
          - under2
          - 2to3
          - over3preschool
          - schoolAge
          type: string
      required:
      - ageBand
      - id
      - name
    RoomStatus:
      type: object
      properties:
        room:
          $ref: '#/components/schemas/RoomReference'
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildStatus'
        dueTasks:
          type: array
          items:
            $ref: '#/components/schemas/DueTask'
        nextSleepCheckAt:
          type: string
          format: date-time
          nullable: true
      required:
      - children
      - dueTasks
      - nextSleepCheckAt
      - room
    RoomStatusCard:
      type: object
      properties:
        type:
          enum:
          - attendance
          - dueCare
          - healthAlerts
          type: string
        report:
          $ref: '#/components/schemas/RoomStatusReport'
      required:
      - report
      - type
    RoomStatusReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        hasHealthData:
          type: boolean
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomStatus'
      required:
      - centre
      - generatedAt
      - hasHealthData
      - rooms
    RoomSummary:
      type: object
      properties:
        room:
          $ref: '#/components/schemas/RoomReference'
        missingSignOutCount:
          type: integer
        care:
          $ref: '#/components/schemas/CareTotals'
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildDaySummary'
      required:
      - care
      - children
      - missingSignOutCount
      - room
    RosterCard:
      type: object
      properties:
        type:
          enum:
          - roster
          type: string
        report:
          $ref: '#/components/schemas/RosterReport'
      required:
      - report
      - type
    RosterDay:
      type: object
      properties:
        date:
          type: string
          format: date
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/RosterShift'
        leave:
          type: array
          items:
            $ref: '#/components/schemas/StaffLeave'
      required:
      - date
      - leave
      - shifts
    RosterReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        today:
          type: string
          format: date
        presence:
          allOf:
          - $ref: '#/components/schemas/StaffPresence'
          nullable: true
        currentRoom:
          allOf:
          - $ref: '#/components/schemas/RoomReference'
          nullable: true
        currentShift:
          allOf:
          - $ref: '#/components/schemas/RosterShift'
          nullable: true
        currentLeave:
          allOf:
          - $ref: '#/components/schemas/StaffLeave'
          nullable: true
        breakMinutes:
          type: integer
          nullable: true
        signedOutAt:
          type: string
          format: date-time
          nullable: true
        breakAnswer:
          allOf:
          - $ref: '#/components/schemas/Note'
          nullable: true
        responsiblePerson:
          allOf:
          - $ref: '#/components/schemas/ResponsiblePerson'
          nullable: true
        forgottenSignOuts:
          type: array
          items:
            $ref: '#/components/schemas/ForgottenSignOut'
        week:
          $ref: '#/components/schemas/RosterWeek'
      required:
      - breakAnswer
      - breakMinutes
      - centre
      - currentLeave
      - currentRoom
      - currentShift
      - forgottenSignOuts
      - generatedAt
      - presence
      - responsiblePerson
      - signedOutAt
      - today
      - week
    RosterShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        roomId:
          type: string
          format: uuid
          nullable: true
        roomName:
          type: string
          nullable: true
        staffId:
          type: string
          format: uuid
          nullable: true
        staffName:
          type: string
          nullable: true
        coverage:
          enum:
          - filled
          - vacant
          - onLeave
          type: string
      required:
      - coverage
      - endsAt
      - id
      - roomId
      - roomName
      - staffId
      - staffName
      - startsAt
    RosterWeek:
      type: object
      properties:
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
        days:
          type: array
          items:
            $ref: '#/components/schemas/RosterDay'
        rosteredMinutes:
          type: integer
      required:
      - days
      - endsOn
      - rosteredMinutes
      - startsOn
    Screenshot:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
      required:
      - id
    ScreenshotUpload:
      type: object
      properties:
        centreId:
          type: string
          format: uuid
        image:
          type: string
          format: binary
          description: JPEG, PNG or WebP, up to 10 MB and 40 megapixels.
      required:
      - centreId
      - image
    SessionGrant:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - token
      - user
    SkipReason:
      type: object
      properties:
        code:
          type: string
        label:
          type: string
      required:
      - code
      - label
    SpareEducators:
      type: object
      properties:
        roomName:
          type: string
        educatorCount:
          type: integer
      required:
      - educatorCount
      - roomName
    StaffArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        tool:
          enum:
          - sign_in_staff
          - sign_out_staff
          - start_break
          - end_break
          - move_staff
          - set_responsible_person
          type: string
        staffId:
          type: string
          format: uuid
          nullable: true
        destinationRoomId:
          type: string
          format: uuid
          nullable: true
        isNonContact:
          type: boolean
      required:
      - tool
    StaffDeparture:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        signedInAt:
          type: string
          format: date-time
        signedOutAt:
          type: string
          format: date-time
      required:
      - signedInAt
      - signedOutAt
      - staffId
      - staffName
    StaffLeave:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        type:
          type: string
        endsOn:
          type: string
          format: date
      required:
      - endsOn
      - staffId
      - staffName
      - type
    StaffPresence:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        activity:
          enum:
          - inRoom
          - onBreak
          - nonContact
          type: string
        roomName:
          type: string
          nullable: true
        signedInAt:
          type: string
          format: date-time
        activityStartedAt:
          type: string
          format: date-time
      required:
      - activity
      - activityStartedAt
      - roomName
      - signedInAt
      - staffId
      - staffName
    Subject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        roomName:
          type: string
          nullable: true
        ageMonths:
          type: integer
          nullable: true
      required:
      - ageMonths
      - id
      - name
      - roomName
    Suggestion:
      type: object
      properties:
        label:
          type: string
        text:
          type: string
        tool:
          enum:
          - sign_in_child
          - sign_out_child
          - move_child
          - mark_child_absent
          - record_child_return
          - record_nappy
          - record_toilet
          - start_sleep
          - end_sleep
          - record_rest
          - record_sleep_check
          - record_meal
          - record_bottle
          - record_sunscreen
          - record_headcount
          - void_record
          - update_record
          - sign_in_staff
          - sign_out_staff
          - start_break
          - end_break
          - move_staff
          - set_responsible_person
          - create_message_draft
          - create_incident_draft
          - create_ticket
          - get_ratios
          - check_break_coverage
          - get_responsible_person
          - get_briefing
          - get_room_summary
          - get_attendance
          - get_due_care_tasks
          - get_child_status
          - get_health_alerts
          - get_roster
          - get_team
          - get_contacts
          - get_balance
          - search_help
          - list_capabilities
          - switch_centre
          type: string
        centreId:
          type: string
          format: uuid
          nullable: true
      required:
      - label
      - text
      - tool
    SummaryCard:
      type: object
      properties:
        type:
          enum:
          - summary
          type: string
        report:
          $ref: '#/components/schemas/SummaryReport'
      required:
      - report
      - type
    SummaryReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        date:
          type: string
          format: date
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomSummary'
      required:
      - centre
      - date
      - generatedAt
      - rooms
    SyncBalance:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        childExternalId:
          type: string
          nullable: true
          maxLength: 100
        childName:
          type: string
          nullable: true
          description: The full name, used without childExternalId.
          maxLength: 121
        childDateOfBirth:
          type: string
          format: date
          nullable: true
        name:
          type: string
          maxLength: 100
        balance:
          type: string
          example: '184.50'
          description: Dollars owing. A credit is negative.
      required:
      - balance
      - name
    SyncBalancesBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncBalance'
          maxItems: 1000
      required:
      - rows
    SyncBatchResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyncRowResult'
      required:
      - results
    SyncBooking:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        childExternalId:
          type: string
          nullable: true
          maxLength: 100
        childName:
          type: string
          nullable: true
          description: The full name, used without childExternalId.
          maxLength: 121
        childDateOfBirth:
          type: string
          format: date
          nullable: true
        date:
          type: string
          format: date
        room:
          type: string
          nullable: true
          description: Defaults to the child's room.
          maxLength: 100
      required:
      - date
    SyncBookingsBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncBooking'
          maxItems: 1000
      required:
      - rows
    SyncCertificate:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        staffExternalId:
          type: string
          nullable: true
          maxLength: 100
        staffEmail:
          type: string
          nullable: true
          maxLength: 254
        staffName:
          type: string
          nullable: true
          maxLength: 100
        kind:
          type: string
          maxLength: 100
        expiresOn:
          type: string
          format: date
      required:
      - expiresOn
      - kind
    SyncCertificatesBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncCertificate'
          maxItems: 1000
      required:
      - rows
    SyncChild:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        firstName:
          type: string
          maxLength: 60
        lastName:
          type: string
          maxLength: 60
        dateOfBirth:
          type: string
          format: date
        room:
          type: string
          description: The room's external id or name.
          maxLength: 100
        preferredName:
          type: string
          nullable: true
          maxLength: 60
        schoolStartDate:
          type: string
          format: date
          nullable: true
        usualArrival:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        usualDeparture:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
          nullable: true
        allergies:
          type: string
          nullable: true
          maxLength: 200
        medicalConditions:
          type: string
          nullable: true
          maxLength: 200
        dietaryNeeds:
          type: string
          nullable: true
          maxLength: 200
        isActive:
          type: boolean
          nullable: true
      required:
      - dateOfBirth
      - firstName
      - lastName
      - room
    SyncChildAttendanceBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncChildEvent'
          maxItems: 1000
      required:
      - rows
    SyncChildEvent:
      type: object
      properties:
        externalId:
          type: string
          maxLength: 100
        occurredAt:
          type: string
          format: date-time
        childExternalId:
          type: string
          nullable: true
          maxLength: 100
        childName:
          type: string
          nullable: true
          description: The full name, used without childExternalId.
          maxLength: 121
        childDateOfBirth:
          type: string
          format: date
          nullable: true
        type:
          enum:
          - signIn
          - signOut
          - move
          - return
          - absence
          type: string
        room:
          type: string
          nullable: true
          description: The room entered. An arrival defaults to the booked room.
          maxLength: 100
        collectedBy:
          type: string
          nullable: true
          maxLength: 100
      required:
      - externalId
      - occurredAt
      - type
    SyncChildrenBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncChild'
          maxItems: 1000
      required:
      - rows
    SyncContact:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        childExternalId:
          type: string
          nullable: true
          maxLength: 100
        childName:
          type: string
          nullable: true
          description: The full name, used without childExternalId.
          maxLength: 121
        childDateOfBirth:
          type: string
          format: date
          nullable: true
        name:
          type: string
          maxLength: 100
        relation:
          type: string
          maxLength: 40
        phone:
          type: string
          nullable: true
          maxLength: 100
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        isParent:
          type: boolean
          nullable: true
          description: Defaults to whether relation is a parent or guardian.
        isEmergency:
          type: boolean
          nullable: true
        canCollect:
          type: boolean
          nullable: true
          description: Left out of a new contact, it follows isParent.
        collectionRestriction:
          type: string
          nullable: true
          maxLength: 300
      required:
      - name
      - relation
    SyncContactsBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncContact'
          maxItems: 1000
      required:
      - rows
    SyncHealthAlert:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        childExternalId:
          type: string
          nullable: true
          maxLength: 100
        childName:
          type: string
          nullable: true
          description: The full name, used without childExternalId.
          maxLength: 121
        childDateOfBirth:
          type: string
          format: date
          nullable: true
        kind:
          enum:
          - allergy
          - dietary
          - medical
          type: string
        title:
          type: string
          maxLength: 200
        instructions:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - kind
      - title
    SyncHealthAlertsBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncHealthAlert'
          maxItems: 1000
      required:
      - rows
    SyncLeave:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        staffExternalId:
          type: string
          nullable: true
          maxLength: 100
        staffEmail:
          type: string
          nullable: true
          maxLength: 254
        staffName:
          type: string
          nullable: true
          maxLength: 100
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
        type:
          type: string
          nullable: true
          maxLength: 60
      required:
      - endsOn
      - startsOn
    SyncLeaveBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncLeave'
          maxItems: 1000
      required:
      - rows
    SyncRemoval:
      type: object
      properties:
        externalIds:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 1000
      required:
      - externalIds
    SyncResponsiblePerson:
      type: object
      description: The staff member takes over as Responsible Person at occurredAt.
      properties:
        externalId:
          type: string
          maxLength: 100
        occurredAt:
          type: string
          format: date-time
        staffExternalId:
          type: string
          nullable: true
          maxLength: 100
        staffEmail:
          type: string
          nullable: true
          maxLength: 254
        staffName:
          type: string
          nullable: true
          maxLength: 100
      required:
      - externalId
      - occurredAt
    SyncResponsiblePersonBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncResponsiblePerson'
          maxItems: 1000
      required:
      - rows
    SyncRowResult:
      type: object
      properties:
        status:
          enum:
          - created
          - updated
          - unchanged
          - removed
          - ignored
          - failed
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - fieldErrors
      - status
    SyncShift:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        staffExternalId:
          type: string
          nullable: true
          maxLength: 100
        staffEmail:
          type: string
          nullable: true
          maxLength: 254
        staffName:
          type: string
          nullable: true
          maxLength: 100
        date:
          type: string
          format: date
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
        endTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 08:15
        room:
          type: string
          nullable: true
          description: Null for non-contact time.
          maxLength: 100
      required:
      - date
      - endTime
      - room
      - startTime
    SyncShiftsBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncShift'
          maxItems: 1000
      required:
      - rows
    SyncStaffAttendanceBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncStaffEvent'
          maxItems: 1000
      required:
      - rows
    SyncStaffBatch:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SyncStaffMember'
          maxItems: 1000
      required:
      - rows
    SyncStaffEvent:
      type: object
      properties:
        externalId:
          type: string
          maxLength: 100
        occurredAt:
          type: string
          format: date-time
        staffExternalId:
          type: string
          nullable: true
          maxLength: 100
        staffEmail:
          type: string
          nullable: true
          maxLength: 254
        staffName:
          type: string
          nullable: true
          maxLength: 100
        type:
          enum:
          - signIn
          - signOut
          - breakStart
          - breakEnd
          - move
          type: string
        room:
          type: string
          nullable: true
          description: The room entered. Without one, the time is non-contact.
          maxLength: 100
      required:
      - externalId
      - occurredAt
      - type
    SyncStaffMember:
      type: object
      properties:
        externalId:
          type: string
          nullable: true
          description: The row's id in the centre system.
          maxLength: 100
        name:
          type: string
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        mobile:
          type: string
          nullable: true
          maxLength: 100
        role:
          enum:
          - educator
          - roomLeader
          - manager
          - null
          type: string
          nullable: true
        financialAccess:
          type: boolean
          nullable: true
        room:
          type: string
          nullable: true
          maxLength: 100
        loginKind:
          enum:
          - staff
          - portal
          - null
          type: string
          nullable: true
        isActive:
          type: boolean
          nullable: true
      required:
      - email
      - name
    TeamCard:
      type: object
      properties:
        type:
          enum:
          - team
          type: string
        report:
          $ref: '#/components/schemas/TeamReport'
      required:
      - report
      - type
    TeamReport:
      type: object
      properties:
        centre:
          $ref: '#/components/schemas/CentreReference'
        generatedAt:
          type: string
          format: date-time
        today:
          type: string
          format: date
        date:
          type: string
          format: date
        signedIn:
          type: array
          items:
            $ref: '#/components/schemas/StaffPresence'
        signedOut:
          type: array
          items:
            $ref: '#/components/schemas/StaffDeparture'
        lateShifts:
          type: array
          items:
            $ref: '#/components/schemas/RosterShift'
        upcomingShifts:
          type: array
          items:
            $ref: '#/components/schemas/RosterShift'
        onLeave:
          type: array
          items:
            $ref: '#/components/schemas/StaffLeave'
        responsiblePerson:
          allOf:
          - $ref: '#/components/schemas/ResponsiblePerson'
          nullable: true
        forgottenSignOuts:
          type: array
          items:
            $ref: '#/components/schemas/ForgottenSignOut'
        week:
          $ref: '#/components/schemas/RosterWeek'
      required:
      - centre
      - date
      - forgottenSignOuts
      - generatedAt
      - lateShifts
      - onLeave
      - responsiblePerson
      - signedIn
      - signedOut
      - today
      - upcomingShifts
      - week
    TextSpan:
      type: object
      properties:
        text:
          type: string
        isBold:
          type: boolean
      required:
      - isBold
      - text
    TicketContent:
      type: object
      properties:
        kind:
          enum:
          - ticket
          type: string
        arguments:
          $ref: '#/components/schemas/TicketInput'
        ticketNumber:
          type: string
          nullable: true
        receiptEmail:
          type: string
          nullable: true
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - arguments
      - fieldErrors
      - kind
      - notes
      - receiptEmail
      - ticketNumber
    TicketInput:
      type: object
      properties:
        kind:
          enum:
          - ticket
          type: string
        subject:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 4000
        category:
          enum:
          - technical
          - account
          - billing
          - enrolments
          - staffing
          - other
          type: string
        screenshotId:
          type: string
          format: uuid
          nullable: true
      required:
      - description
      - kind
      - subject
    TimelineEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - signIn
          - signOut
          - move
          - return
          - absence
          - nappy
          - toilet
          - sleepStart
          - sleepEnd
          - sleepCheck
          - rest
          - meal
          - bottle
          - sunscreen
          - headcount
          - staffSignIn
          - staffSignOut
          - breakStart
          - breakEnd
          - staffMove
          - responsiblePerson
          type: string
        occurredAt:
          type: string
          format: date-time
        detail:
          enum:
          - wet
          - soiled
          - wet_and_soiled
          - dry
          - accident
          - null
          type: string
          nullable: true
        amountMl:
          type: integer
          nullable: true
        mealPortion:
          enum:
          - none
          - some
          - most
          - all
          - null
          type: string
          nullable: true
        mealType:
          enum:
          - breakfast
          - morning_tea
          - lunch
          - afternoon_tea
          - late_snack
          - null
          type: string
          nullable: true
        roomName:
          type: string
          nullable: true
        collectedBy:
          type: string
          nullable: true
        recordedByName:
          type: string
          nullable: true
        canCorrect:
          type: boolean
      required:
      - amountMl
      - canCorrect
      - collectedBy
      - detail
      - id
      - mealPortion
      - mealType
      - occurredAt
      - recordedByName
      - roomName
      - type
    Transcription:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    TranscriptionRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
        language:
          type: string
          default: en-AU
          pattern: ^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$
      required:
      - audio
    VerifyInput:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - challengeId
      - code
  securitySchemes:
    syncKey:
      type: http
      scheme: bearer
      description: One centre's sync key.
    tokenAuth:
      type: http
      scheme: bearer
