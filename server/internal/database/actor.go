package database

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// Actor is the user on whose behalf a query runs. Scheduled work has only a CompanyID.
type Actor struct {
	CompanyID uuid.UUID
	UserID    uuid.UUID
	Role      openapi.Role
}

// HasRole reports whether the actor's role is minimumRole or above it.
func (a Actor) HasRole(minimumRole openapi.Role) bool {
	switch minimumRole {
	case openapi.RoleTechnician:
		return a.Role.Valid()
	case openapi.RoleDispatcher:
		return a.Role == openapi.RoleDispatcher || a.Role == openapi.RoleAdmin
	case openapi.RoleAdmin:
		return a.Role == openapi.RoleAdmin
	default:
		return false
	}
}

// IsDispatcher reports whether the actor has dispatcher rights, as an administrator also does.
func (a Actor) IsDispatcher() bool {
	return a.HasRole(openapi.RoleDispatcher)
}
