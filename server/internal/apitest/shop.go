package apitest

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Shop is a company in America/Los_Angeles with one user of each role.
type Shop struct {
	*Server
	Admin      *Client
	Dispatcher *Client
	Technician *Client
	// Password is the random password of every user.
	Password     string
	passwordHash string
}

// NewShop starts a server and creates a company on it.
func NewShop(t testing.TB) *Shop {
	t.Helper()
	return StartServer(t).CreateShop()
}

// CreateShop creates another company on the server.
func (s *Server) CreateShop() *Shop {
	s.t.Helper()
	shop := &Shop{Server: s, Password: rand.Text()}
	var err error
	shop.passwordHash, err = accounts.HashPassword(shop.Password, s.API.Config.BcryptCost)
	require.NoError(s.t, err)
	admin, err := accounts.CreateCompany(s.t.Context(), s.DB, "Summit Rentals", "America/Los_Angeles",
		shop.buildAccount("Avery Admin", openapi.RoleAdmin))
	require.NoError(s.t, err)

	shop.Admin = s.NewClient(admin)
	shop.Dispatcher = shop.CreateUser("Dana Dispatcher", openapi.RoleDispatcher)
	shop.Technician = shop.CreateUser("Tomas Technician", openapi.RoleTechnician)
	return shop
}

// CreateUser adds a user to the shop and returns their client.
func (s *Shop) CreateUser(name string, role openapi.Role) *Client {
	s.t.Helper()
	var user openapi.User
	require.NoError(s.t, database.RunCompanyTx(s.t.Context(), s.DB, s.Admin.GetActor(), func(tx *database.CompanyTx) (err error) {
		user, err = accounts.CreateUser(s.t.Context(), tx, s.buildAccount(name, role))
		return err
	}))
	return s.NewClient(user)
}

func (s *Shop) buildAccount(name string, role openapi.Role) accounts.NewAccount {
	email := strings.ToLower(rand.Text()) + "@shop.example"
	return accounts.NewAccount{Name: name, Email: email, Role: role, PasswordHash: &s.passwordHash}
}
