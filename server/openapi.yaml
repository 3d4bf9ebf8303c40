openapi: 3.0.3
info:
  title: FirstPick API
  version: 1.0.0
paths:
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
components:
  schemas:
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
