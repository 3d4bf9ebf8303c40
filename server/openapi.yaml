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
