package mail_test

import (
	"encoding/base64"
	"io"
	"mime"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
)

var invoiceMessage = mail.Message{To: "payables@customer.example", Subject: "Invoice 1", Body: "Your invoice is attached."}

func queueMessage(t *testing.T, message mail.Message) (*apitest.Shop, uuid.UUID) {
	shop := apitest.NewShop(t)
	require.NoError(t, database.RunCompanyTx(t.Context(), shop.DB, shop.Admin.GetActor(), func(tx *database.CompanyTx) error {
		return mail.QueueMessage(t.Context(), tx, message)
	}))
	messageIDs, err := mail.ListPendingIDs(t.Context(), shop.DB)
	require.NoError(t, err)
	return shop, messageIDs[0]
}

func TestRepeatedTaskSendsOneCopy(t *testing.T) {
	t.Parallel()
	relay := apitest.StartRelay(t)
	shop, messageID := queueMessage(t, invoiceMessage)

	for range 2 {
		require.NoError(t, mail.SendMessage(t.Context(), shop.DB, relay.Config, messageID))
	}

	require.Equal(t, 1, relay.CountMessages())
}

func TestUserTextStaysText(t *testing.T) {
	t.Parallel()
	relay := apitest.StartRelay(t)
	text := "<b>Ōtani & Sons</b>\r\nBcc: other@customer.example"
	shop, messageID := queueMessage(t, mail.Message{To: invoiceMessage.To, Subject: text, Body: text})

	require.NoError(t, mail.SendMessage(t.Context(), shop.DB, relay.Config, messageID))

	header := relay.ReceiveMessage().Header
	subject, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, "<b>Ōtani & Sons</b> Bcc: other@customer.example", subject)
	require.Empty(t, header.Get("Bcc"))
	require.Contains(t, header.Get("Content-Type"), "text/plain")
}

func TestAttachmentIsSentWithItsContentType(t *testing.T) {
	t.Parallel()
	relay := apitest.StartRelay(t)
	message := invoiceMessage
	message.Attachment = mail.Attachment{FileName: "invoice-1.pdf", Content: []byte("%PDF-1.4")}
	shop, messageID := queueMessage(t, message)

	require.NoError(t, mail.SendMessage(t.Context(), shop.DB, relay.Config, messageID))

	body, err := io.ReadAll(relay.ReceiveMessage().Body)
	require.NoError(t, err)
	require.Contains(t, string(body), `application/pdf; name="invoice-1.pdf"`)
	require.Contains(t, string(body), base64.StdEncoding.EncodeToString(message.Attachment.Content))
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	t.Parallel()
	relay := apitest.StartRelay(t)
	shop, messageID := queueMessage(t, invoiceMessage)

	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		relay.Config.TLSMode = mode
		require.Error(t, mail.SendMessage(t.Context(), shop.DB, relay.Config, messageID))
	}

	require.Zero(t, relay.CountMessages())
}

func TestRejectionErrorOmitsTheRecipient(t *testing.T) {
	t.Parallel()
	relay := apitest.StartRelay(t)
	relay.FailureCode.Store(550)
	shop, messageID := queueMessage(t, invoiceMessage)

	err := mail.SendMessage(t.Context(), shop.DB, relay.Config, messageID)

	require.ErrorIs(t, err, mail.ErrRejected)
	require.NotContains(t, err.Error(), invoiceMessage.To)
}

func TestUnsentMessageIsKeptForFourteenDays(t *testing.T) {
	t.Parallel()
	shop, _ := queueMessage(t, invoiceMessage)
	shop.Clock.AdvanceTime(14 * 24 * time.Hour)
	require.NoError(t, mail.DeleteExpiredRows(t.Context(), shop.DB))
	require.Len(t, shop.ListQueuedMail(), 1)

	shop.Clock.AdvanceTime(time.Second)
	require.NoError(t, mail.DeleteExpiredRows(t.Context(), shop.DB))

	require.Empty(t, shop.ListQueuedMail())
}
