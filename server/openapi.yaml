openapi: 3.0.3
info:
  title: FirstPick API
  version: 1.0.0
paths:
  /approvals/recruiters:
    get:
      operationId: approvals_recruiters_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      tags:
      - approvals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecruiterApplicationPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /approvals/schools:
    get:
      operationId: approvals_schools_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      tags:
      - approvals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestedSchoolPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /auth/code/request:
    post:
      operationId: auth_code_request_create
      description: The base of every route that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /auth/code/verify:
    post:
      operationId: auth_code_verify_create
      description: The base of every route that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /auth/renew:
    post:
      operationId: auth_renew_create
      description: The base of every route that needs a session.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: The base of every route that needs a session.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /devices:
    post:
      operationId: devices_create
      description: The base of every route that needs a session.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /games:
    get:
      operationId: games_list
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      tags:
      - games
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GamePage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /health:
    get:
      operationId: health_retrieve
      description: Reply 200 when the database and Redis both answer, and 503 otherwise.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me:
    get:
      operationId: me_retrieve
      description: The base of every route that needs a session.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me/notification-settings:
    get:
      operationId: me_notification_settings_retrieve
      description: The base of every route that needs a session.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: me_notification_settings_partial_update
      description: The base of every route that needs a session.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /notifications:
    get:
      operationId: notifications_list
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /notifications/read:
    post:
      operationId: notifications_read_create
      description: The base of every route that needs a session.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /notifications/unread:
    get:
      operationId: notifications_unread_retrieve
      description: The base of every route that needs a session.
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotifications'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiters:
    post:
      operationId: recruiters_create
      description: The base of every route that needs a session.
      tags:
      - recruiters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRecruiterRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiters/{recruiter_id}:
    patch:
      operationId: recruiters_partial_update
      description: A change of school, or any save after a rejection, makes the recruiter
        pending.
      parameters:
      - in: path
        name: recruiter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recruiters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateRecruiterRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiters/{recruiter_id}/approve:
    post:
      operationId: recruiters_approve_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: recruiter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recruiters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveRecruiterRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecruiterApplication'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiters/{recruiter_id}/reject:
    post:
      operationId: recruiters_reject_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: recruiter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recruiters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecruiterApplication'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiters/{recruiter_id}/revoke:
    post:
      operationId: recruiters_revoke_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: recruiter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recruiters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecruiterApplication'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /school-directory:
    get:
      operationId: school_directory_search
      description: 'Return the 25 best matches. There is no second page: a longer
        query narrows the list.'
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - school-directory
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectorySchoolPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}/approve:
    post:
      operationId: schools_approve_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: school_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schools
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectorySchool'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}/reject:
    post:
      operationId: schools_reject_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: school_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schools
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectorySchool'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
components:
  schemas:
    ApproveRecruiterRequest:
      type: object
      properties:
        school_id:
          type: string
          format: uuid
          description: When given, the recruiter must still be at this school.
    CreateRecruiterRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        title:
          type: string
          minLength: 2
          maxLength: 60
        school_id:
          type: string
          format: uuid
        school_request:
          $ref: '#/components/schemas/SchoolRequestRequest'
        accepts_terms:
          type: boolean
      required:
      - accepts_terms
      - title
    CurrentPlayer:
      type: object
      properties:
        display_name:
          type: string
        gamer_tag:
          type: string
        varsity_score:
          type: integer
        visibility:
          enum:
          - public
          - recruiters
          type: string
      required:
      - display_name
      - gamer_tag
      - varsity_score
      - visibility
    CurrentRecruiter:
      type: object
      properties:
        display_name:
          type: string
        title:
          type: string
        status:
          enum:
          - pending
          - verified
          - rejected
          type: string
        rejection_reason:
          type: string
        school:
          $ref: '#/components/schemas/CurrentSchool'
      required:
      - display_name
      - rejection_reason
      - school
      - status
      - title
    CurrentSchool:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        state:
          type: string
      required:
      - id
      - name
      - state
    CurrentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        role:
          enum:
          - player
          - recruiter
          - organizer
          - null
          type: string
          readOnly: true
          nullable: true
        status:
          enum:
          - active
          - suspended
          - deleted
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        player:
          allOf:
          - $ref: '#/components/schemas/CurrentPlayer'
          nullable: true
        recruiter:
          allOf:
          - $ref: '#/components/schemas/CurrentRecruiter'
          nullable: true
      required:
      - created_at
      - email
      - id
      - player
      - recruiter
      - role
      - status
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
      required:
      - platform
      - token
    DirectorySchool:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        city:
          type: string
          readOnly: true
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          - AS
          - GU
          - MP
          - PR
          - VI
          - FM
          - MH
          - PW
          type: string
          readOnly: true
        website:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
      required:
      - city
      - id
      - name
      - state
      - verified
      - website
    DirectorySchoolPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DirectorySchool'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Game:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        team_size:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        tier_names:
          type: array
          items:
            type: string
        roles:
          type: array
          items:
            type: string
        suggested_stats:
          type: array
          items:
            type: string
      required:
      - id
      - name
      - roles
      - suggested_stats
      - team_size
      - tier_names
    GamePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Game'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    MarkNotificationsReadRequest:
      type: object
      properties:
        created_until:
          type: string
          format: date-time
          description: The created_at of the newest notification that the user has
            seen.
      required:
      - created_until
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - account
          - tournament
          - match
          - clip
          - saved_search
          - recruiting
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        path:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        read_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - body
      - created_at
      - id
      - kind
      - path
      - read_at
      - title
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NotificationSettings:
      type: object
      properties:
        tournament:
          type: boolean
        match:
          type: boolean
        clip:
          type: boolean
        saved_search:
          type: boolean
        recruiting:
          type: boolean
        message:
          type: boolean
        message_email:
          type: boolean
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        tournament:
          type: boolean
        match:
          type: boolean
        clip:
          type: boolean
        saved_search:
          type: boolean
        recruiting:
          type: boolean
        message:
          type: boolean
        message_email:
          type: boolean
    PatchedUpdateRecruiterRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        title:
          type: string
          minLength: 2
          maxLength: 60
        school_id:
          type: string
          format: uuid
        school_request:
          $ref: '#/components/schemas/SchoolRequestRequest'
    RecruiterApplication:
      type: object
      description: For the recruiter and Organizers only, because it holds the email
        address.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        display_name:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - verified
          - rejected
          type: string
          readOnly: true
        rejection_reason:
          type: string
          readOnly: true
        applied_at:
          type: string
          format: date-time
          readOnly: true
        school:
          $ref: '#/components/schemas/DirectorySchool'
      required:
      - applied_at
      - display_name
      - email
      - id
      - rejection_reason
      - school
      - status
      - title
    RecruiterApplicationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecruiterApplication'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Refusal:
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
      - fields
      - message
    RejectionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 2
          maxLength: 500
      required:
      - reason
    RequestedSchool:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          - AS
          - GU
          - MP
          - PR
          - VI
          - FM
          - MH
          - PW
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        pending_recruiters:
          type: array
          items:
            $ref: '#/components/schemas/RecruiterApplication'
      required:
      - created_at
      - id
      - name
      - pending_recruiters
      - state
    RequestedSchoolPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RequestedSchool'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SchoolRequestRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 120
        state:
          enum:
          - AL
          - AK
          - AZ
          - AR
          - CA
          - CO
          - CT
          - DE
          - DC
          - FL
          - GA
          - HI
          - ID
          - IL
          - IN
          - IA
          - KS
          - KY
          - LA
          - ME
          - MD
          - MA
          - MI
          - MN
          - MS
          - MO
          - MT
          - NE
          - NV
          - NH
          - NJ
          - NM
          - NY
          - NC
          - ND
          - OH
          - OK
          - OR
          - PA
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VT
          - VA
          - WA
          - WV
          - WI
          - WY
          - AS
          - GU
          - MP
          - PR
          - VI
          type: string
      required:
      - name
      - state
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - token
      - user
    UnreadNotifications:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    VerifyCodeRequest:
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
      required:
      - code
      - email
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
