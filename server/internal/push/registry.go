package push

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// registry indexes authenticated sockets, so that a commit visits only the sockets that it concerns.
type registry struct {
	mutex                sync.Mutex
	socketsByUser        socketIndex
	dispatchersByCompany socketIndex
}

type socketIndex map[uuid.UUID][]*socket

func newRegistry() *registry {
	return &registry{socketsByUser: socketIndex{}, dispatchersByCompany: socketIndex{}}
}

func (r *registry) addSocket(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.socketsByUser[s.actor.UserID] = append(r.socketsByUser[s.actor.UserID], s)
	if s.actor.IsDispatcher() {
		r.dispatchersByCompany[s.actor.CompanyID] = append(r.dispatchersByCompany[s.actor.CompanyID], s)
	}
}

func (r *registry) removeSocket(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.socketsByUser.removeSocket(s.actor.UserID, s)
	r.dispatchersByCompany.removeSocket(s.actor.CompanyID, s)
}

func (r *registry) listAllSockets() []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var sockets []*socket
	for _, userSockets := range r.socketsByUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}

func (r *registry) dispatchEvent(event database.CommitEvent) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, s := range r.dispatchersByCompany[event.CompanyID] {
		s.syncSignal.raiseSignal()
	}
	for _, userSignal := range event.Signals {
		for _, s := range r.socketsByUser[userSignal.UserID] {
			switch userSignal.Kind {
			case database.SignalSyncRequired:
				s.syncSignal.raiseSignal()
			case database.SignalNotification:
				s.notificationSignal.raiseSignal()
			case database.SignalAccountChanged:
				s.accountSignal.raiseSignal()
			}
		}
	}
}

func (index socketIndex) removeSocket(key uuid.UUID, removed *socket) {
	index[key] = slices.DeleteFunc(index[key], func(s *socket) bool { return s == removed })
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
