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
  /audit-log:
    get:
      operationId: audit_log_list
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
      - in: query
        name: subject_user_id
        schema:
          type: string
          format: uuid
      tags:
      - audit-log
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditLogEntryPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /auth/apple:
    post:
      operationId: auth_apple_create
      description: The base of every route that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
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
  /blocks:
    get:
      operationId: blocks_list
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
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: blocks_create
      description: The base of every route that needs a session.
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockUserRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /blocks/{user_id}:
    delete:
      operationId: blocks_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
  /clips:
    post:
      operationId: clips_create
      description: The base of every route that needs a session.
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClipRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewClipRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /clips/{clip_id}:
    get:
      operationId: clips_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: clips_partial_update
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClipDetailsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: clips_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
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
  /clips/check:
    post:
      operationId: clips_check_create
      description: Refuse as POST /clips would, before the app sends a large file.
        It changes nothing.
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClipAttemptRequest'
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
  /console:
    get:
      operationId: console_retrieve
      description: The base of every route that needs a session.
      tags:
      - console
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsoleCounts'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /conversations:
    get:
      operationId: conversations_list
      description: List the inbox, newest message first.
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
      - conversations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: conversations_create
      description: Start a conversation with member_id, or return the one that exists.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartConversationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /conversations/{conversation_id}:
    get:
      operationId: conversations_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /conversations/{conversation_id}/messages:
    get:
      operationId: conversations_messages_list
      description: List messages, newest first.
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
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
      - conversations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /conversations/{conversation_id}/read:
    post:
      operationId: conversations_read_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkMessagesReadRequest'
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
  /conversations/unread:
    get:
      operationId: conversations_unread_retrieve
      description: The base of every route that needs a session.
      tags:
      - conversations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessages'
          description: ''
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
    post:
      operationId: games_create
      description: The base of every route that needs a session.
      tags:
      - games
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateGameRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /games/{game_id}:
    put:
      operationId: games_update
      description: Entries, openings and saved filters follow a renamed role, and
        lose a removed one.
      parameters:
      - in: path
        name: game_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - games
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateGameRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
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
  /legal/contact:
    get:
      operationId: legal_contact_retrieve
      description: The base of every route that needs no session.
      tags:
      - legal
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportContact'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches:
    get:
      operationId: matches_list
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 40
        description: Part of a gamer tag.
      - in: query
        name: queue
        schema:
          enum:
          - disputed
          - conflicting
          - agreed
          - ready
          - live
          - done
          type: string
          minLength: 1
      - in: query
        name: tournament_id
        schema:
          type: string
          format: uuid
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetailPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}:
    get:
      operationId: matches_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: matches_partial_update
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMatchUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/dispute:
    post:
      operationId: matches_dispute_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/forfeit:
    post:
      operationId: matches_forfeit_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForfeitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/resolve:
    post:
      operationId: matches_resolve_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/resolve/preview:
    post:
      operationId: matches_resolve_preview_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RulingRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RulingPreview'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/result:
    post:
      operationId: matches_result_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchResultRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/running-score:
    post:
      operationId: matches_running_score_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchResultRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/score-report:
    post:
      operationId: matches_score_report_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchScoreRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/{match_id}/start:
    post:
      operationId: matches_start_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchVersionRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /matches/counts:
    get:
      operationId: matches_counts_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: query
        name: tournament_id
        schema:
          type: string
          format: uuid
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueCounts'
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
    delete:
      operationId: me_destroy
      description: The base of every route that needs a session.
      tags:
      - me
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
  /me/commitment:
    put:
      operationId: me_commitment_update
      description: The base of every route that needs a session.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommitmentRequest'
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
    delete:
      operationId: me_commitment_destroy
      description: The base of every route that needs a session.
      tags:
      - me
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
  /me/export:
    get:
      operationId: me_export_retrieve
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
                $ref: '#/components/schemas/DataExport'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me/matches:
    get:
      operationId: me_matches_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetailPage'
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
  /me/profile-views:
    get:
      operationId: me_profile_views_retrieve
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
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileViewPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me/score:
    get:
      operationId: me_score_retrieve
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
                $ref: '#/components/schemas/ScoreSummary'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me/score-events:
    get:
      operationId: me_score_events_retrieve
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
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoreEventPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /me/scouting-schools:
    get:
      operationId: me_scouting_schools_retrieve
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
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoutingActivityPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /new-matches:
    get:
      operationId: new_matches_retrieve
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
      - in: query
        name: saved_filter_id
        schema:
          type: string
          format: uuid
      tags:
      - new-matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewMatchPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /new-matches/seen:
    post:
      operationId: new_matches_seen_create
      description: The base of every route that needs a session.
      tags:
      - new-matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeenMatchesRequest'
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
  /pipeline:
    get:
      operationId: pipeline_retrieve
      description: The base of every route that needs a session.
      tags:
      - pipeline
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pipeline'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /pipeline/comparison:
    get:
      operationId: pipeline_comparison_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: player_ids
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: Separated by commas.
        required: true
      tags:
      - pipeline
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comparison'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /pipeline/export:
    get:
      operationId: pipeline_export_retrieve
      description: The base of every route that needs a session.
      tags:
      - pipeline
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players:
    get:
      operationId: players_list
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: game_id
        schema:
          type: string
          format: uuid
      - in: query
        name: grad_year
        schema:
          type: array
          items:
            type: integer
            maximum: 2999
            minimum: 1900
          maxItems: 12
      - in: query
        name: include_committed
        schema:
          type: boolean
      - in: query
        name: interested
        schema:
          type: boolean
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: max_score
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: min_gpa
        schema:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
      - in: query
        name: min_rank_tier
        schema:
          type: integer
          maximum: 10
          minimum: 1
      - in: query
        name: min_score
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
      - in: query
        name: role
        schema:
          type: string
          maxLength: 40
      - in: query
        name: state
        schema:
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
          minLength: 1
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerCardPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: players_create
      description: The base of every route that needs a session.
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlayerRequest'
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
  /players/{player_id}:
    get:
      operationId: players_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: players_partial_update
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/clips:
    get:
      operationId: players_clips_list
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
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClipPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/game-entries:
    post:
      operationId: players_game_entries_create
      description: Create or replace the entry for game_id.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameEntryInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/game-entries/{game_id}:
    delete:
      operationId: players_game_entries_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: game_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/gpa-verification:
    post:
      operationId: players_gpa_verification_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GpaVerificationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/tournaments:
    get:
      operationId: players_tournaments_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentHistoryEntryPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /players/{player_id}/views:
    post:
      operationId: players_views_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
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
  /players/age-check:
    post:
      operationId: players_age_check_create
      description: Apply the age check of POST /players before the user enters anything
        else.
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BirthDateRequest'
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
  /players/check:
    post:
      operationId: players_check_create
      description: Check the profile step of onboarding as POST /players would, and
        store nothing.
      tags:
      - players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInputRequest'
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
  /players/count:
    get:
      operationId: players_count_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: game_id
        schema:
          type: string
          format: uuid
      - in: query
        name: grad_year
        schema:
          type: array
          items:
            type: integer
            maximum: 2999
            minimum: 1900
          maxItems: 12
      - in: query
        name: include_committed
        schema:
          type: boolean
      - in: query
        name: interested
        schema:
          type: boolean
      - in: query
        name: max_score
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: min_gpa
        schema:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
      - in: query
        name: min_rank_tier
        schema:
          type: integer
          maximum: 10
          minimum: 1
      - in: query
        name: min_score
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
      - in: query
        name: role
        schema:
          type: string
          maxLength: 40
      - in: query
        name: state
        schema:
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
          minLength: 1
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchCount'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /rankings:
    get:
      operationId: rankings_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: game_id
        schema:
          type: string
          format: uuid
      - in: query
        name: grad_year
        schema:
          type: integer
          maximum: 2999
          minimum: 1900
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: state
        schema:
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
          minLength: 1
      tags:
      - rankings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RankingsPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /recruiter-home:
    get:
      operationId: recruiter_home_retrieve
      description: The base of every route that needs a session.
      tags:
      - recruiter-home
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecruiterHome'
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
      description: A new name or school, or any save after a rejection, makes the
        recruiter pending.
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
  /reports:
    get:
      operationId: reports_list
      description: List reports, newest first. With status=open the longest-waiting
        comes first.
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
      - in: query
        name: reported_user_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - open
          - resolved
          type: string
          minLength: 1
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: reports_create
      description: The base of every route that needs a session.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FiledReport'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /reports/{report_id}:
    get:
      operationId: reports_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /reports/{report_id}/resolve:
    post:
      operationId: reports_resolve_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportResolutionRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /saved-filters:
    get:
      operationId: saved_filters_retrieve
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
      - saved-filters
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilterPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: saved_filters_create
      description: The base of every route that needs a session.
      tags:
      - saved-filters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSavedFilterRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilter'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /saved-filters/{saved_filter_id}:
    patch:
      operationId: saved_filters_partial_update
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: saved_filter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-filters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedFilterChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilter'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: saved_filters_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: saved_filter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-filters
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
  /saved-players:
    get:
      operationId: saved_players_list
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
      - in: query
        name: stage
        schema:
          enum:
          - prospect
          - contacted
          - evaluating
          - offered
          - committed
          - passed
          type: string
          minLength: 1
      tags:
      - saved-players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedPlayerCardPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /saved-players/{player_id}:
    get:
      operationId: saved_players_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedPlayer'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    put:
      operationId: saved_players_update
      description: Save the player. A stage or note that the body leaves out keeps
        its value.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-players
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedPlayerChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedPlayer'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: saved_players_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-players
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
  /schools:
    get:
      operationId: schools_list
      description: The base of every route that needs a session.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: followed
        schema:
          type: boolean
          default: false
      - in: query
        name: game_id
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: offers_scholarship
        schema:
          type: boolean
      - in: query
        name: q
        schema:
          type: string
          maxLength: 120
      - in: query
        name: sort
        schema:
          enum:
          - name
          - fit
          type: string
          default: name
          minLength: 1
      - in: query
        name: state
        schema:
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
          minLength: 1
      - in: query
        name: unlisted
        schema:
          type: boolean
          default: false
        description: Organizers only.
      tags:
      - schools
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchoolCardPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}:
    get:
      operationId: schools_retrieve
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
                $ref: '#/components/schemas/SchoolProfile'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: schools_partial_update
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
              $ref: '#/components/schemas/PatchedSchoolChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchoolProfile'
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
  /schools/{school_id}/follow:
    put:
      operationId: schools_follow_update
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
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: schools_follow_destroy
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
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}/logo:
    post:
      operationId: schools_logo_create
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
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: schools_logo_destroy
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
        '204':
          description: No response body
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}/openings:
    post:
      operationId: schools_openings_create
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
              $ref: '#/components/schemas/OpeningInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opening'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /schools/{school_id}/openings/{opening_id}:
    put:
      operationId: schools_openings_update
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: opening_id
        schema:
          type: string
          format: uuid
        required: true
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
              $ref: '#/components/schemas/OpeningInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opening'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: schools_openings_destroy
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: opening_id
        schema:
          type: string
          format: uuid
        required: true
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
        '204':
          description: No response body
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
  /schools/{school_id}/relist:
    post:
      operationId: schools_relist_create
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
  /schools/{school_id}/unlist:
    post:
      operationId: schools_unlist_create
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
  /tournaments:
    get:
      operationId: tournaments_list
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: game_id
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: phase
        schema:
          enum:
          - upcoming
          - live
          - past
          type: string
          minLength: 1
      - in: query
        name: registered
        schema:
          type: boolean
          default: false
        description: Only tournaments that the viewer has entered.
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentCardPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: tournaments_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}:
    get:
      operationId: tournaments_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    patch:
      operationId: tournaments_partial_update
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTournamentInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/bracket:
    get:
      operationId: tournaments_bracket_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bracket'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/cancel:
    post:
      operationId: tournaments_cancel_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OptionalReasonRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/check-in:
    post:
      operationId: tournaments_check_in_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/close:
    post:
      operationId: tournaments_close_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/entrants:
    get:
      operationId: tournaments_entrants_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 40
        description: Part of a gamer tag.
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntrantPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/entrants/{player_id}:
    delete:
      operationId: tournaments_entrants_destroy
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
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
  /tournaments/{tournament_id}/entrants/{player_id}/disqualification:
    post:
      operationId: tournaments_entrants_disqualification_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OptionalReasonRequest'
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
    delete:
      operationId: tournaments_entrants_disqualification_destroy
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: player_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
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
  /tournaments/{tournament_id}/participants:
    get:
      operationId: tournaments_participants_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 40
        description: Part of a gamer tag.
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParticipantPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/registration:
    post:
      operationId: tournaments_registration_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: tournaments_registration_destroy
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/scouting:
    get:
      operationId: tournaments_scouting_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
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
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoutingSchoolPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: tournaments_scouting_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    delete:
      operationId: tournaments_scouting_destroy
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/seed:
    get:
      operationId: tournaments_seed_retrieve
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: query
        name: checked_in_only
        schema:
          type: boolean
          default: false
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeedingPreview'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
    post:
      operationId: tournaments_seed_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeedingRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bracket'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /tournaments/{tournament_id}/start-matches:
    post:
      operationId: tournaments_start_matches_create
      description: A change answers with the tournament, bracket or match as it then
        is.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bracket'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /users:
    get:
      operationId: users_list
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
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 254
      - in: query
        name: status
        schema:
          enum:
          - active
          - suspended
          type: string
          minLength: 1
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPage'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /users/{user_id}:
    get:
      operationId: users_retrieve
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /users/{user_id}/reinstate:
    post:
      operationId: users_reinstate_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
  /users/{user_id}/suspend:
    post:
      operationId: users_suspend_create
      description: The base of every route that needs a session.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuspensionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserDetail'
          description: ''
        default:
          description: Refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
components:
  schemas:
    AppleSignInRequest:
      type: object
      properties:
        identity_token:
          type: string
          minLength: 1
          maxLength: 4096
        nonce:
          type: string
          minLength: 1
          description: The value whose SHA-256 hex digest was given to Apple.
          maxLength: 256
        authorization_code:
          type: string
          minLength: 1
          description: Lets account deletion revoke the sign-in.
          maxLength: 1024
      required:
      - identity_token
      - nonce
    ApproveRecruiterRequest:
      type: object
      properties:
        school_id:
          type: string
          format: uuid
          description: When given, the recruiter must still be at this school.
        display_name:
          type: string
          minLength: 1
          description: When given, the recruiter must still have this name.
    AuditLogEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        organizer:
          $ref: '#/components/schemas/UserSummary'
        action:
          type: string
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        summary:
          type: string
          readOnly: true
        note:
          type: string
          readOnly: true
        subject_user:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - created_at
      - id
      - note
      - organizer
      - subject_user
      - summary
      - target_id
    AuditLogEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditLogEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    BirthDateRequest:
      type: object
      properties:
        birth_year:
          type: integer
          minimum: 1900
        birth_month:
          type: integer
          maximum: 12
          minimum: 1
      required:
      - birth_month
      - birth_year
    Block:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/Member'
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - user
    BlockPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    BlockUserRequest:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
      required:
      - user_id
    Bracket:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - matches
    CardGame:
      type: object
      properties:
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        rank_tier:
          type: integer
        tier_name:
          type: string
        role:
          type: string
      required:
      - game_id
      - game_name
      - rank_tier
      - role
      - tier_name
    Clip:
      type: object
      description: Needs viewer_id in its context. The media URLs work only while
        that user may see the clip.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
        player_id:
          type: string
          format: uuid
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        title:
          type: string
          readOnly: true
        source:
          enum:
          - upload
          - link
          type: string
          readOnly: true
        url:
          type: string
          nullable: true
          readOnly: true
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
        site_name:
          type: string
          nullable: true
          readOnly: true
        duration_s:
          type: integer
          readOnly: true
          nullable: true
        status:
          enum:
          - uploading
          - processing
          - ready
          - failed
          type: string
          readOnly: true
        failure_reason:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - client_id
      - created_at
      - duration_s
      - failure_reason
      - game_id
      - game_name
      - id
      - player_id
      - site_name
      - source
      - status
      - thumbnail_url
      - title
      - url
    ClipAttemptRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        game_id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
      required:
      - game_id
      - title
    ClipPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Clip'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CommitmentRequest:
      type: object
      properties:
        school_id:
          type: string
          format: uuid
      required:
      - school_id
    CommittedSchool:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ComparedPlayer:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/PlayerProfile'
        stage:
          enum:
          - prospect
          - contacted
          - evaluating
          - offered
          - committed
          - passed
          type: string
        win_count:
          type: integer
        loss_count:
          type: integer
      required:
      - loss_count
      - profile
      - stage
      - win_count
    Comparison:
      type: object
      properties:
        players:
          type: array
          items:
            $ref: '#/components/schemas/ComparedPlayer'
        head_to_head:
          type: array
          items:
            $ref: '#/components/schemas/HeadToHead'
      required:
      - head_to_head
      - players
    ConsoleCounts:
      type: object
      properties:
        open_reports:
          type: integer
        pending_recruiters:
          type: integer
        requested_schools:
          type: integer
      required:
      - open_reports
      - pending_recruiters
      - requested_schools
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_ids:
          type: array
          items:
            type: string
            format: uuid
        member:
          $ref: '#/components/schemas/Member'
        last_message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        last_message_at:
          type: string
          format: date-time
          nullable: true
        unread_count:
          type: integer
      required:
      - id
      - last_message
      - last_message_at
      - member
      - member_ids
      - unread_count
    ConversationDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_ids:
          type: array
          items:
            type: string
            format: uuid
        member:
          $ref: '#/components/schemas/Member'
        last_message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        last_message_at:
          type: string
          format: date-time
          nullable: true
        unread_count:
          type: integer
        send_refusal:
          type: string
          nullable: true
          readOnly: true
          description: Why the viewer cannot send a message at present, or null.
      required:
      - id
      - last_message
      - last_message_at
      - member
      - member_ids
      - send_refusal
      - unread_count
    ConversationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CreateGameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        team_size:
          type: integer
          maximum: 12
          minimum: 1
        tier_names:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
          minItems: 10
        roles:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        suggested_stats:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
      required:
      - name
      - roles
      - suggested_stats
      - team_size
      - tier_names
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
    DataExport:
      type: object
      properties:
        exported_at:
          type: string
          format: date-time
        account:
          type: object
          additionalProperties: {}
        sections:
          type: object
          additionalProperties:
            type: array
            items:
              type: object
              additionalProperties: {}
      required:
      - account
      - exported_at
      - sections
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
        ipeds_id:
          type: integer
          readOnly: true
          nullable: true
        website:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
      required:
      - city
      - id
      - ipeds_id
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
    Dispute:
      type: object
      properties:
        player_id:
          type: string
          format: uuid
        reason:
          type: string
          nullable: true
          description: Null for the opponent.
        status:
          enum:
          - open
          - upheld
          - corrected
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - player_id
      - reason
      - status
    DisputeInputRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    Entrant:
      type: object
      description: An entrant as Organizers see them.
      properties:
        player_id:
          type: string
          format: uuid
        gamer_tag:
          type: string
        seed:
          type: integer
          nullable: true
        final_place:
          type: integer
          nullable: true
        status:
          enum:
          - registered
          - withdrawn
          - checked_in
          type: string
        is_disqualified:
          type: boolean
        varsity_score:
          type: integer
          nullable: true
      required:
      - final_place
      - gamer_tag
      - is_disqualified
      - player_id
      - seed
      - status
      - varsity_score
    EntrantPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entrant'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Evidence:
      type: object
      properties:
        title:
          type: string
        subtitle:
          type: string
        text:
          type: string
        messages:
          type: array
          items:
            $ref: '#/components/schemas/EvidenceMessage'
      required:
      - messages
      - subtitle
      - text
      - title
    EvidenceMessage:
      type: object
      properties:
        body:
          type: string
        sent_at:
          type: string
          format: date-time
        is_from_reporter:
          type: boolean
        is_reported:
          type: boolean
      required:
      - body
      - is_from_reporter
      - is_reported
      - sent_at
    FiledReport:
      type: object
      description: A report as its reporter sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reporter_id:
          type: string
          format: uuid
        target_type:
          enum:
          - user
          - message
          - clip
          - match
          type: string
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        reason:
          type: string
          readOnly: true
        status:
          enum:
          - open
          - resolved
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - reason
      - reporter_id
      - status
      - target_id
      - target_type
    Fit:
      type: object
      properties:
        game_name:
          type: string
        met_count:
          type: integer
        requirement_count:
          type: integer
      required:
      - game_name
      - met_count
      - requirement_count
    ForfeitRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the Organizer saw. Any other is refused.
        forfeit:
          enum:
          - a
          - b
          - both
          type: string
          description: Who forfeits.
      required:
      - forfeit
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
    GameEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        rank_tier:
          type: integer
          readOnly: true
        tier_name:
          type: string
          readOnly: true
        rank_label:
          type: string
          readOnly: true
        role:
          type: string
          readOnly: true
        stats:
          type: object
          additionalProperties:
            type: number
            format: double
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - game_id
      - game_name
      - id
      - rank_label
      - rank_tier
      - role
      - stats
      - tier_name
      - updated_at
    GameEntryInputRequest:
      type: object
      properties:
        game_id:
          type: string
          format: uuid
        rank_tier:
          type: integer
          maximum: 10
          minimum: 1
        rank_label:
          type: string
          default: ''
          maxLength: 40
        role:
          type: string
          nullable: true
          default: ''
          maxLength: 40
        stats:
          type: object
          additionalProperties:
            type: number
            format: double
      required:
      - game_id
      - rank_tier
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
    GpaVerificationRequest:
      type: object
      properties:
        gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          description: The GPA that the Organizer saw.
        gpa_verified:
          type: boolean
      required:
      - gpa
      - gpa_verified
    HeadToHead:
      type: object
      properties:
        winner_id:
          type: string
          format: uuid
        loser_id:
          type: string
          format: uuid
        match_count:
          type: integer
      required:
      - loser_id
      - match_count
      - winner_id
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
    Logo:
      type: object
      properties:
        logo_url:
          type: string
          format: uri
      required:
      - logo_url
    LogoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    MarkMessagesReadRequest:
      type: object
      properties:
        sequence:
          type: integer
          minimum: 1
          description: The sequence of the newest message that the user has seen.
      required:
      - sequence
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
    Match:
      type: object
      description: The public fields of a match, as in the bracket and in match.updated.
      properties:
        id:
          type: string
          format: uuid
        round:
          type: integer
          description: From 1.
        slot:
          type: integer
          description: From 0. The winner moves to slot // 2.
        number:
          type: integer
        round_name:
          type: string
        player_a:
          type: string
          format: uuid
          nullable: true
        player_b:
          type: string
          format: uuid
          nullable: true
        gamer_tag_a:
          type: string
          nullable: true
        gamer_tag_b:
          type: string
          nullable: true
        seed_a:
          type: integer
          nullable: true
        seed_b:
          type: integer
          nullable: true
        score_a:
          type: integer
          nullable: true
        score_b:
          type: integer
          nullable: true
        winner:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - pending
          - ready
          - live
          - done
          - disputed
          type: string
        outcome:
          enum:
          - played
          - forfeit
          - double_forfeit
          - bye
          - walkover
          - no_contest
          - null
          type: string
          nullable: true
        is_on_hold:
          type: boolean
        scheduled_at:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        updated_at:
          type: string
          format: date-time
      required:
      - gamer_tag_a
      - gamer_tag_b
      - id
      - is_on_hold
      - number
      - outcome
      - player_a
      - player_b
      - round
      - round_name
      - scheduled_at
      - score_a
      - score_b
      - seed_a
      - seed_b
      - slot
      - state
      - updated_at
      - version
      - winner
    MatchDetail:
      type: object
      description: From lobby_details on, fields are null or empty except for the
        players and Organizers.
      properties:
        id:
          type: string
          format: uuid
        round:
          type: integer
          description: From 1.
        slot:
          type: integer
          description: From 0. The winner moves to slot // 2.
        number:
          type: integer
        round_name:
          type: string
        player_a:
          type: string
          format: uuid
          nullable: true
        player_b:
          type: string
          format: uuid
          nullable: true
        gamer_tag_a:
          type: string
          nullable: true
        gamer_tag_b:
          type: string
          nullable: true
        seed_a:
          type: integer
          nullable: true
        seed_b:
          type: integer
          nullable: true
        score_a:
          type: integer
          nullable: true
        score_b:
          type: integer
          nullable: true
        winner:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - pending
          - ready
          - live
          - done
          - disputed
          type: string
        outcome:
          enum:
          - played
          - forfeit
          - double_forfeit
          - bye
          - walkover
          - no_contest
          - null
          type: string
          nullable: true
        is_on_hold:
          type: boolean
        scheduled_at:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        updated_at:
          type: string
          format: date-time
        tournament_id:
          type: string
          format: uuid
        tournament_name:
          type: string
        tournament_state:
          enum:
          - draft
          - open
          - closed
          - live
          - complete
          - cancelled
          type: string
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        completed_at:
          type: string
          format: date-time
          nullable: true
        can_report_score:
          type: boolean
        dispute_deadline:
          type: string
          format: date-time
          nullable: true
          description: Null unless the viewer may dispute now.
        lobby_details:
          type: string
          nullable: true
        ruling_note:
          type: string
          nullable: true
        report_status:
          enum:
          - none
          - partial
          - agreed
          - conflicting
          - null
          type: string
          nullable: true
        score_reports:
          type: array
          items:
            $ref: '#/components/schemas/ScoreReport'
        disputes:
          type: array
          items:
            $ref: '#/components/schemas/Dispute'
      required:
      - can_report_score
      - completed_at
      - dispute_deadline
      - disputes
      - game_id
      - game_name
      - gamer_tag_a
      - gamer_tag_b
      - id
      - is_on_hold
      - lobby_details
      - number
      - outcome
      - player_a
      - player_b
      - report_status
      - round
      - round_name
      - ruling_note
      - scheduled_at
      - score_a
      - score_b
      - score_reports
      - seed_a
      - seed_b
      - slot
      - state
      - tournament_id
      - tournament_name
      - tournament_state
      - updated_at
      - version
      - winner
    MatchDetailPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MatchDetail'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    MatchResultRequest:
      type: object
      properties:
        score_a:
          type: integer
          maximum: 9999
          minimum: 0
        score_b:
          type: integer
          maximum: 9999
          minimum: 0
        version:
          type: integer
          description: The version that the Organizer saw. Any other is refused.
      required:
      - score_a
      - score_b
    MatchScoreRequest:
      type: object
      properties:
        score_a:
          type: integer
          maximum: 9999
          minimum: 0
        score_b:
          type: integer
          maximum: 9999
          minimum: 0
      required:
      - score_a
      - score_b
    MatchVersionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the Organizer saw. Any other is refused.
    Member:
      type: object
      description: The other person in a conversation. Of a player it shows only the
        name.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - player
          - recruiter
          type: string
        display_name:
          type: string
          readOnly: true
        is_deleted:
          type: boolean
          readOnly: true
        recruiter:
          allOf:
          - $ref: '#/components/schemas/MemberRecruiter'
          nullable: true
          readOnly: true
          description: Null unless verified.
      required:
      - display_name
      - id
      - is_deleted
      - recruiter
      - role
    MemberRecruiter:
      type: object
      properties:
        title:
          type: string
        school_id:
          type: string
          format: uuid
        school_name:
          type: string
      required:
      - school_id
      - school_name
      - title
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        conversation_id:
          type: string
          format: uuid
          readOnly: true
        sender_id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
        sequence:
          type: integer
          readOnly: true
        body:
          type: string
          readOnly: true
        sent_at:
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
      - client_id
      - conversation_id
      - id
      - read_at
      - sender_id
      - sent_at
      - sequence
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NewClipRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        game_id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        url:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - game_id
      - title
    NewMatch:
      type: object
      properties:
        id:
          type: integer
        player_id:
          type: string
          format: uuid
        player:
          $ref: '#/components/schemas/PlayerCard'
        filter_names:
          type: array
          items:
            type: string
      required:
      - filter_names
      - id
      - player
      - player_id
    NewMatchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewMatch'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NewPlayerRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        gamer_tag:
          type: string
          minLength: 3
          maxLength: 24
        grad_year:
          type: integer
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
        gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        bio:
          type: string
          maxLength: 500
        visibility:
          enum:
          - public
          - recruiters
          type: string
        birth_year:
          type: integer
          minimum: 1900
        birth_month:
          type: integer
          maximum: 12
          minimum: 1
        accepts_terms:
          type: boolean
        game_entries:
          type: array
          items:
            $ref: '#/components/schemas/GameEntryInputRequest'
          maxItems: 50
      required:
      - accepts_terms
      - birth_month
      - birth_year
      - display_name
      - gamer_tag
      - grad_year
      - state
    NewReportRequest:
      type: object
      properties:
        target_type:
          enum:
          - user
          - message
          - clip
          - match
          type: string
        target_id:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
      - target_id
      - target_type
    NewSavedFilterRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        notify:
          type: boolean
          default: true
        criteria:
          $ref: '#/components/schemas/SearchCriteriaRequest'
      required:
      - criteria
      - name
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
        message:
          type: boolean
        message_email:
          type: boolean
    Opening:
      type: object
      properties:
        id:
          type: string
          format: uuid
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        role:
          type: string
        grad_years:
          type: array
          items:
            type: integer
        min_rank_tier:
          type: integer
          nullable: true
        min_gpa:
          type: number
          format: double
          nullable: true
        requirements:
          type: array
          items:
            $ref: '#/components/schemas/Requirement'
        criteria:
          type: object
          additionalProperties: {}
          description: Parameters of GET /players for a full fit.
      required:
      - criteria
      - game_id
      - game_name
      - grad_years
      - id
      - min_gpa
      - min_rank_tier
      - requirements
      - role
    OpeningInputRequest:
      type: object
      properties:
        game_id:
          type: string
          format: uuid
        role:
          type: string
          default: ''
          maxLength: 40
        grad_years:
          type: array
          items:
            type: integer
          maxItems: 10
        min_rank_tier:
          type: integer
          maximum: 10
          minimum: 1
          nullable: true
        min_gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
      required:
      - game_id
    OptionalReasonRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 500
    OwnRanking:
      type: object
      properties:
        national_rank:
          type: integer
        varsity_score:
          type: integer
          description: The score when the rank was computed.
        rank_change:
          type: integer
          description: Over 30 days. Positive is an improvement.
      required:
      - national_rank
      - rank_change
      - varsity_score
    OwnRegistration:
      type: object
      properties:
        status:
          enum:
          - registered
          - withdrawn
          - checked_in
          type: string
        seed:
          type: integer
          nullable: true
        final_place:
          type: integer
          nullable: true
        is_disqualified:
          type: boolean
      required:
      - final_place
      - is_disqualified
      - seed
      - status
    Pairing:
      type: object
      properties:
        entrant_a:
          $ref: '#/components/schemas/Entrant'
        entrant_b:
          allOf:
          - $ref: '#/components/schemas/Entrant'
          nullable: true
          description: Null for a bye.
      required:
      - entrant_a
      - entrant_b
    Participant:
      type: object
      description: An entrant as every viewer sees them.
      properties:
        player_id:
          type: string
          format: uuid
        gamer_tag:
          type: string
        seed:
          type: integer
          nullable: true
        final_place:
          type: integer
          nullable: true
      required:
      - final_place
      - gamer_tag
      - player_id
      - seed
    ParticipantPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Participant'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PatchedClipDetailsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        game_id:
          type: string
          format: uuid
    PatchedMatchUpdateRequest:
      type: object
      properties:
        scheduled_at:
          type: string
          format: date-time
        lobby_details:
          type: string
          maxLength: 500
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
        message:
          type: boolean
        message_email:
          type: boolean
    PatchedProfileInputRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        gamer_tag:
          type: string
          minLength: 3
          maxLength: 24
        grad_year:
          type: integer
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
        gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        bio:
          type: string
          maxLength: 500
        visibility:
          enum:
          - public
          - recruiters
          type: string
    PatchedSavedFilterChangesRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        notify:
          type: boolean
          default: true
    PatchedSchoolChangesRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          description: Organizers only.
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
          - FM
          - MH
          - PW
          type: string
          description: Organizers only.
        city:
          type: string
          maxLength: 60
        games:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        offers_scholarship:
          type: boolean
        scholarship_note:
          type: string
          maxLength: 500
        looking_for:
          type: string
          maxLength: 1000
    PatchedTournamentInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        game_id:
          type: string
          format: uuid
        format:
          enum:
          - single_elim
          type: string
        capacity:
          enum:
          - 4
          - 8
          - 16
          - 32
          - 64
          - 128
          - 256
          type: integer
        reg_opens:
          type: string
          format: date-time
        reg_closes:
          type: string
          format: date-time
        starts_at:
          type: string
          format: date-time
        rules:
          type: string
          maxLength: 5000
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
    Pipeline:
      type: object
      properties:
        stage_counts:
          type: object
          additionalProperties:
            type: integer
        player_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - player_ids
      - stage_counts
    PlayerCard:
      type: object
      description: The schema of a card. Cards are built as dictionaries and need
        no serialization.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        gamer_tag:
          type: string
        grad_year:
          type: integer
        state:
          type: string
        gpa:
          type: number
          format: double
          nullable: true
        gpa_verified:
          type: boolean
        varsity_score:
          type: integer
        ready_clip_count:
          type: integer
        committed_school_name:
          type: string
          nullable: true
        is_interested:
          type: boolean
          description: The player follows the viewer's school.
        game_entries:
          type: array
          items:
            $ref: '#/components/schemas/CardGame'
          description: Highest tier first.
      required:
      - committed_school_name
      - display_name
      - game_entries
      - gamer_tag
      - gpa
      - gpa_verified
      - grad_year
      - id
      - is_interested
      - ready_clip_count
      - state
      - varsity_score
    PlayerCardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlayerCard'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PlayerProfile:
      type: object
      description: Serializes the result of players.profiles.get_profile.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          readOnly: true
        gamer_tag:
          type: string
          readOnly: true
        grad_year:
          type: integer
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
          type: string
          readOnly: true
        gpa:
          type: number
          format: double
          nullable: true
        gpa_verified:
          type: boolean
          readOnly: true
        bio:
          type: string
          readOnly: true
        visibility:
          enum:
          - public
          - recruiters
          type: string
          readOnly: true
        varsity_score:
          type: integer
          readOnly: true
        national_rank:
          type: integer
          nullable: true
        ready_clip_count:
          type: integer
          readOnly: true
        completed_match_count:
          type: integer
          readOnly: true
        is_interested:
          type: boolean
          description: The player follows the viewer's school.
        committed_school:
          allOf:
          - $ref: '#/components/schemas/CommittedSchool'
          nullable: true
        game_entries:
          type: array
          items:
            $ref: '#/components/schemas/GameEntry'
      required:
      - bio
      - committed_school
      - completed_match_count
      - display_name
      - game_entries
      - gamer_tag
      - gpa
      - gpa_verified
      - grad_year
      - id
      - is_interested
      - national_rank
      - ready_clip_count
      - state
      - varsity_score
      - visibility
    ProfileBonus:
      type: object
      properties:
        is_granted:
          type: boolean
        has_gpa:
          type: boolean
        has_game_entry:
          type: boolean
        has_ready_clip:
          type: boolean
      required:
      - has_game_entry
      - has_gpa
      - has_ready_clip
      - is_granted
    ProfileInputRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        gamer_tag:
          type: string
          minLength: 3
          maxLength: 24
        grad_year:
          type: integer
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
        gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        bio:
          type: string
          maxLength: 500
        visibility:
          enum:
          - public
          - recruiters
          type: string
      required:
      - display_name
      - gamer_tag
      - grad_year
      - state
    ProfileView:
      type: object
      properties:
        id:
          type: string
          format: uuid
        school:
          $ref: '#/components/schemas/SchoolSummary'
        viewed_at:
          type: string
          format: date-time
      required:
      - id
      - school
      - viewed_at
    ProfileViewPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProfileView'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    QueueCounts:
      type: object
      properties:
        disputed:
          type: integer
        conflicting:
          type: integer
        agreed:
          type: integer
        ready:
          type: integer
        live:
          type: integer
        done:
          type: integer
      required:
      - agreed
      - conflicting
      - disputed
      - done
      - live
      - ready
    RankingRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        national_rank:
          type: integer
        varsity_score:
          type: integer
        display_name:
          type: string
        gamer_tag:
          type: string
        grad_year:
          type: integer
        state:
          type: string
        game_name:
          type: string
          nullable: true
      required:
      - display_name
      - game_name
      - gamer_tag
      - grad_year
      - id
      - national_rank
      - state
      - varsity_score
    RankingsPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RankingRow'
        next:
          type: string
          nullable: true
        computed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - computed_at
      - next
      - results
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
    RecruiterHome:
      type: object
      properties:
        stage_counts:
          type: object
          additionalProperties:
            type: integer
        saved_players:
          type: array
          items:
            $ref: '#/components/schemas/SavedPlayerCard'
        saved_filters:
          type: array
          items:
            $ref: '#/components/schemas/SavedFilter'
        new_player_count:
          type: integer
          description: At most 100.
        new_matches:
          type: array
          items:
            $ref: '#/components/schemas/NewMatch'
        interested_player_count:
          type: integer
          description: At most 100.
        interested_players:
          type: array
          items:
            $ref: '#/components/schemas/PlayerCard'
      required:
      - interested_player_count
      - interested_players
      - new_matches
      - new_player_count
      - saved_filters
      - saved_players
      - stage_counts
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
          minLength: 1
          maxLength: 500
      required:
      - reason
    Report:
      type: object
      description: A report as its reporter sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reporter_id:
          type: string
          format: uuid
        target_type:
          enum:
          - user
          - message
          - clip
          - match
          type: string
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        reason:
          type: string
          readOnly: true
        status:
          enum:
          - open
          - resolved
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        reporter:
          $ref: '#/components/schemas/UserSummary'
        reported_user:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        title:
          type: string
        is_content_removed:
          type: boolean
          readOnly: true
        is_user_suspended:
          type: boolean
          readOnly: true
        resolution_note:
          type: string
          readOnly: true
        resolved_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - created_at
      - id
      - is_content_removed
      - is_user_suspended
      - reason
      - reported_user
      - reporter
      - reporter_id
      - resolution_note
      - resolved_at
      - status
      - target_id
      - target_type
      - title
    ReportDetail:
      type: object
      description: A report as its reporter sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reporter_id:
          type: string
          format: uuid
        target_type:
          enum:
          - user
          - message
          - clip
          - match
          type: string
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        reason:
          type: string
          readOnly: true
        status:
          enum:
          - open
          - resolved
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        reporter:
          $ref: '#/components/schemas/UserSummary'
        reported_user:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        title:
          type: string
        is_content_removed:
          type: boolean
          readOnly: true
        is_user_suspended:
          type: boolean
          readOnly: true
        resolution_note:
          type: string
          readOnly: true
        resolved_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        evidence:
          $ref: '#/components/schemas/Evidence'
        clip:
          allOf:
          - $ref: '#/components/schemas/Clip'
          nullable: true
          readOnly: true
        can_remove_content:
          type: boolean
          readOnly: true
        can_suspend_user:
          type: boolean
          readOnly: true
      required:
      - can_remove_content
      - can_suspend_user
      - clip
      - created_at
      - evidence
      - id
      - is_content_removed
      - is_user_suspended
      - reason
      - reported_user
      - reporter
      - reporter_id
      - resolution_note
      - resolved_at
      - status
      - target_id
      - target_type
      - title
    ReportPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ReportResolutionRequest:
      type: object
      properties:
        removes_content:
          type: boolean
          default: false
        suspends_user:
          type: boolean
          default: false
        note:
          type: string
          default: ''
          maxLength: 500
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
    Requirement:
      type: object
      properties:
        kind:
          enum:
          - grad_year
          - rank
          - gpa
          - role
          type: string
        text:
          type: string
        is_met:
          type: boolean
          nullable: true
          description: Null unless a player asks.
        player_value:
          type: string
          nullable: true
      required:
      - is_met
      - kind
      - player_value
      - text
    ResolutionRequest:
      type: object
      description: Both scores, a forfeit or a replay. With none of them, the result
        is upheld.
      properties:
        score_a:
          type: integer
          maximum: 9999
          minimum: 0
        score_b:
          type: integer
          maximum: 9999
          minimum: 0
        forfeit:
          enum:
          - a
          - b
          - both
          type: string
        replay:
          type: boolean
        version:
          type: integer
          description: The version that the Organizer saw. Any other is refused.
        note:
          type: string
          minLength: 1
          maxLength: 500
        void_later_results:
          type: boolean
      required:
      - note
    RulingPreview:
      type: object
      properties:
        voided_matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - voided_matches
    RulingRequest:
      type: object
      description: Both scores, a forfeit or a replay. With none of them, the result
        is upheld.
      properties:
        score_a:
          type: integer
          maximum: 9999
          minimum: 0
        score_b:
          type: integer
          maximum: 9999
          minimum: 0
        forfeit:
          enum:
          - a
          - b
          - both
          type: string
        replay:
          type: boolean
    SavedFilter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        criteria:
          type: object
          additionalProperties: {}
          description: Parameters of GET /players.
        notify:
          type: boolean
        new_player_count:
          type: integer
          description: At most 100.
      required:
      - criteria
      - id
      - name
      - new_player_count
      - notify
    SavedFilterPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedFilter'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SavedPlayer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        player_id:
          type: string
          format: uuid
        stage:
          enum:
          - prospect
          - contacted
          - evaluating
          - offered
          - committed
          - passed
          type: string
        note:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - note
      - player_id
      - stage
    SavedPlayerCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        player_id:
          type: string
          format: uuid
        stage:
          enum:
          - prospect
          - contacted
          - evaluating
          - offered
          - committed
          - passed
          type: string
        note:
          type: string
        created_at:
          type: string
          format: date-time
        player:
          $ref: '#/components/schemas/PlayerCard'
      required:
      - created_at
      - id
      - note
      - player
      - player_id
      - stage
    SavedPlayerCardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedPlayerCard'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SavedPlayerChangesRequest:
      type: object
      properties:
        stage:
          enum:
          - prospect
          - contacted
          - evaluating
          - offered
          - committed
          - passed
          type: string
        note:
          type: string
          maxLength: 2000
    SchoolCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        logo_url:
          type: string
          format: uri
          nullable: true
        fit:
          allOf:
          - $ref: '#/components/schemas/Fit'
          nullable: true
          description: The viewing player's best opening.
        city:
          type: string
        state:
          type: string
        verified:
          type: boolean
        offers_scholarship:
          type: boolean
        games:
          type: array
          items:
            type: string
            format: uuid
        game_names:
          type: array
          items:
            type: string
        opening_count:
          type: integer
        is_followed:
          type: boolean
        is_committed:
          type: boolean
      required:
      - city
      - fit
      - game_names
      - games
      - id
      - is_committed
      - is_followed
      - logo_url
      - name
      - offers_scholarship
      - opening_count
      - state
      - verified
    SchoolCardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SchoolCard'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SchoolProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        logo_url:
          type: string
          format: uri
          nullable: true
        fit:
          allOf:
          - $ref: '#/components/schemas/Fit'
          nullable: true
          description: The viewing player's best opening.
        city:
          type: string
        state:
          type: string
        verified:
          type: boolean
        offers_scholarship:
          type: boolean
        games:
          type: array
          items:
            type: string
            format: uuid
        game_names:
          type: array
          items:
            type: string
        opening_count:
          type: integer
        is_followed:
          type: boolean
        is_committed:
          type: boolean
        scholarship_note:
          type: string
        looking_for:
          type: string
        openings:
          type: array
          items:
            $ref: '#/components/schemas/Opening'
        recruiters:
          type: array
          items:
            $ref: '#/components/schemas/SchoolRecruiter'
        is_unlisted:
          type: boolean
        can_edit:
          type: boolean
      required:
      - can_edit
      - city
      - fit
      - game_names
      - games
      - id
      - is_committed
      - is_followed
      - is_unlisted
      - logo_url
      - looking_for
      - name
      - offers_scholarship
      - opening_count
      - openings
      - recruiters
      - scholarship_note
      - state
      - verified
    SchoolRecruiter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        title:
          type: string
      required:
      - display_name
      - id
      - title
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
    SchoolSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        logo_url:
          type: string
          format: uri
          nullable: true
        fit:
          allOf:
          - $ref: '#/components/schemas/Fit'
          nullable: true
          description: The viewing player's best opening.
      required:
      - fit
      - id
      - logo_url
      - name
    ScoreEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        delta:
          type: integer
          readOnly: true
        reason:
          enum:
          - profile_complete
          - match_win
          - match_loss
          - tournament_win
          - runner_up
          - semifinal
          - correction
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        source_match:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        source_tournament:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - delta
      - description
      - id
      - reason
      - source_match
      - source_tournament
    ScoreEventPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScoreEvent'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ScorePoint:
      type: object
      properties:
        at:
          type: string
          format: date-time
        score:
          type: integer
      required:
      - at
      - score
    ScoreReport:
      type: object
      properties:
        player_id:
          type: string
          format: uuid
        score_a:
          type: integer
        score_b:
          type: integer
      required:
      - player_id
      - score_a
      - score_b
    ScoreSummary:
      type: object
      properties:
        varsity_score:
          type: integer
        completed_match_count:
          type: integer
        ranking:
          allOf:
          - $ref: '#/components/schemas/OwnRanking'
          nullable: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/ScorePoint'
        bonus:
          $ref: '#/components/schemas/ProfileBonus'
        starting_score:
          type: integer
        points_by_reason:
          type: object
          additionalProperties:
            type: integer
      required:
      - bonus
      - completed_match_count
      - history
      - points_by_reason
      - ranking
      - starting_score
      - varsity_score
    ScoutingActivity:
      type: object
      properties:
        id:
          type: string
          format: uuid
        school:
          $ref: '#/components/schemas/SchoolSummary'
        tournament_id:
          type: string
          format: uuid
        tournament_name:
          type: string
      required:
      - id
      - school
      - tournament_id
      - tournament_name
    ScoutingActivityPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScoutingActivity'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ScoutingSchool:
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
        logo_url:
          type: string
          nullable: true
          readOnly: true
        offers_scholarship:
          type: boolean
          readOnly: true
      required:
      - id
      - logo_url
      - name
      - offers_scholarship
      - state
    ScoutingSchoolPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScoutingSchool'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SearchCount:
      type: object
      properties:
        count:
          type: integer
        is_capped:
          type: boolean
          description: More players match than count says.
      required:
      - count
      - is_capped
    SearchCriteriaRequest:
      type: object
      description: Every criterion is optional, and a player must meet all that are
        given.
      properties:
        q:
          type: string
          maxLength: 80
        game_id:
          type: string
          format: uuid
        min_rank_tier:
          type: integer
          maximum: 10
          minimum: 1
        role:
          type: string
          maxLength: 40
        min_gpa:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
        grad_year:
          type: array
          items:
            type: integer
            maximum: 2999
            minimum: 1900
          maxItems: 12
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
        min_score:
          type: integer
          maximum: 1000000
          minimum: 0
        max_score:
          type: integer
          maximum: 1000000
          minimum: 0
        interested:
          type: boolean
        include_committed:
          type: boolean
    SeedingPreview:
      type: object
      properties:
        player_count:
          type: integer
        left_out_count:
          type: integer
        bye_count:
          type: integer
        pairings:
          type: array
          items:
            $ref: '#/components/schemas/Pairing'
      required:
      - bye_count
      - left_out_count
      - pairings
      - player_count
    SeedingRequest:
      type: object
      properties:
        checked_in_only:
          type: boolean
          default: false
    SeenMatchesRequest:
      type: object
      properties:
        saved_filter_id:
          type: string
          format: uuid
        last_match_id:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          description: The id of the newest match shown, or 0. Later matches stay
            new.
      required:
      - last_match_id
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
    StartConversationRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
      required:
      - member_id
    SupportContact:
      type: object
      properties:
        email:
          type: string
          format: email
      required:
      - email
    SuspensionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    Tournament:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        format:
          enum:
          - single_elim
          type: string
        state:
          enum:
          - draft
          - open
          - closed
          - live
          - complete
          - cancelled
          type: string
        capacity:
          type: integer
        registered_count:
          type: integer
        scouting_count:
          type: integer
        round_count:
          type: integer
          description: 0 until the bracket is seeded.
        reg_opens:
          type: string
          format: date-time
        reg_closes:
          type: string
          format: date-time
        check_in_opens:
          type: string
          format: date-time
        starts_at:
          type: string
          format: date-time
        champion_gamer_tag:
          type: string
          nullable: true
        registration:
          allOf:
          - $ref: '#/components/schemas/OwnRegistration'
          nullable: true
          description: The viewer's. Null after withdrawing.
        can_register:
          type: boolean
        can_withdraw:
          type: boolean
        can_check_in:
          type: boolean
        is_scouting:
          type: boolean
          description: Whether the viewer's school is scouting.
        rules:
          type: string
        cancellation_reason:
          type: string
        checked_in_count:
          type: integer
        has_game_entry:
          type: boolean
          description: Whether the viewer plays the game.
        points_by_reason:
          type: object
          additionalProperties:
            type: integer
          readOnly: true
      required:
      - can_check_in
      - can_register
      - can_withdraw
      - cancellation_reason
      - capacity
      - champion_gamer_tag
      - check_in_opens
      - checked_in_count
      - format
      - game_id
      - game_name
      - has_game_entry
      - id
      - is_scouting
      - name
      - points_by_reason
      - reg_closes
      - reg_opens
      - registered_count
      - registration
      - round_count
      - rules
      - scouting_count
      - starts_at
      - state
    TournamentCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        format:
          enum:
          - single_elim
          type: string
        state:
          enum:
          - draft
          - open
          - closed
          - live
          - complete
          - cancelled
          type: string
        capacity:
          type: integer
        registered_count:
          type: integer
        scouting_count:
          type: integer
        round_count:
          type: integer
          description: 0 until the bracket is seeded.
        reg_opens:
          type: string
          format: date-time
        reg_closes:
          type: string
          format: date-time
        check_in_opens:
          type: string
          format: date-time
        starts_at:
          type: string
          format: date-time
        champion_gamer_tag:
          type: string
          nullable: true
        registration:
          allOf:
          - $ref: '#/components/schemas/OwnRegistration'
          nullable: true
          description: The viewer's. Null after withdrawing.
        can_register:
          type: boolean
        can_withdraw:
          type: boolean
        can_check_in:
          type: boolean
        is_scouting:
          type: boolean
          description: Whether the viewer's school is scouting.
      required:
      - can_check_in
      - can_register
      - can_withdraw
      - capacity
      - champion_gamer_tag
      - check_in_opens
      - format
      - game_id
      - game_name
      - id
      - is_scouting
      - name
      - reg_closes
      - reg_opens
      - registered_count
      - registration
      - round_count
      - scouting_count
      - starts_at
      - state
    TournamentCardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TournamentCard'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TournamentHistoryEntry:
      type: object
      properties:
        tournament_id:
          type: string
          format: uuid
        name:
          type: string
        game_id:
          type: string
          format: uuid
        game_name:
          type: string
        state:
          enum:
          - draft
          - open
          - closed
          - live
          - complete
          - cancelled
          type: string
        starts_at:
          type: string
          format: date-time
        seed:
          type: integer
        final_place:
          type: integer
          nullable: true
        player_count:
          type: integer
        win_count:
          type: integer
        loss_count:
          type: integer
        points:
          type: integer
          description: The net change of the Varsity Score.
      required:
      - final_place
      - game_id
      - game_name
      - loss_count
      - name
      - player_count
      - points
      - seed
      - starts_at
      - state
      - tournament_id
      - win_count
    TournamentHistoryEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TournamentHistoryEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TournamentInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        game_id:
          type: string
          format: uuid
        format:
          enum:
          - single_elim
          type: string
        capacity:
          enum:
          - 4
          - 8
          - 16
          - 32
          - 64
          - 128
          - 256
          type: integer
        reg_opens:
          type: string
          format: date-time
        reg_closes:
          type: string
          format: date-time
        starts_at:
          type: string
          format: date-time
        rules:
          type: string
          maxLength: 5000
      required:
      - capacity
      - game_id
      - name
      - reg_closes
      - reg_opens
      - starts_at
    UnreadMessages:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UnreadNotifications:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UpdateGameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        team_size:
          type: integer
          maximum: 12
          minimum: 1
        tier_names:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
          minItems: 10
        roles:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        suggested_stats:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        renamed_roles:
          type: object
          additionalProperties:
            type: string
            minLength: 1
          description: Maps old names to entries of roles.
      required:
      - name
      - roles
      - suggested_stats
      - team_size
      - tier_names
    User:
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
        suspension_reason:
          type: string
          readOnly: true
      required:
      - created_at
      - email
      - id
      - player
      - recruiter
      - role
      - status
      - suspension_reason
    UserDetail:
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
        suspension_reason:
          type: string
          readOnly: true
        report_count:
          type: integer
      required:
      - created_at
      - email
      - id
      - player
      - recruiter
      - report_count
      - role
      - status
      - suspension_reason
    UserPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    UserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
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
      required:
      - id
      - name
      - role
      - status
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
