openapi: 3.0.3
info:
  title: Turnout API
  version: 1.1.0
paths:
  /auth/request:
    post:
      operationId: authRequestCreate
      description: Email a one-time code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Exchange a code for a session token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: eventsList
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsCreate
      description: Create a draft. With no ticket type it gets a free one per attendance
        mode.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}:
    get:
      operationId: eventsRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: eventsPartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsDestroy
      description: Delete the event, or archive it if it has records to keep.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDeletion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/agenda:
    get:
      operationId: eventsAgendaRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agenda'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/announcements:
    post:
      operationId: eventsAnnouncementsCreate
      description: Post to the team, attendee pages, opted-in devices and, with `toSignage`,
        displays.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/announcements/{announcementId}:
    delete:
      operationId: eventsAnnouncementsDestroy
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/archive:
    post:
      operationId: eventsArchiveCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsArchiveDestroy
      description: Take the event out of the archive.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees:
    get:
      operationId: eventsAttendeesFeed
      description: Return the attendees that changed after `cursor`, deleted ones
        included.
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            pattern: ^[0-9]{1,18}\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          - type: string
            maxLength: 0
        description: The cursor of the previous page. Omit it to start from the beginning.
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsAttendeesCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAttendeeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}:
    patch:
      operationId: eventsAttendeesPartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAttendeeChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsAttendeesDestroy
      description: Soft-delete the attendee and return the tombstone.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/badge:
    get:
      operationId: eventsAttendeesBadgeRetrieve
      description: Return expiring links that open only this attendee's badge.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - 4x3
          - a6
          - label
          type: string
          x-spec-enum-id: 11b2e3b3966a37d1
          default: 4x3
          minLength: 1
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BadgeLinks'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/payment-link:
    get:
      operationId: eventsAttendeesPaymentLinkRetrieve
      description: Return a link that opens only the attendee's payment page, for
        one hour.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/payments:
    get:
      operationId: eventsAttendeesPaymentsRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentStatement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsAttendeesPaymentsCreate
      description: Record that everything owed was paid elsewhere, or is complimentary.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentStatement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/registration:
    post:
      operationId: eventsAttendeesRegistrationCreate
      description: Give a seat to an invited or cancelled attendee, and send the pass.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsAttendeesRegistrationDestroy
      description: Cancel the registration and release the seat.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/reissue:
    post:
      operationId: eventsAttendeesReissueCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendee'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/{attendeeId}/resend:
    post:
      operationId: eventsAttendeesResendCreate
      description: 'Send the attendee''s link again: by email, or by SMS if they have
        only a phone number.'
      parameters:
      - in: path
        name: attendeeId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResentPass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/attendees/export:
    get:
      operationId: eventsAttendeesExportRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/automations:
    post:
      operationId: eventsAutomationsCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AutomationSwitchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagingSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/badges:
    get:
      operationId: eventsBadgesRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BadgeOverview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsBadgesCreate
      description: Start rendering one PDF of all badges, in place of any earlier
        one.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgeOptionsRequest'
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BadgeOverview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/certificate:
    patch:
      operationId: eventsCertificatePartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCertificateSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventContent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/certificate/sample:
    get:
      operationId: eventsCertificateSampleRetrieve
      description: Return a link to the certificate as a PDF, with a sample name.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateSample'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/content:
    get:
      operationId: eventsContentRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventContent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsContentCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewContentItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventContent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/content/{itemId}:
    patch:
      operationId: eventsContentPartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContentItemChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventContent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsContentDestroy
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventContent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/crm:
    get:
      operationId: eventsCrmRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrmStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/crm/retry:
    post:
      operationId: eventsCrmRetryCreate
      description: Retry each delivery whose last attempt failed.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrmStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/erase:
    post:
      operationId: eventsEraseCreate
      description: Delete an archived event's personal data for good, and remove its
        team.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/import:
    post:
      operationId: eventsImportCreate
      description: Preview a CSV file, or create its valid rows as attendees, all
        or none.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/leads:
    get:
      operationId: eventsLeadsRetrieve
      description: Return the leads of the caller's sponsor, latest first.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsLeadsCreate
      description: Return the lead for a scanned badge, creating it on the first scan.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeadCaptureRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/leads/{leadId}:
    put:
      operationId: eventsLeadsUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: leadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeadNotesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/leads/export:
    get:
      operationId: eventsLeadsExportRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/members:
    get:
      operationId: eventsMembersList
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsMembersCreate
      description: Add a member by email address and send the invitation.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberInvitationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/members/{membershipId}:
    put:
      operationId: eventsMembersUpdate
      description: Change the member's role.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsMembersDestroy
      description: Remove the member. Scans that their phone decided before now are
        still accepted.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages:
    get:
      operationId: eventsMessagesList
      description: Return the send log.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsMessagesCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages/{messageId}:
    put:
      operationId: eventsMessagesUpdate
      description: Replace a message that has not started.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsMessagesDestroy
      description: Cancel a message that has not started.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages/{messageId}/deliveries:
    get:
      operationId: eventsMessagesDeliveriesRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
      - in: query
        name: status
        schema:
          enum:
          - pending
          - sent
          - failed
          - skipped
          type: string
          x-spec-enum-id: 9225ba09846e6ed1
          minLength: 1
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages/{messageId}/retry:
    post:
      operationId: eventsMessagesRetryCreate
      description: Send again to the recipients whose delivery failed, and to nobody
        else.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages/preview:
    post:
      operationId: eventsMessagesPreviewCreate
      description: Count the audience and render the message for one recipient. Nothing
        is stored.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessagePreviewInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messages/test:
    post:
      operationId: eventsMessagesTestCreate
      description: Send an email to the organizer's own address, or an SMS to `phone`.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageTestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/messaging:
    get:
      operationId: eventsMessagingRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagingSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/payments/{paymentId}/refund:
    post:
      operationId: eventsPaymentsRefundCreate
      description: Refund the whole payment. `refundStatus` is `pending` until the
        provider confirms.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentStatement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/payments/{paymentId}/review:
    delete:
      operationId: eventsPaymentsReviewDestroy
      description: Clear the payment's `reviewReason`.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentStatement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/payments/flagged:
    get:
      operationId: eventsPaymentsFlaggedList
      description: Return the 100 oldest payments that need the owner's decision.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/publish:
    post:
      operationId: eventsPublishCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/registration-qr-code:
    get:
      operationId: eventsRegistrationQrCodeRetrieve
      description: Return the QR code of the registration page as a PNG, for posters.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/reports:
    get:
      operationId: eventsReportsRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/reports/export:
    get:
      operationId: eventsReportsExportRetrieve
      description: Return one part of the report as a CSV file.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: part
        schema:
          enum:
          - summary
          - registrations
          - arrivals
          - attendance
          - no_shows
          - revenue
          - nps
          - survey
          - leads
          type: string
          x-spec-enum-id: f70f371b5ddad5d6
          minLength: 1
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/resend-links:
    post:
      operationId: eventsResendLinksCreate
      description: Send their link again to every seat holder who has not attended.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResentLinks'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/sessions:
    post:
      operationId: eventsSessionsCreate
      description: Add a session. It may overlap another one in the same room.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/sessions/{sessionId}:
    patch:
      operationId: eventsSessionsPartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSessionInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsSessionsDestroy
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/signage:
    get:
      operationId: eventsSignageRetrieve
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Signage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/signage/revoke:
    post:
      operationId: eventsSignageRevokeCreate
      description: Replace the display link, and close the displays that use the old
        one.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Signage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/speakers:
    post:
      operationId: eventsSpeakersCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpeakerInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Speaker'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/speakers/{speakerId}:
    patch:
      operationId: eventsSpeakersPartialUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: speakerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSpeakerInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Speaker'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsSpeakersDestroy
      description: Delete the speaker and their photo. Their sessions stay.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: speakerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/sponsors:
    get:
      operationId: eventsSponsorsList
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Sponsor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: eventsSponsorsCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SponsorInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sponsor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/sponsors/{sponsorId}:
    put:
      operationId: eventsSponsorsUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sponsorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SponsorInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsSponsorsDestroy
      description: Delete the sponsor with its leads, and remove its reps from the
        event.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sponsorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/sponsors/{sponsorId}/deliver:
    post:
      operationId: eventsSponsorsDeliverCreate
      description: Queue an email of all the sponsor's leads to its contact address.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sponsorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/survey:
    get:
      operationId: eventsSurveyRetrieve
      description: Return the organizer's own questions, which follow the NPS question.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/survey/order:
    put:
      operationId: eventsSurveyOrderUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurveyOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/survey/questions:
    post:
      operationId: eventsSurveyQuestionsCreate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurveyQuestionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/survey/questions/{questionId}:
    put:
      operationId: eventsSurveyQuestionsUpdate
      description: |-
        Base of every view under /events/<event_id>. It resolves the caller's membership.

        `roles` maps an HTTP method to the roles that may call it. A method with no entry denies all.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: questionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurveyQuestionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: eventsSurveyQuestionsDestroy
      description: Take the question off the survey. Its answers stay in the report.
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: questionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Report whether this process can reach PostgreSQL.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /holidays:
    get:
      operationId: holidaysList
      description: Return a country's nationwide public holidays in a range of days.
      parameters:
      - in: query
        name: countryCode
        schema:
          type: string
          pattern: ^[A-Z]{2}$
        required: true
      - in: query
        name: firstDay
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: lastDay
        schema:
          type: string
          format: date
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Holiday'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: meUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: meDestroy
      description: Delete the account, and each event of it that no other organizer
        can take over.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/settings:
    get:
      operationId: paymentsSettingsRetrieve
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/webhook:
    post:
      operationId: paymentsWebhookCreate
      description: Receive a signed webhook from the payment provider.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /setup-options:
    get:
      operationId: setupOptionsRetrieve
      tags:
      - setup-options
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupOptions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: syncCreate
      description: Apply a phone's queued operations. An empty list only records that
        the phone synced.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Agenda:
      type: object
      description: Base of the serializers that have no model.
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
          description: Ordered by start time.
        speakers:
          type: array
          items:
            $ref: '#/components/schemas/Speaker'
          description: Ordered by name.
        announcements:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
          description: The latest 50, latest first.
      required:
      - announcements
      - sessions
      - speakers
    Announcement:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        text:
          type: string
        toSignage:
          type: boolean
        postedAt:
          type: string
          format: date-time
      required:
      - eventId
      - id
      - postedAt
      - text
      - toSignage
    AnnouncementInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 280
        toSignage:
          type: boolean
          default: true
      required:
      - text
    Attendee:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        firstName:
          type: string
        lastName:
          type: string
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        company:
          type: string
          nullable: true
        staffNote:
          type: string
        ticketTypeId:
          type: string
          format: uuid
        status:
          enum:
          - invited
          - registered
          - paid
          - cancelled
          type: string
          x-spec-enum-id: f764eaae83c6ef2d
        paymentStatus:
          enum:
          - none
          - pending
          - paid
          - refunded
          type: string
          x-spec-enum-id: 21b40746e692ad5c
        passCode:
          type: string
        replacedPassCodes:
          type: array
          items:
            type: string
        walletAdded:
          type: boolean
        source:
          enum:
          - import
          - manual
          - walk_in
          - web
          type: string
          x-spec-enum-id: 53a183ac3c654c58
        seatTakenAt:
          type: string
          format: date-time
          nullable: true
        joinedOnlineAt:
          type: string
          format: date-time
          nullable: true
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        checkIns:
          type: array
          items:
            $ref: '#/components/schemas/CheckIn'
      required:
      - checkIns
      - company
      - createdAt
      - deletedAt
      - email
      - eventId
      - firstName
      - id
      - joinedOnlineAt
      - lastName
      - passCode
      - paymentStatus
      - phone
      - replacedPassCodes
      - revision
      - seatTakenAt
      - source
      - staffNote
      - status
      - ticketTypeId
      - updatedAt
      - walletAdded
    AttendeeChangesRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          type: string
          nullable: true
          minLength: 1
          maxLength: 254
        phone:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        company:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        staffNote:
          type: string
          maxLength: 280
        ticketTypeId:
          type: string
          format: uuid
    AudienceFilter:
      type: object
      description: 'Attendees who meet every given condition. With no `statuses`:
        all but the cancelled.'
      properties:
        statuses:
          type: array
          items:
            enum:
            - invited
            - registered
            - paid
            - cancelled
            type: string
            x-spec-enum-id: 645ba766c96ec5dd
          maxItems: 10
        ticketTypeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        attendanceMode:
          enum:
          - in_person
          - virtual
          - null
          type: string
          x-spec-enum-id: 874aa1730ff42a75
          nullable: true
        hasAttended:
          type: boolean
          nullable: true
    AudienceFilterRequest:
      type: object
      description: 'Attendees who meet every given condition. With no `statuses`:
        all but the cancelled.'
      properties:
        statuses:
          type: array
          items:
            enum:
            - invited
            - registered
            - paid
            - cancelled
            type: string
            x-spec-enum-id: 645ba766c96ec5dd
          maxItems: 10
        ticketTypeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        attendanceMode:
          enum:
          - in_person
          - virtual
          - null
          type: string
          x-spec-enum-id: 874aa1730ff42a75
          nullable: true
        hasAttended:
          type: boolean
          nullable: true
    AuthSession:
      type: object
      description: Base of the serializers that have no model.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    AutomationState:
      type: object
      description: Base of the serializers that have no model.
      properties:
        automation:
          enum:
          - invitation
          - day_before_email
          - day_before_sms
          - starting_soon_email
          - starting_soon_sms
          type: string
          x-spec-enum-id: 7da4a4a894d73054
        isEnabled:
          type: boolean
        dueAt:
          type: string
          format: date-time
          nullable: true
      required:
      - automation
      - dueAt
      - isEnabled
    AutomationSwitchRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        automation:
          enum:
          - invitation
          - day_before_email
          - day_before_sms
          - starting_soon_email
          - starting_soon_sms
          type: string
          x-spec-enum-id: 7da4a4a894d73054
        isEnabled:
          type: boolean
      required:
      - automation
      - isEnabled
    BadgeBatch:
      type: object
      description: Base of the serializers that have no model.
      properties:
        size:
          enum:
          - 4x3
          - a6
          - label
          type: string
          x-spec-enum-id: 11b2e3b3966a37d1
        status:
          enum:
          - rendering
          - ready
          - failed
          type: string
          x-spec-enum-id: b31ecaf10908878b
        totalCount:
          type: integer
        renderedCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        pdfUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - createdAt
      - pdfUrl
      - renderedCount
      - size
      - status
      - totalCount
    BadgeLinks:
      type: object
      description: Base of the serializers that have no model.
      properties:
        pdfUrl:
          type: string
        printUrl:
          type: string
        homePrintUrl:
          type: string
      required:
      - homePrintUrl
      - pdfUrl
      - printUrl
    BadgeOptionsRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        size:
          enum:
          - 4x3
          - a6
          - label
          type: string
          x-spec-enum-id: 11b2e3b3966a37d1
          default: 4x3
    BadgeOverview:
      type: object
      description: Base of the serializers that have no model.
      properties:
        badgeCount:
          type: integer
        batch:
          allOf:
          - $ref: '#/components/schemas/BadgeBatch'
          nullable: true
      required:
      - badgeCount
      - batch
    CaptureLeadOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - capture_lead
          type: string
          x-spec-enum-id: 97c7d4e58e6e5113
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/LeadCaptureRequest'
      required:
      - eventId
      - id
      - payload
      - type
    Certificate:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        fileUrl:
          type: string
          nullable: true
          description: Null for an upload and for the certificate, whose address is
            personal.
        isEnabled:
          type: boolean
        title:
          type: string
          maxLength: 60
        signerName:
          type: string
          maxLength: 80
        signerRole:
          type: string
          maxLength: 80
        kind:
          enum:
          - certificate
          type: string
          x-spec-enum-id: 06669efc7a61843d
      required:
      - eventId
      - fileUrl
      - id
      - isEnabled
      - kind
      - signerName
      - signerRole
      - title
    CertificateSample:
      type: object
      description: Base of the serializers that have no model.
      properties:
        url:
          type: string
          description: Needs no session token, and expires after 10 minutes.
      required:
      - url
    CheckIn:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
        scannedBy:
          type: string
          format: uuid
          nullable: true
        scannedByName:
          type: string
          nullable: true
        deviceId:
          type: string
        admitted:
          type: boolean
          description: Whether staff saw a green card.
        result:
          enum:
          - accepted
          - duplicate
          - rejected
          type: string
          x-spec-enum-id: 60346818026b389b
        reason:
          enum:
          - invalid
          - not_open
          - closed
          - pass_reissued
          - cancelled
          - virtual_ticket
          - unpaid
          - already_checked_in
          - capacity_full
          - null
          type: string
          x-spec-enum-id: 301838cc4202bb9b
          nullable: true
        reviewReason:
          enum:
          - pass_reissued
          - cancelled
          - virtual_ticket
          - unpaid
          - removed_member
          - null
          type: string
          x-spec-enum-id: 02b06ebfbc0597e7
          nullable: true
        undoneAt:
          type: string
          format: date-time
          nullable: true
        undoneByName:
          type: string
          nullable: true
      required:
      - admitted
      - deviceId
      - id
      - reason
      - result
      - reviewReason
      - scannedAt
      - scannedBy
      - scannedByName
      - undoneAt
      - undoneByName
    CheckInOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - check_in
          type: string
          x-spec-enum-id: 6d28f68a59289044
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/CheckInPayloadRequest'
      required:
      - eventId
      - id
      - payload
      - type
    CheckInPayloadRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        scannedAt:
          type: string
          format: date-time
        admitted:
          type: boolean
          nullable: true
          description: Null asks the server to decide. A boolean reports the card
            that staff saw.
        reason:
          enum:
          - invalid
          - not_open
          - closed
          - pass_reissued
          - cancelled
          - virtual_ticket
          - unpaid
          - already_checked_in
          - capacity_full
          - null
          type: string
          x-spec-enum-id: 301838cc4202bb9b
          nullable: true
        passCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{22}$
      required:
      - admitted
      - passCode
      - scannedAt
    ContentItem:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        fileUrl:
          type: string
          nullable: true
          description: Null for an upload and for the certificate, whose address is
            personal.
        kind:
          enum:
          - presentation
          - link
          type: string
          x-spec-enum-id: 0fec9947fe664cd5
        title:
          type: string
        audience:
          enum:
          - registered
          - attended
          type: string
          x-spec-enum-id: fc277eb1e7e5cf60
        fileName:
          type: string
          nullable: true
        byteCount:
          type: integer
          nullable: true
      required:
      - audience
      - byteCount
      - eventId
      - fileName
      - fileUrl
      - id
      - kind
      - title
    CreateAttendeeOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - create_attendee
          type: string
          x-spec-enum-id: 4dde13fa84922421
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/CreateAttendeePayloadRequest'
      required:
      - eventId
      - id
      - payload
      - type
    CreateAttendeePayloadRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        attendee:
          $ref: '#/components/schemas/QueuedAttendeeRequest'
        registeredAt:
          type: string
          format: date-time
      required:
      - attendee
      - registeredAt
    CrmDelivery:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - attendees.updated
          - leads.updated
          type: string
          x-spec-enum-id: 36ebee4b78b4fe19
        recordCount:
          type: integer
        status:
          enum:
          - pending
          - delivered
          - failed
          type: string
          x-spec-enum-id: 99733768b07b9048
        failureReason:
          enum:
          - unreachable
          - timeout
          - refused
          - null
          type: string
          x-spec-enum-id: f527b98fcc206951
          nullable: true
          description: Why the last attempt failed.
        createdAt:
          type: string
          format: date-time
        deliveredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - deliveredAt
      - failureReason
      - id
      - recordCount
      - status
      - type
    CrmStatus:
      type: object
      description: Base of the serializers that have no model.
      properties:
        isConfigured:
          type: boolean
          description: Whether the operator has set up a CRM.
        hasUnqueuedChanges:
          type: boolean
        deliveredCount:
          type: integer
        pendingCount:
          type: integer
        failedCount:
          type: integer
        lastDeliveredAt:
          type: string
          format: date-time
          nullable: true
        deliveries:
          type: array
          items:
            $ref: '#/components/schemas/CrmDelivery'
          description: 'At most 20: those with a failure first, then the latest.'
      required:
      - deliveredCount
      - deliveries
      - failedCount
      - hasUnqueuedChanges
      - isConfigured
      - lastDeliveredAt
      - pendingCount
    CurrencyOption:
      type: object
      description: Base of the serializers that have no model.
      properties:
        code:
          type: string
        name:
          type: string
        countryCodes:
          type: array
          items:
            type: string
      required:
      - code
      - countryCodes
      - name
    DailyUsage:
      type: object
      description: Base of the serializers that have no model.
      properties:
        sendCount:
          type: integer
        limit:
          type: integer
        bulkLimit:
          type: integer
          description: The count at which bulk sends pause.
        resetsAt:
          type: string
          format: date-time
      required:
      - bulkLimit
      - limit
      - resetsAt
      - sendCount
    Delivery:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        attendeeId:
          type: string
          format: uuid
        attendeeName:
          type: string
        address:
          type: string
          nullable: true
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
        status:
          enum:
          - pending
          - sent
          - failed
          - skipped
          type: string
          x-spec-enum-id: 9225ba09846e6ed1
        reason:
          enum:
          - no_email
          - no_phone
          - unsubscribed
          - attendee_removed
          - event_over
          - daily_limit
          - server_unavailable
          - temporary_failure
          - refused
          - internal_error
          - null
          type: string
          x-spec-enum-id: 7172089ed5e8b3a7
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - address
      - attendeeId
      - attendeeName
      - channel
      - endedAt
      - id
      - reason
      - status
    DeliveryPage:
      type: object
      description: Base of the serializers that have no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Delivery'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    Event:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        format:
          enum:
          - in_person
          - virtual
          - hybrid
          type: string
          x-spec-enum-id: 97b4793b97fd291b
        status:
          enum:
          - draft
          - published
          - live
          - closed
          - archived
          type: string
          x-spec-enum-id: 042d51df06dcf90d
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        venueName:
          type: string
          nullable: true
        venueAddress:
          type: string
          nullable: true
        venueLatitude:
          type: number
          format: double
          nullable: true
        venueLongitude:
          type: number
          format: double
          nullable: true
        countryCode:
          type: string
          nullable: true
        virtualUrl:
          type: string
          nullable: true
          description: Null except for the owner.
        capacity:
          type: integer
          nullable: true
        passRule:
          enum:
          - single_use
          - multi_use
          type: string
          x-spec-enum-id: 7ef51579d82e6450
        checkInOpensMin:
          type: integer
        registrationEnabled:
          type: boolean
        signageEnabled:
          type: boolean
        crmSyncEnabled:
          type: boolean
        publicUrl:
          type: string
          description: The address of the registration page.
        erasedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        ticketTypes:
          type: array
          items:
            $ref: '#/components/schemas/TicketType'
        role:
          enum:
          - owner
          - staff
          - sponsor_rep
          type: string
          x-spec-enum-id: 045e77e9eed761c3
          description: The caller's role.
        sponsorId:
          type: string
          format: uuid
          nullable: true
          description: The sponsor of a sponsor rep.
        counts:
          $ref: '#/components/schemas/EventCounts'
      required:
      - capacity
      - checkInOpensMin
      - countryCode
      - counts
      - crmSyncEnabled
      - description
      - endsAt
      - erasedAt
      - format
      - id
      - name
      - ownerId
      - passRule
      - publicUrl
      - registrationEnabled
      - role
      - signageEnabled
      - sponsorId
      - startsAt
      - status
      - ticketTypes
      - timeZone
      - updatedAt
      - venueAddress
      - venueLatitude
      - venueLongitude
      - venueName
      - virtualUrl
    EventContent:
      type: object
      description: Base of the serializers that have no model.
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ContentItem'
        certificate:
          $ref: '#/components/schemas/Certificate'
        maxFileByteCount:
          type: integer
        fileSuffixes:
          type: array
          items:
            type: string
          description: The file types that can be uploaded, as ".pdf".
      required:
      - certificate
      - fileSuffixes
      - items
      - maxFileByteCount
    EventCounts:
      type: object
      description: Base of the serializers that have no model.
      properties:
        registered:
          type: integer
          description: Attendees who hold a seat.
        attended:
          type: integer
          description: People admitted or joined online, each once.
      required:
      - attended
      - registered
    EventDeletion:
      type: object
      description: Base of the serializers that have no model.
      properties:
        isDeleted:
          type: boolean
          description: False when the event was archived instead.
      required:
      - isDeleted
    EventInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 5000
        format:
          enum:
          - in_person
          - virtual
          - hybrid
          type: string
          x-spec-enum-id: 97b4793b97fd291b
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        venueName:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        venueAddress:
          type: string
          nullable: true
          minLength: 1
          maxLength: 240
        venueLatitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        venueLongitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        countryCode:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Z]{2}$
        virtualUrl:
          type: string
          nullable: true
          minLength: 1
          format: uri
          maxLength: 2000
        capacity:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        passRule:
          enum:
          - single_use
          - multi_use
          type: string
          x-spec-enum-id: 7ef51579d82e6450
        checkInOpensMin:
          type: integer
          maximum: 10080
          minimum: 0
        registrationEnabled:
          type: boolean
        signageEnabled:
          type: boolean
        crmSyncEnabled:
          type: boolean
        ticketTypes:
          type: array
          items:
            $ref: '#/components/schemas/TicketTypeInputRequest'
          maxItems: 30
      required:
      - endsAt
      - format
      - name
      - startsAt
      - timeZone
    FeedPage:
      type: object
      description: Base of the serializers that have no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attendee'
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - results
    File:
      type: object
      description: Base of the serializers that have no model.
      properties:
        fileName:
          type: string
        mimeType:
          type: string
        contentBase64:
          type: string
      required:
      - contentBase64
      - fileName
      - mimeType
    Holiday:
      type: object
      description: Base of the serializers that have no model.
      properties:
        date:
          type: string
          format: date
        name:
          type: string
      required:
      - date
      - name
    ImportColumn:
      type: object
      description: Base of the serializers that have no model.
      properties:
        index:
          type: integer
        header:
          type: string
        field:
          enum:
          - first_name
          - last_name
          - full_name
          - email
          - phone
          - company
          - ticket_type
          - status
          - staff_note
          - null
          type: string
          x-spec-enum-id: 76fdf6f1ba7ae835
          nullable: true
        samples:
          type: array
          items:
            type: string
      required:
      - field
      - header
      - index
      - samples
    ImportColumnMappingRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        columnIndex:
          type: integer
          minimum: 0
        field:
          enum:
          - first_name
          - last_name
          - full_name
          - email
          - phone
          - company
          - ticket_type
          - status
          - staff_note
          type: string
          x-spec-enum-id: 76fdf6f1ba7ae835
      required:
      - columnIndex
      - field
    ImportRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        fileName:
          type: string
          minLength: 1
          maxLength: 255
        contentBase64:
          type: string
        dryRun:
          type: boolean
        columnMapping:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumnMappingRequest'
          description: The columns to read. Several may feed one field. Omit it to
            detect them.
          maxItems: 500
        ticketTypeMapping:
          type: array
          items:
            $ref: '#/components/schemas/ImportTicketMappingRequest'
          description: Overrides the matching of ticket types by name.
          maxItems: 200
        defaultTicketTypeId:
          type: string
          format: uuid
          description: For rows with no matched ticket type. Defaults to the first.
        status:
          enum:
          - invited
          - registered
          type: string
          x-spec-enum-id: e7b6d664e0a25c14
          description: Defaults to invited. Registered rows beyond the seats left
            are invited.
        markPaid:
          type: boolean
          description: Records a payment made elsewhere for each priced row.
        sendInvitations:
          type: boolean
          description: Sends invited rows an invitation, and registered rows a pass.
      required:
      - contentBase64
      - dryRun
      - fileName
    ImportResult:
      type: object
      description: Base of the serializers that have no model.
      properties:
        rowCount:
          type: integer
          description: The sum of the next three counts.
        validCount:
          type: integer
        duplicateCount:
          type: integer
        invalidCount:
          type: integer
        createdCount:
          type: integer
        overCapacityCount:
          type: integer
          description: Valid rows with no seat left.
        pricedCount:
          type: integer
          description: Valid rows with a priced ticket type.
        headerRowNumber:
          type: integer
          nullable: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        ticketNames:
          type: array
          items:
            $ref: '#/components/schemas/ImportTicketName'
        defaultTicketTypeId:
          type: string
          format: uuid
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        skippedFile:
          allOf:
          - $ref: '#/components/schemas/File'
          nullable: true
      required:
      - columns
      - createdCount
      - defaultTicketTypeId
      - duplicateCount
      - headerRowNumber
      - invalidCount
      - overCapacityCount
      - pricedCount
      - rowCount
      - rows
      - skippedFile
      - ticketNames
      - validCount
    ImportRow:
      type: object
      description: Base of the serializers that have no model.
      properties:
        number:
          type: integer
          description: The row number that a spreadsheet shows.
        name:
          type: string
        contact:
          type: string
          nullable: true
        ticketTypeId:
          type: string
          format: uuid
        outcome:
          enum:
          - valid
          - duplicate
          - invalid
          type: string
          x-spec-enum-id: edaf66413cea0078
        reason:
          enum:
          - cancelled
          - missing_name
          - missing_contact
          - invalid_email
          - invalid_phone
          - short_phone
          - rounded_phone
          - local_phone
          - long_text
          - known_email
          - known_phone
          - repeated_email
          - repeated_phone
          - null
          type: string
          x-spec-enum-id: 6d2395c531e1255a
          nullable: true
        value:
          type: string
          description: The cell that caused the skip, or the number of the row that
            this one repeats.
      required:
      - contact
      - name
      - number
      - outcome
      - reason
      - ticketTypeId
      - value
    ImportTicketMappingRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          description: A value of the file's ticket type column, in any case.
        ticketTypeId:
          type: string
          format: uuid
      required:
      - name
      - ticketTypeId
    ImportTicketName:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
        rowCount:
          type: integer
        ticketTypeId:
          type: string
          format: uuid
          nullable: true
          description: Null takes the default.
      required:
      - name
      - rowCount
      - ticketTypeId
    Lead:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        company:
          type: string
          nullable: true
        passCodePrefix:
          type: string
          description: Empty unless a rep scanned the badge.
        note:
          type: string
        rating:
          type: integer
          nullable: true
        capturedAt:
          type: string
          format: date-time
        capturedByName:
          type: string
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - capturedAt
      - capturedByName
      - company
      - deliveredAt
      - email
      - id
      - name
      - note
      - passCodePrefix
      - phone
      - rating
    LeadCaptureRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        note:
          type: string
          maxLength: 4000
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        passCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{22}$
        capturedAt:
          type: string
          format: date-time
      required:
      - capturedAt
      - note
      - passCode
      - rating
    LeadList:
      type: object
      description: Base of the serializers that have no model.
      properties:
        sponsorName:
          type: string
        leads:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
      required:
      - leads
      - sponsorName
    LeadNotesRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        note:
          type: string
          maxLength: 4000
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
      required:
      - note
      - rating
    LeadUpdateRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        note:
          type: string
          maxLength: 4000
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        leadId:
          type: string
          format: uuid
      required:
      - leadId
      - note
      - rating
    Member:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
          description: The id of the membership.
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          description: Empty until the first sign-in.
        role:
          enum:
          - owner
          - staff
          - sponsor_rep
          type: string
          x-spec-enum-id: 045e77e9eed761c3
        sponsorId:
          type: string
          format: uuid
          nullable: true
        sponsorName:
          type: string
          nullable: true
        deviceSyncTimes:
          type: array
          items:
            type: string
            format: date-time
          readOnly: true
          description: The last sync of each phone that has synced since the invitation,
            latest first.
      required:
      - deviceSyncTimes
      - displayName
      - email
      - id
      - role
      - sponsorId
      - sponsorName
      - userId
    MemberInvitationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        role:
          enum:
          - owner
          - staff
          - sponsor_rep
          type: string
          x-spec-enum-id: 045e77e9eed761c3
        sponsorId:
          type: string
          format: uuid
          nullable: true
          description: Required for a sponsor rep.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
    MemberRoleRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        role:
          enum:
          - owner
          - staff
          - sponsor_rep
          type: string
          x-spec-enum-id: 045e77e9eed761c3
        sponsorId:
          type: string
          format: uuid
          nullable: true
          description: Required for a sponsor rep.
      required:
      - role
    Message:
      type: object
      description: Serializes a `selectors.LogEntry`.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        kind:
          enum:
          - composed
          - automatic
          - transactional
          type: string
          x-spec-enum-id: 77e69d5d69d040e2
        channel:
          enum:
          - email
          - sms
          - push
          type: string
          x-spec-enum-id: 1a2f2ef634805996
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          - pass
          - receipt
          - refund
          - schedule_change
          type: string
          x-spec-enum-id: ab3c22934da985fb
        subject:
          type: string
        body:
          type: string
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilter'
        scheduledAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - draft
          - scheduled
          - sending
          - sent
          - failed
          type: string
          x-spec-enum-id: d108607f7af890df
        sentCount:
          type: integer
        failedCount:
          type: integer
        skippedCount:
          type: integer
        pendingCount:
          type: integer
        retryableCount:
          type: integer
        delayReason:
          enum:
          - no_email
          - no_phone
          - unsubscribed
          - attendee_removed
          - event_over
          - daily_limit
          - server_unavailable
          - temporary_failure
          - refused
          - internal_error
          - null
          type: string
          x-spec-enum-id: 7172089ed5e8b3a7
          nullable: true
      required:
      - audienceFilter
      - body
      - channel
      - delayReason
      - eventId
      - failedCount
      - id
      - kind
      - pendingCount
      - retryableCount
      - scheduledAt
      - sentCount
      - skippedCount
      - startedAt
      - status
      - subject
      - template
    MessageInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          type: string
          x-spec-enum-id: fd7d55f05a5c0925
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilterRequest'
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: Null sends the message now.
      required:
      - body
      - channel
      - template
    MessagePreview:
      type: object
      description: Base of the serializers that have no model.
      properties:
        recipientCount:
          type: integer
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedCount'
        recipientName:
          type: string
        ticketName:
          type: string
        subject:
          type: string
        body:
          type: string
        actionLabel:
          type: string
        actionHint:
          type: string
        hasQrCode:
          type: boolean
        segmentCount:
          type: integer
        isUnicode:
          type: boolean
        unknownFields:
          type: array
          items:
            type: string
      required:
      - actionHint
      - actionLabel
      - body
      - hasQrCode
      - isUnicode
      - recipientCount
      - recipientName
      - segmentCount
      - skipped
      - subject
      - ticketName
      - unknownFields
    MessagePreviewInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          type: string
          x-spec-enum-id: fd7d55f05a5c0925
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 10000
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilterRequest'
        recipientIndex:
          type: integer
          maximum: 10000000
          minimum: 0
      required:
      - body
      - channel
      - template
    MessageTemplate:
      type: object
      description: Base of the serializers that have no model.
      properties:
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          type: string
          x-spec-enum-id: fd7d55f05a5c0925
        subject:
          type: string
        emailBody:
          type: string
        smsBody:
          type: string
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilter'
      required:
      - audienceFilter
      - emailBody
      - smsBody
      - subject
      - template
    MessageTestRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          type: string
          x-spec-enum-id: fd7d55f05a5c0925
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilterRequest'
        phone:
          type: string
          description: For an SMS.
          maxLength: 40
      required:
      - body
      - channel
      - template
    MessagingSettings:
      type: object
      description: Base of the serializers that have no model.
      properties:
        isSmsAvailable:
          type: boolean
        dailyUsage:
          $ref: '#/components/schemas/DailyUsage'
        automations:
          type: array
          items:
            $ref: '#/components/schemas/AutomationState'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/MessageTemplate'
        mergeFields:
          type: array
          items:
            enum:
            - first_name
            - last_name
            - event_name
            - event_time
            - venue
            - ticket
            - organizer
            - link
            type: string
            x-spec-enum-id: bc7cb43fbb6cbedc
      required:
      - automations
      - dailyUsage
      - isSmsAvailable
      - mergeFields
      - templates
    NewAttendeeRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          type: string
          nullable: true
          minLength: 1
          maxLength: 254
        phone:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        company:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        staffNote:
          type: string
          maxLength: 280
        ticketTypeId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
          description: Makes the request idempotent.
        passCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{22}$
      required:
      - firstName
    NewContentItemRequest:
      type: object
      description: Takes either `fileUrl`, or `fileName` with `contentBase64`.
      properties:
        kind:
          enum:
          - presentation
          - link
          type: string
          x-spec-enum-id: 0fec9947fe664cd5
        title:
          type: string
          minLength: 1
          maxLength: 120
        audience:
          enum:
          - registered
          - attended
          type: string
          x-spec-enum-id: fc277eb1e7e5cf60
        fileUrl:
          type: string
          minLength: 1
          format: uri
          maxLength: 2000
        fileName:
          type: string
          minLength: 1
          maxLength: 200
        contentBase64:
          type: string
          minLength: 1
      required:
      - kind
      - title
    NewMessageRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
        template:
          enum:
          - invitation
          - reminder
          - announcement
          - thank_you
          - content
          - certificate
          - survey
          type: string
          x-spec-enum-id: fd7d55f05a5c0925
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        audienceFilter:
          $ref: '#/components/schemas/AudienceFilterRequest'
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: Null sends the message now.
        id:
          type: string
          format: uuid
          description: Makes a repeated request send once.
      required:
      - body
      - channel
      - template
    OperationRequest:
      oneOf:
      - $ref: '#/components/schemas/CheckInOperationRequest'
      - $ref: '#/components/schemas/WalkInOperationRequest'
      - $ref: '#/components/schemas/UndoCheckInOperationRequest'
      - $ref: '#/components/schemas/CreateAttendeeOperationRequest'
      - $ref: '#/components/schemas/UpdateAttendeeOperationRequest'
      - $ref: '#/components/schemas/CaptureLeadOperationRequest'
      - $ref: '#/components/schemas/UpdateLeadOperationRequest'
    OperationResult:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          nullable: true
        status:
          enum:
          - applied
          - rejected
          - retry
          type: string
          x-spec-enum-id: fc7bc0444e62f36a
        result:
          enum:
          - accepted
          - duplicate
          - rejected
          - null
          type: string
          x-spec-enum-id: 60346818026b389b
          nullable: true
        reason:
          enum:
          - invalid
          - not_open
          - closed
          - pass_reissued
          - cancelled
          - virtual_ticket
          - unpaid
          - already_checked_in
          - capacity_full
          - null
          type: string
          x-spec-enum-id: 301838cc4202bb9b
          nullable: true
        attendee:
          allOf:
          - $ref: '#/components/schemas/Attendee'
          nullable: true
        code:
          type: string
          description: The error code, unless applied.
        message:
          type: string
        details:
          type: object
          additionalProperties: {}
      required:
      - id
      - status
    PatchedAttendeeChangesRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          type: string
          nullable: true
          minLength: 1
          maxLength: 254
        phone:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        company:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        staffNote:
          type: string
          maxLength: 280
        ticketTypeId:
          type: string
          format: uuid
    PatchedCertificateSettingsRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        isEnabled:
          type: boolean
        title:
          type: string
          minLength: 1
          maxLength: 60
        signerName:
          type: string
          maxLength: 80
        signerRole:
          type: string
          maxLength: 80
    PatchedContentItemChangesRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        kind:
          enum:
          - presentation
          - link
          type: string
          x-spec-enum-id: 0fec9947fe664cd5
        title:
          type: string
          minLength: 1
          maxLength: 120
        audience:
          enum:
          - registered
          - attended
          type: string
          x-spec-enum-id: fc277eb1e7e5cf60
        fileUrl:
          type: string
          minLength: 1
          format: uri
          maxLength: 2000
    PatchedEventChangesRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 5000
        format:
          enum:
          - in_person
          - virtual
          - hybrid
          type: string
          x-spec-enum-id: 97b4793b97fd291b
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        venueName:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        venueAddress:
          type: string
          nullable: true
          minLength: 1
          maxLength: 240
        venueLatitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        venueLongitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        countryCode:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Z]{2}$
        virtualUrl:
          type: string
          nullable: true
          minLength: 1
          format: uri
          maxLength: 2000
        capacity:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        passRule:
          enum:
          - single_use
          - multi_use
          type: string
          x-spec-enum-id: 7ef51579d82e6450
        checkInOpensMin:
          type: integer
          maximum: 10080
          minimum: 0
        registrationEnabled:
          type: boolean
        signageEnabled:
          type: boolean
        crmSyncEnabled:
          type: boolean
        ticketTypes:
          type: array
          items:
            $ref: '#/components/schemas/TicketTypeInputRequest'
          maxItems: 30
        ticketMoves:
          type: array
          items:
            $ref: '#/components/schemas/TicketMoveRequest'
          maxItems: 30
        notifyAttendees:
          type: boolean
          description: Tell attendees when the time, the venue or the format changes.
    PatchedSessionInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1000
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        room:
          type: string
          nullable: true
          minLength: 1
          maxLength: 60
        speakerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 12
    PatchedSpeakerInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        headline:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        bio:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1000
        photoBase64:
          type: string
          nullable: true
          minLength: 1
          description: A JPEG, PNG or WebP image of at most 10 MB. Null removes the
            photo.
    Payment:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        attendeeId:
          type: string
          format: uuid
        attendeeName:
          type: string
        amountCents:
          type: integer
        currency:
          type: string
        status:
          enum:
          - pending
          - succeeded
          - failed
          - refunded
          type: string
          x-spec-enum-id: 7f726ba401a7701b
        method:
          enum:
          - online
          - cash
          - transfer
          - complimentary
          - import
          type: string
          x-spec-enum-id: 8f7f3571e245313d
        providerRef:
          type: string
          nullable: true
        recordedByName:
          type: string
          nullable: true
        isExpired:
          type: boolean
        isRefundable:
          type: boolean
        refundCancelsPass:
          type: boolean
          readOnly: true
        refundStatus:
          enum:
          - pending
          - failed
          - null
          type: string
          x-spec-enum-id: c53d64d10bd8f2bc
          nullable: true
        reviewReason:
          enum:
          - amount_mismatch
          - seat_unavailable
          - attendee_cancelled
          - overpaid
          - partial_refund
          - refund_failed
          - null
          type: string
          x-spec-enum-id: 6e3a5e0498520117
          nullable: true
        createdAt:
          type: string
          format: date-time
        refundedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amountCents
      - attendeeId
      - attendeeName
      - createdAt
      - currency
      - id
      - isExpired
      - isRefundable
      - method
      - providerRef
      - recordedByName
      - refundCancelsPass
      - refundStatus
      - refundedAt
      - reviewReason
      - status
    PaymentLink:
      type: object
      description: Base of the serializers that have no model.
      properties:
        url:
          type: string
      required:
      - url
    PaymentSettings:
      type: object
      description: Base of the serializers that have no model.
      properties:
        isProviderConfigured:
          type: boolean
      required:
      - isProviderConfigured
    PaymentStatement:
      type: object
      description: Base of the serializers that have no model.
      properties:
        attendeeName:
          type: string
        ticketTypeName:
          type: string
        currency:
          type: string
        isCancelled:
          type: boolean
        amountDueCents:
          type: integer
        amountOwedCents:
          type: integer
          readOnly: true
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
      required:
      - amountDueCents
      - amountOwedCents
      - attendeeName
      - currency
      - isCancelled
      - payments
      - ticketTypeName
    ProfileRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - displayName
    QueuedAttendeeRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          type: string
          nullable: true
          minLength: 1
          maxLength: 254
        phone:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        company:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        staffNote:
          type: string
          maxLength: 280
        ticketTypeId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        passCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{22}$
      required:
      - firstName
      - id
      - passCode
      - ticketTypeId
    RecordedPaymentRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        method:
          enum:
          - cash
          - transfer
          - complimentary
          type: string
          x-spec-enum-id: 3b0233dfd825d7c0
      required:
      - method
    Report:
      type: object
      description: Base of the serializers that have no model.
      properties:
        generatedAt:
          type: string
          format: date-time
        attendance:
          $ref: '#/components/schemas/ReportAttendance'
        registrations:
          $ref: '#/components/schemas/ReportRegistrations'
        arrivals:
          $ref: '#/components/schemas/ReportArrivals'
        duplicateScanCount:
          type: integer
        revenue:
          $ref: '#/components/schemas/ReportRevenue'
        nps:
          $ref: '#/components/schemas/ReportNps'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/ReportQuestion'
        leads:
          type: array
          items:
            $ref: '#/components/schemas/ReportSponsor'
      required:
      - arrivals
      - attendance
      - duplicateScanCount
      - generatedAt
      - leads
      - nps
      - questions
      - registrations
      - revenue
    ReportAnswerCount:
      type: object
      description: Base of the serializers that have no model.
      properties:
        value:
          type: string
        count:
          type: integer
      required:
      - count
      - value
    ReportArrivalBucket:
      type: object
      description: Base of the serializers that have no model.
      properties:
        startsAt:
          type: string
          format: date-time
        atVenueCount:
          type: integer
        onlineCount:
          type: integer
      required:
      - atVenueCount
      - onlineCount
      - startsAt
    ReportArrivals:
      type: object
      description: Base of the serializers that have no model.
      properties:
        bucketMinutes:
          type: integer
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/ReportArrivalBucket'
        busiestQuarterHour:
          allOf:
          - $ref: '#/components/schemas/ReportPeriod'
          nullable: true
        beforeStartCount:
          type: integer
      required:
      - beforeStartCount
      - bucketMinutes
      - buckets
      - busiestQuarterHour
    ReportAttendance:
      type: object
      description: Base of the serializers that have no model.
      properties:
        total:
          $ref: '#/components/schemas/ReportCounts'
        byMode:
          type: array
          items:
            $ref: '#/components/schemas/ReportMode'
        byTicketType:
          type: array
          items:
            $ref: '#/components/schemas/ReportTicketType'
      required:
      - byMode
      - byTicketType
      - total
    ReportCounts:
      type: object
      description: Base of the serializers that have no model.
      properties:
        registeredCount:
          type: integer
          description: Attendees who hold a seat.
        attendedCount:
          type: integer
          description: At the venue or online, each once.
        atVenueCount:
          type: integer
        onlineCount:
          type: integer
          description: Joined online and were not at the venue.
        noShowCount:
          type: integer
        walkInCount:
          type: integer
        rate:
          type: number
          format: double
          nullable: true
          description: attendedCount / registeredCount.
      required:
      - atVenueCount
      - attendedCount
      - noShowCount
      - onlineCount
      - rate
      - registeredCount
      - walkInCount
    ReportMode:
      type: object
      description: Base of the serializers that have no model.
      properties:
        mode:
          enum:
          - in_person
          - virtual
          type: string
          x-spec-enum-id: e59723e0808c37a6
          description: The mode of the ticket.
        counts:
          $ref: '#/components/schemas/ReportCounts'
      required:
      - counts
      - mode
    ReportNps:
      type: object
      description: Base of the serializers that have no model.
      properties:
        responseCount:
          type: integer
        minResponseCount:
          type: integer
        score:
          type: integer
          nullable: true
          description: Null below minResponseCount.
        distribution:
          allOf:
          - $ref: '#/components/schemas/ReportNpsDistribution'
          nullable: true
      required:
      - distribution
      - minResponseCount
      - responseCount
      - score
    ReportNpsDistribution:
      type: object
      description: Base of the serializers that have no model.
      properties:
        scoreCounts:
          type: array
          items:
            type: integer
          description: Indexed by score, from 0 to 10.
        detractorCount:
          type: integer
        passiveCount:
          type: integer
        promoterCount:
          type: integer
      required:
      - detractorCount
      - passiveCount
      - promoterCount
      - scoreCounts
    ReportPeriod:
      type: object
      description: Base of the serializers that have no model.
      properties:
        startsAt:
          type: string
          format: date-time
        count:
          type: integer
      required:
      - count
      - startsAt
    ReportQuestion:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - rating
          - choice
          - text
          type: string
          x-spec-enum-id: c3d52b00c6925d35
        text:
          type: string
        isRemoved:
          type: boolean
        answerCount:
          type: integer
        averageRating:
          type: number
          format: double
          nullable: true
        valueCounts:
          type: array
          items:
            $ref: '#/components/schemas/ReportAnswerCount'
        recentTexts:
          type: array
          items:
            type: string
          description: The latest 20. The survey export has them all.
      required:
      - answerCount
      - averageRating
      - id
      - isRemoved
      - kind
      - recentTexts
      - text
      - valueCounts
    ReportRegistrationBucket:
      type: object
      description: Base of the serializers that have no model.
      properties:
        startsAt:
          type: string
          format: date-time
        count:
          type: integer
        cumulativeCount:
          type: integer
      required:
      - count
      - cumulativeCount
      - startsAt
    ReportRegistrations:
      type: object
      description: Base of the serializers that have no model.
      properties:
        bucketMinutes:
          type: integer
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/ReportRegistrationBucket'
        busiestDay:
          allOf:
          - $ref: '#/components/schemas/ReportPeriod'
          nullable: true
      required:
      - bucketMinutes
      - buckets
      - busiestDay
    ReportRevenue:
      type: object
      description: Base of the serializers that have no model.
      properties:
        grossCents:
          type: integer
        refundedCents:
          type: integer
        netCents:
          type: integer
        currency:
          type: string
        byTicketType:
          type: array
          items:
            $ref: '#/components/schemas/ReportTicketRevenue'
        unpaidCount:
          type: integer
          description: Seat holders who still have to pay.
        outstandingCents:
          type: integer
      required:
      - byTicketType
      - currency
      - grossCents
      - netCents
      - outstandingCents
      - refundedCents
      - unpaidCount
    ReportSponsor:
      type: object
      description: Base of the serializers that have no model.
      properties:
        sponsorId:
          type: string
          format: uuid
        name:
          type: string
        leadCount:
          type: integer
        averageRating:
          type: number
          format: double
          nullable: true
      required:
      - averageRating
      - leadCount
      - name
      - sponsorId
    ReportTicketRevenue:
      type: object
      description: Base of the serializers that have no model.
      properties:
        grossCents:
          type: integer
        refundedCents:
          type: integer
        netCents:
          type: integer
        ticketTypeId:
          type: string
          format: uuid
          nullable: true
          description: Null for deleted types.
        name:
          type: string
          nullable: true
        payerCount:
          type: integer
          description: People with a payment that is not refunded.
      required:
      - grossCents
      - name
      - netCents
      - payerCount
      - refundedCents
      - ticketTypeId
    ReportTicketType:
      type: object
      description: Base of the serializers that have no model.
      properties:
        mode:
          enum:
          - in_person
          - virtual
          type: string
          x-spec-enum-id: e59723e0808c37a6
          description: The mode of the ticket.
        counts:
          $ref: '#/components/schemas/ReportCounts'
        ticketTypeId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - counts
      - mode
      - name
      - ticketTypeId
    ResentLinks:
      type: object
      description: Base of the serializers that have no model.
      properties:
        recipientCount:
          type: integer
      required:
      - recipientCount
    ResentPass:
      type: object
      description: Base of the serializers that have no model.
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
      required:
      - channel
    Session:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        room:
          type: string
          nullable: true
        speakerIds:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - description
      - endsAt
      - id
      - room
      - speakerIds
      - startsAt
      - title
    SessionInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1000
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        room:
          type: string
          nullable: true
          minLength: 1
          maxLength: 60
        speakerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 12
      required:
      - endsAt
      - startsAt
      - title
    SetupOptions:
      type: object
      description: Base of the serializers that have no model.
      properties:
        timeZones:
          type: array
          items:
            $ref: '#/components/schemas/TimeZoneOption'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/CurrencyOption'
      required:
      - currencies
      - timeZones
    SignInRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Signage:
      type: object
      description: Base of the serializers that have no model.
      properties:
        displayUrl:
          type: string
          nullable: true
          description: Null without signageEnabled.
        isFeedConfigured:
          type: boolean
      required:
      - displayUrl
      - isFeedConfigured
    SkippedCount:
      type: object
      description: Base of the serializers that have no model.
      properties:
        reason:
          enum:
          - no_email
          - no_phone
          - unsubscribed
          - attendee_removed
          - event_over
          - daily_limit
          - server_unavailable
          - temporary_failure
          - refused
          - internal_error
          type: string
          x-spec-enum-id: 7172089ed5e8b3a7
        count:
          type: integer
      required:
      - count
      - reason
    Speaker:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        headline:
          type: string
          nullable: true
        bio:
          type: string
          nullable: true
        photoUrl:
          type: string
          nullable: true
          description: Relative to the server's origin.
      required:
      - bio
      - headline
      - id
      - name
      - photoUrl
    SpeakerInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        headline:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
        bio:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1000
        photoBase64:
          type: string
          nullable: true
          minLength: 1
          description: A JPEG, PNG or WebP image of at most 10 MB. Null removes the
            photo.
      required:
      - name
    Sponsor:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        contactEmail:
          type: string
        leadCount:
          type: integer
        undeliveredCount:
          type: integer
        deliveryStatus:
          enum:
          - sending
          - sent
          - failed
          - null
          type: string
          x-spec-enum-id: a6cbe6a98c1b82ae
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - contactEmail
      - deliveredAt
      - deliveryStatus
      - id
      - leadCount
      - name
      - undeliveredCount
    SponsorInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        contactEmail:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - contactEmail
      - name
    Survey:
      type: object
      description: Base of the serializers that have no model.
      properties:
        responseCount:
          type: integer
        maxQuestionCount:
          type: integer
        questions:
          type: array
          items:
            $ref: '#/components/schemas/SurveyQuestion'
      required:
      - maxQuestionCount
      - questions
      - responseCount
    SurveyOrderRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        questionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - questionIds
    SurveyQuestion:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - rating
          - choice
          - text
          type: string
          x-spec-enum-id: c3d52b00c6925d35
        text:
          type: string
        options:
          type: array
          items:
            type: string
        chosenOptions:
          type: array
          items:
            type: string
          description: The options that an edit must keep.
        answerCount:
          type: integer
      required:
      - answerCount
      - chosenOptions
      - id
      - kind
      - options
      - text
    SurveyQuestionInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        kind:
          enum:
          - rating
          - choice
          - text
          type: string
          x-spec-enum-id: c3d52b00c6925d35
        text:
          type: string
          minLength: 1
          maxLength: 200
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          description: Two or more distinct options for a choice question. Ignored
            for other kinds.
          maxItems: 8
      required:
      - kind
      - text
    SyncRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 64
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
          maxItems: 1000
      required:
      - deviceId
      - operations
    SyncResult:
      type: object
      description: Base of the serializers that have no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
        serverTime:
          type: string
          format: date-time
          description: Phones correct their clock with it.
      required:
      - results
      - serverTime
    TicketMoveRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        fromId:
          type: string
          format: uuid
          description: A ticket type that is deleted or changes its mode.
        toId:
          type: string
          format: uuid
          description: The id of an item of ticketTypes.
      required:
      - fromId
      - toId
    TicketType:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        attendanceMode:
          enum:
          - in_person
          - virtual
          type: string
          x-spec-enum-id: e59723e0808c37a6
        isPriced:
          type: boolean
        priceCents:
          type: integer
          description: Only the owner receives it.
        currency:
          type: string
        quota:
          type: integer
          nullable: true
        isPublic:
          type: boolean
          description: Whether attendee pages offer it.
      required:
      - attendanceMode
      - currency
      - id
      - isPriced
      - isPublic
      - name
      - quota
    TicketTypeInputRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
          description: An unknown id creates a ticket type, which gets a new id.
        name:
          type: string
          minLength: 1
          maxLength: 60
        attendanceMode:
          enum:
          - in_person
          - virtual
          type: string
          x-spec-enum-id: e59723e0808c37a6
        priceCents:
          type: integer
          maximum: 2000000000
          minimum: 0
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        quota:
          type: integer
          maximum: 1000000
          minimum: 0
          nullable: true
        isPublic:
          type: boolean
      required:
      - name
    TimeZoneOption:
      type: object
      description: Base of the serializers that have no model.
      properties:
        name:
          type: string
          description: The IANA name, as in Asia/Kolkata.
        countryCode:
          type: string
          nullable: true
        countryName:
          type: string
          nullable: true
        genericName:
          type: string
          description: As in Pacific Time.
        aliases:
          type: array
          items:
            type: string
          description: Legacy IANA names.
      required:
      - aliases
      - countryCode
      - countryName
      - genericName
      - name
    UndoCheckInOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - undo_check_in
          type: string
          x-spec-enum-id: ce9d8c6921f8a683
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/UndoPayloadRequest'
      required:
      - eventId
      - id
      - payload
      - type
    UndoPayloadRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        checkInIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - checkInIds
    UpdateAttendeeOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - update_attendee
          type: string
          x-spec-enum-id: 22ed7f5cc1962df2
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/UpdateAttendeePayloadRequest'
      required:
      - eventId
      - id
      - payload
      - type
    UpdateAttendeePayloadRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        attendeeId:
          type: string
          format: uuid
        changes:
          $ref: '#/components/schemas/AttendeeChangesRequest'
      required:
      - attendeeId
      - changes
    UpdateLeadOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - update_lead
          type: string
          x-spec-enum-id: 354b02aa40c05f88
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/LeadUpdateRequest'
      required:
      - eventId
      - id
      - payload
      - type
    User:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
    VerificationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - deviceId
      - email
    WalkInOperationRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - walk_in
          type: string
          x-spec-enum-id: dcad51047af7d389
        eventId:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/WalkInPayloadRequest'
      required:
      - eventId
      - id
      - payload
      - type
    WalkInPayloadRequest:
      type: object
      description: Base of the serializers that have no model.
      properties:
        scannedAt:
          type: string
          format: date-time
        admitted:
          type: boolean
          nullable: true
          description: Null asks the server to decide. A boolean reports the card
            that staff saw.
        reason:
          enum:
          - invalid
          - not_open
          - closed
          - pass_reissued
          - cancelled
          - virtual_ticket
          - unpaid
          - already_checked_in
          - capacity_full
          - null
          type: string
          x-spec-enum-id: 301838cc4202bb9b
          nullable: true
        attendee:
          $ref: '#/components/schemas/QueuedAttendeeRequest'
      required:
      - admitted
      - attendee
      - scannedAt
    Error:
      type: object
      required:
      - code
      - message
      - details
      properties:
        code:
          type: string
        message:
          type: string
        details:
          type: object
          additionalProperties: true
          properties:
            fields:
              type: array
              items:
                type: object
                required:
                - field
                - code
                - message
                properties:
                  field:
                    type: string
                  code:
                    type: string
                  message:
                    type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
