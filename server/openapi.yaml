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
      description: Propose a new action that voids the records that this one saved.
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
    AttendanceArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          format: time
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
          format: time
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
          format: time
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
          format: time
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
    IncidentContent:
      type: object
      properties:
        kind:
          enum:
          - incident
          type: string
        arguments:
          $ref: '#/components/schemas/IncidentInput'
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
    IncidentInput:
      type: object
      properties:
        kind:
          enum:
          - incident
          type: string
        childId:
          type: string
          format: uuid
          nullable: true
        time:
          type: string
          format: time
          nullable: true
        description:
          type: string
          maxLength: 2000
      required:
      - description
      - kind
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
        body:
          type: string
          maxLength: 2000
      required:
      - body
      - childIds
      - kind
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
    RollArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          format: time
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
    StaffArguments:
      type: object
      properties:
        date:
          type: string
          format: date
          nullable: true
        time:
          type: string
          format: time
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
    TicketContent:
      type: object
      properties:
        kind:
          enum:
          - ticket
          type: string
        arguments:
          $ref: '#/components/schemas/TicketInput'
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
          maxLength: 2000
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
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
