package database

import (
	"slices"

	"github.com/google/uuid"
)

// CommitChannel is the LISTEN/NOTIFY channel that carries CommitEvent as JSON.
const CommitChannel = "company_commits"

// maxSignalsPerEvent keeps a payload below NOTIFY's limit of 8,000 bytes.
const maxSignalsPerEvent = 80

// SignalKind is what a commit means for one user's sockets.
type SignalKind string

// The signal kinds.
const (
	SignalSyncRequired   SignalKind = "sync_required"
	SignalNotification   SignalKind = "notification"
	SignalAccountChanged SignalKind = "account_changed"
)

// Signal addresses the sockets of one user.
type Signal struct {
	Kind   SignalKind `json:"kind"`
	UserID uuid.UUID  `json:"userId"`
}

// CommitEvent tells every server process that a company's transaction has committed.
type CommitEvent struct {
	CompanyID uuid.UUID `json:"companyId"`
	Signals   []Signal  `json:"signals,omitempty"`
}

// SignalUser adds a signal to the event that is published when the transaction commits.
func (tx *CompanyTx) SignalUser(kind SignalKind, userID uuid.UUID) {
	if signal := (Signal{Kind: kind, UserID: userID}); !slices.Contains(tx.signals, signal) {
		tx.signals = append(tx.signals, signal)
	}
}

func (tx *CompanyTx) queueCommitEvent() {
	chunks := [][]Signal{nil}
	if len(tx.signals) > 0 {
		chunks = slices.Collect(slices.Chunk(tx.signals, maxSignalsPerEvent))
	}
	for _, signals := range chunks {
		tx.QueueBeforeCommit(`SELECT pg_notify($1, $2::json::text)`, CommitChannel, CommitEvent{CompanyID: tx.CompanyID, Signals: signals})
	}
}
