package pdf

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/bojanz/currency"
)

// FormatMoney returns an amount as the documents print it, such as $1,250.00.
func FormatMoney(cents int64, currencyCode string) string {
	amount, _ := currency.NewAmountFromInt64(cents, currencyCode) // Company settings accept only valid codes.
	return currency.NewFormatter(currency.NewLocale("en-US")).Format(amount)
}

// FormatDate converts 2026-03-02 to Mar 2, 2026, and an absent date to an empty string.
func FormatDate(isoDate string) string {
	date, err := time.Parse(time.DateOnly, isoDate)
	if err != nil {
		return ""
	}
	return date.Format("Jan 2, 2006")
}

func (i Issuer) formatMoney(cents int64) string {
	return FormatMoney(cents, i.Currency)
}

func (i Issuer) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(i.Location).Format("Jan 2, 2006, 3:04 PM MST")
}

func formatQuantity(quantity float64, unit string) string {
	return strings.TrimSpace(strconv.FormatFloat(quantity, 'f', -1, 64) + " " + unit)
}

func formatMinutes(totalMinutes int) string {
	switch hours, minutes := totalMinutes/60, totalMinutes%60; {
	case hours == 0:
		return fmt.Sprintf("%d min", minutes)
	case minutes == 0:
		return fmt.Sprintf("%d h", hours)
	default:
		return fmt.Sprintf("%d h %d min", hours, minutes)
	}
}
