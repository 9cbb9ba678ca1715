package apitest

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// BuildOperation returns the body of POST /outbox as the device would queue it now. When
// payload["jobId"] is a uuid.UUID, baseVersion is that job's version as the device last received it.
func (c *Client) BuildOperation(op string, payload Object) Object {
	jobID, _ := payload["jobId"].(uuid.UUID)
	return Object{
		"id":          uuid.New(),
		"deviceId":    c.deviceID,
		"op":          op,
		"baseVersion": c.jobVersions[jobID],
		"performedAt": c.server.Clock.Now(),
		"payload":     payload,
	}
}

// SendOperation builds an operation and sends it. It is safe for concurrent use.
func (c *Client) SendOperation(op string, payload Object) Response {
	c.server.t.Helper()
	return c.Post("/outbox", c.BuildOperation(op, payload))
}

// ApplyOperation sends an operation, requires success and returns the changed records.
func (c *Client) ApplyOperation(op string, payload Object) openapi.Changes {
	c.server.t.Helper()
	changes := DecodeBody[openapi.OperationResult](c.SendOperation(op, payload)).Changes
	c.storeJobVersions(changes)
	return changes
}

// PullPage pulls the page after the device's cursor and advances the cursor.
func (c *Client) PullPage() openapi.SyncPage {
	c.server.t.Helper()
	path := "/sync"
	if c.cursor != "" {
		path += "?since=" + c.cursor
	}
	page := DecodeBody[openapi.SyncPage](c.Get(path))
	c.cursor = page.Cursor
	c.storeJobVersions(page.Changes)
	return page
}

func (c *Client) storeJobVersions(changes openapi.Changes) {
	for _, call := range changes.Calls {
		c.jobVersions[call.ID] = call.Version
	}
	for _, pmJob := range changes.PmJobs {
		c.jobVersions[pmJob.ID] = pmJob.Version
	}
}
