paths:
  /push:
    get:
      operationId: openPushSocket
      summary: Upgrades to a WebSocket of JSON text messages.
      description: |
        The client sends PushClientMessage and receives PushServerMessage. Its first message is
        `authenticate`, which the server answers with `ready`. The server closes with code 4401 for an
        invalid access token or a changed role, and 4403 for an inactive account. The client sends
        `ping` every 25 seconds; the server closes a socket that is silent for 70.

        A phone sends `register` on every connection, and then receives its unacknowledged notifications.
        A socket that has not registered receives only `sync_required`, and cannot acknowledge.
      security: []
      x-minimum-role: anonymous
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    PushClientMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, register, acknowledge, ping] }
        accessToken: { type: string, maxLength: 2000, description: With `authenticate`. }
        token:
          {
            type: string,
            maxLength: 200,
            description: With `register`. Identifies the phone in the user's push tokens.,
          }
        notificationId: { type: string, maxLength: 200, description: With `acknowledge`. }
    PushServerMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, notification, sync_required, pong] }
        notification: { $ref: '#/components/schemas/Notification' }
    NotificationKind:
      type: string
      enum: [assignment, reassignment, update, hold, cancellation, pm_due, reminder, long_timer]
    Notification:
      description: |
        A phone derives the same ids for its local notifications, which deduplicates them:
        `reminder:<jobId>:<assignedAt in Unix seconds>:<day index from 0>` and `long_timer:<laborEntryId>`.
      type: object
      required: [id, kind, jobId, jobType, title, body, createdAt]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        jobId: { $ref: '#/components/schemas/Id' }
        jobType: { $ref: '#/components/schemas/JobType' }
        title: { type: string }
        body: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
